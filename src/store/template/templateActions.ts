import { UserFacingError } from '../../domain/error/UserFacingError';
import { mapChunks } from '../../domain/task/mapChunks';
import { MAX_CREDENTIAL_COUNT } from '../../domain/record/limits';
import { countEntries } from '../../domain/record/shardedCollection';
import type { Records } from '../../domain/record/types';
import { applyHolderPlan, removeBlankPlaceholders } from '../../domain/template/applyTemplate';
import {
  addTemplate,
  addTemplateVersion,
  markTemplateDeleted,
} from '../../domain/template/templateChanges';
import { countPlanEntries, planTemplate } from '../../domain/template/templatePlan';
import type { TemplateInput } from '../../domain/template/templateSchemas';
import { getLatestVersion, requireTemplate } from '../../domain/template/templateVersions';
import { formatCount, formatNumber } from '../../domain/text/formatCount';
import { commitChange } from '../commitChange';
import type { AppThunk } from '../types';
import { yieldToUi } from '../yieldToUi';

const HOLDERS_PER_CHUNK = 100;

/** Resolves with the new template's id. */
export function createTemplate(input: TemplateInput): AppThunk<string> {
  return commitChange({
    requiredFeature: 'templates',
    apply: (draft) => addTemplate(draft, input),
  });
}

/** Resolves with the new version number, or with null when nothing changed. */
export function editTemplate(templateId: string, input: TemplateInput): AppThunk<number | null> {
  return commitChange({
    requiredFeature: 'templates',
    apply: (draft) => addTemplateVersion(draft, templateId, input),
  });
}

export function deleteTemplate(templateId: string): AppThunk {
  return commitChange({ apply: (draft) => markTemplateDeleted(draft, templateId) });
}

/** The commit enforces the same limit, but only after every placeholder has been built. */
function assertCapacity(records: Records, addedCount: number): void {
  if (addedCount === 0 || countEntries(records.credentials) + addedCount <= MAX_CREDENTIAL_COUNT) {
    return;
  }
  throw new UserFacingError(
    `This would add ${formatCount(addedCount, 'credential')}, and Lanyard holds up to ${formatNumber(MAX_CREDENTIAL_COUNT)}. Choose fewer holders.`,
  );
}

interface ApplyOptions {
  shouldRemoveBlankPlaceholders?: boolean;
  /** Aborting rejects the action, and no holder changes. */
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. It is called only when the work takes several chunks. */
  onProgress?(fraction: number): void;
}

export function applyTemplateToHolders(
  templateId: string,
  holderIds: readonly string[],
  { shouldRemoveBlankPlaceholders, signal, onProgress }: ApplyOptions = {},
): AppThunk {
  async function reportProgress(fraction: number): Promise<void> {
    if (holderIds.length <= HOLDERS_PER_CHUNK) return;
    onProgress?.(fraction);
    await yieldToUi();
    if (signal?.aborted) throw new Error(`Applying templateId=${templateId} was aborted.`);
  }

  return commitChange({
    requiredFeature: 'templates',
    async apply(draft) {
      const template = requireTemplate(draft.records, templateId);
      const plans = planTemplate(draft.records, getLatestVersion(template), holderIds);
      assertCapacity(draft.records, countPlanEntries(plans, 'added'));
      await mapChunks(plans, HOLDERS_PER_CHUNK, reportProgress, (chunk) => {
        for (const plan of chunk) {
          applyHolderPlan(draft, template, plan);
          if (shouldRemoveBlankPlaceholders) removeBlankPlaceholders(draft, plan);
        }
      });
      await reportProgress(1);
    },
  });
}
