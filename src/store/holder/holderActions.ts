import {
  addHolder,
  patchHolder,
  removeHolder,
  setHolderArchived,
  type HolderInput,
} from '../../domain/holder/holderChanges';
import { requireHolder } from '../../domain/record/accessors';
import type { RecordsDraft } from '../../domain/record/RecordsDraft';
import { applyTemplate, removeTemplateFromHolder } from '../../domain/template/applyTemplate';
import { assertFeatureAllowed } from '../../domain/tier/tierPolicy';
import { commitChange } from '../commitChange';
import type { AppThunk } from '../types';

/** An unchanged `templateId` keeps the holder's version, so editing a name needs no Pro. */
function changeTemplate(draft: RecordsDraft, holderId: string, templateId: string | null): void {
  if (requireHolder(draft.records, holderId).templateId === templateId) return;
  if (templateId === null) {
    removeTemplateFromHolder(draft, holderId);
    return;
  }
  assertFeatureAllowed(draft.records, 'templates');
  applyTemplate(draft, templateId, [holderId]);
}

/** Resolves with the new holder's id. */
export function createHolder(
  input: HolderInput,
  templateId: string | null = null,
): AppThunk<string> {
  return commitChange({
    apply(draft) {
      const holderId = addHolder(draft, input);
      changeTemplate(draft, holderId, templateId);
      return holderId;
    },
  });
}

export function editHolder(
  holderId: string,
  input: HolderInput,
  templateId: string | null,
): AppThunk {
  return commitChange({
    apply(draft) {
      patchHolder(draft, holderId, input);
      changeTemplate(draft, holderId, templateId);
    },
  });
}

export function archiveHolder(holderId: string, archived: boolean): AppThunk {
  return commitChange({ apply: (draft) => setHolderArchived(draft, holderId, archived) });
}

export function deleteHolder(holderId: string): AppThunk {
  return commitChange({ apply: (draft) => removeHolder(draft, holderId) });
}
