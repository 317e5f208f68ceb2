import { buildRecords } from '../../../dev/sample/buildRecords';
import { generateRecords } from '../../../dev/sample/generateRecords';
import { findHolder } from '../../../test/support/recordLookup';
import { createTestStore } from '../../../test/support/testStore';
import { countEntries, listEntries } from '../../domain/record/shardedCollection';
import type { Records } from '../../domain/record/types';
import { STARTING_POINTS } from '../../domain/template/startingPoints';
import { getLatestVersion } from '../../domain/template/templateVersions';
import { createHolder } from '../holder/holderActions';
import { selectRankedRows } from '../selectors';
import {
  applyTemplateToHolders,
  createTemplate,
  deleteTemplate,
  editTemplate,
} from './templateActions';
import { selectTemplates } from './templateSelectors';

const buildCrew = (isPro = true) =>
  buildRecords({
    isPro,
    templates: [
      {
        name: 'Crew',
        versions: [[{ title: 'License', evidenceRequired: true }, { title: 'CPR' }]],
      },
    ],
    holders: [
      {
        name: 'Dana',
        templateName: 'Crew',
        credentials: [
          { title: 'License', expiryDate: '2028-01-01' },
          { title: 'CPR', isPlaceholder: true },
        ],
      },
    ],
  });

async function openStore(records: Records = buildCrew()) {
  const testStore = await createTestStore({ records });
  const template = listEntries(records.templates)[0]!;
  const { name, requirements } = getLatestVersion(template);
  const holderIds = listEntries(records.holders).map(({ id }) => id);
  return { ...testStore, templateId: template.id, input: { name, requirements }, holderIds };
}

describe('editing a template', () => {
  it('changes no holder until the template is applied again', async () => {
    const { run, getRecords, templateId, input, holderIds } = await openStore();
    const { holders, credentials } = getRecords();
    const requirements = [...input.requirements, STARTING_POINTS.nurse.requirements[0]!];

    expect(await run(editTemplate(templateId, { ...input, requirements }))).toBe(2);
    expect(getRecords().holders).toBe(holders);
    expect(getRecords().credentials).toBe(credentials);

    await run(applyTemplateToHolders(templateId, holderIds));
    expect(findHolder(getRecords(), 'Dana').templateVersion).toBe(2);
    expect(countEntries(getRecords().credentials)).toBe(3);
  });

  it('makes no version for an unchanged save', async () => {
    const { run, getRecords, templateId, input } = await openStore();
    const { templates } = getRecords();

    expect(await run(editTemplate(templateId, { ...input, name: ' Crew ' }))).toBeNull();
    expect(getRecords().templates).toBe(templates);
  });

  it('makes no version when a requirement is removed and added back', async () => {
    const { run, templateId, input } = await openStore();
    const requirements = input.requirements.map((item) => ({ ...item, requirementKey: null }));

    expect(await run(editTemplate(templateId, { ...input, requirements }))).toBeNull();
  });

  it.each([
    [[], 'Add at least one requirement.'],
    [['Café permit', 'cafe  PERMIT'], 'Another requirement has this title.'],
    [Array.from({ length: 31 }, (_, index) => `Item ${index}`), 'holds up to 30 requirements'],
  ])('refuses invalid requirement list %#', async (titles, expectedMessage) => {
    const { run, templateId, input } = await openStore();
    const requirements = titles.map((title) => ({
      ...input.requirements[0]!,
      requirementKey: null,
      title,
    }));

    await expect(run(editTemplate(templateId, { ...input, requirements }))).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe('creating a template', () => {
  it('accepts each starting point as it is', async () => {
    const { run, store } = await openStore();
    for (const input of Object.values(STARTING_POINTS)) await run(createTemplate(input));

    expect(selectTemplates(store.getState())).toHaveLength(7);
  });

  it('refuses the name of another template', async () => {
    const { run } = await openStore();

    await expect(run(createTemplate({ ...STARTING_POINTS.nurse, name: 'crew' }))).rejects.toThrow(
      'Another template has this name.',
    );
  });
});

describe('a deleted template', () => {
  it('is hidden, and its requirements still apply after a restart', async () => {
    const { run, restart, templateId } = await openStore();
    await run(deleteTemplate(templateId));

    const state = (await restart()).store.getState();
    expect(selectTemplates(state)).toEqual([]);
    expect(selectRankedRows(state).find((row) => row.credential.title === 'License')).toMatchObject(
      {
        state: 'missing',
        requirement: { evidenceRequired: true },
      },
    );
  });

  it('cannot be applied', async () => {
    const { run, templateId, holderIds } = await openStore();
    await run(deleteTemplate(templateId));

    await expect(run(applyTemplateToHolders(templateId, holderIds))).rejects.toThrow(
      'This template no longer exists.',
    );
  });
});

describe('applying a template', () => {
  it.each([
    [false, ['CPR', 'License', 'Nursing license']],
    [true, ['License', 'Nursing license']],
  ])('with shouldRemoveBlankPlaceholders=%s leaves %j', async (shouldRemove, expectedTitles) => {
    const { run, getRecords, templateId, input, holderIds } = await openStore();
    const requirements = STARTING_POINTS.nurse.requirements.slice(0, 1);
    await run(editTemplate(templateId, { ...input, requirements }));

    await run(
      applyTemplateToHolders(templateId, holderIds, {
        shouldRemoveBlankPlaceholders: shouldRemove,
      }),
    );

    const titles = listEntries(getRecords().credentials).map(({ title }) => title);
    expect(titles.sort()).toEqual(expectedTitles);
  });

  it('reports progress for many holders', async () => {
    const { run, templateId, holderIds } = await openStore(
      generateRecords({ credentialCount: 1600, seed: 1 }),
    );
    const onProgress = jest.fn();

    await run(applyTemplateToHolders(templateId, holderIds, { onProgress }));

    expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1]);
  });

  it('changes no holder when it is cancelled halfway', async () => {
    const { run, getRecords, holderIds } = await openStore(
      generateRecords({ credentialCount: 1600, seed: 1 }),
    );
    const templateId = await run(createTemplate(STARTING_POINTS.nurse));
    const previousRecords = getRecords();
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction > 0 && controller.abort();

    await expect(
      run(applyTemplateToHolders(templateId, holderIds, { signal: controller.signal, onProgress })),
    ).rejects.toThrow('aborted');
    expect(getRecords()).toBe(previousRecords);
  });

  it('refuses to pass the credential limit', async () => {
    const versions = [Array.from({ length: 30 }, (_, index) => ({ title: `Item ${index}` }))];
    const holders = Array.from({ length: 1667 }, (_, index) => ({ name: `Holder ${index}` }));
    const { run, templateId, holderIds } = await openStore(
      buildRecords({ isPro: true, templates: [{ name: 'Crew', versions }], holders }),
    );

    await expect(run(applyTemplateToHolders(templateId, holderIds))).rejects.toThrow(
      'This would add 50,010 credentials, and Lanyard holds up to 50,000.',
    );
  });
});

test('every write that uses a template needs Pro', async () => {
  const { run, templateId, input, holderIds } = await openStore(buildCrew(false));
  const expectedError = { reason: 'templates' };

  await expect(run(createTemplate(STARTING_POINTS.nurse))).rejects.toMatchObject(expectedError);
  await expect(run(editTemplate(templateId, input))).rejects.toMatchObject(expectedError);
  await expect(run(applyTemplateToHolders(templateId, holderIds))).rejects.toMatchObject(
    expectedError,
  );
  await expect(
    run(createHolder({ name: 'Omar', roleLabel: null }, templateId)),
  ).rejects.toMatchObject(expectedError);
});
