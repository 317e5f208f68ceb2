import { getEntry, listEntries } from '../../domain/record/shardedCollection';
import type { Holder, Template } from '../../domain/record/types';
import { getTitleKey, listCommonTitles } from '../../domain/template/commonTitles';
import {
  STARTING_POINTS,
  suggestRequirements,
  type StartingPointId,
} from '../../domain/template/startingPoints';
import type { TemplateInput } from '../../domain/template/templateSchemas';
import { getLatestVersion } from '../../domain/template/templateVersions';
import { compareKeys, normalizeText } from '../../domain/text/normalizeText';
import {
  createAppSelector,
  selectActiveHolders,
  selectRankedRows,
  selectRecords,
} from '../selectors';
import type { RootState } from '../types';

/** Deleted templates included, ordered by name. */
export const selectAllTemplates = createAppSelector(
  [(state) => selectRecords(state).templates],
  (templates) =>
    listEntries(templates)
      .map((template) => ({ template, nameKey: normalizeText(getLatestVersion(template).name) }))
      .sort((left, right) => compareKeys(left.nameKey, right.nameKey))
      .map(({ template }) => template),
);

export const selectTemplates = createAppSelector([selectAllTemplates], (templates) =>
  templates.filter((template) => !template.deleted),
);

/** Returns undefined for a deleted template. */
export function selectTemplate(state: RootState, templateId: string): Template | undefined {
  const template = getEntry(selectRecords(state).templates, templateId);
  return template?.deleted ? undefined : template;
}

/** Active holders ordered by name, keyed by template id. The key null has those without one. */
export const selectHoldersByTemplate = createAppSelector([selectActiveHolders], (holders) => {
  const groups = new Map<string | null, Holder[]>();
  for (const holder of holders) {
    const group = groups.get(holder.templateId);
    if (group) group.push(holder);
    else groups.set(holder.templateId, [holder]);
  }
  return groups;
});

/** Omits a title that contains an identifier, because its redacted form would link to nothing. */
export const selectCommonTitles = createAppSelector([selectRankedRows], (rows) =>
  listCommonTitles(rows.filter((row) => getTitleKey(row) === row.titleKey)),
);

const selectCommonTitleTemplate = createAppSelector(
  [selectCommonTitles],
  (commonTitles): TemplateInput => ({ name: '', requirements: suggestRequirements(commonTitles) }),
);

export function selectStartingPoint(state: RootState, id: StartingPointId): TemplateInput {
  return id === 'commonTitles' ? selectCommonTitleTemplate(state) : STARTING_POINTS[id];
}

const NO_HOLDERS: readonly Holder[] = [];

export function selectTemplateHolders(state: RootState, templateId: string): readonly Holder[] {
  return selectHoldersByTemplate(state).get(templateId) ?? NO_HOLDERS;
}
