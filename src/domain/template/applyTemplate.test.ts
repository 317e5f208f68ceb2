import fc from 'fast-check';
import { createFakeIdGenerator } from '../../../dev/createId.fake';
import {
  buildRecords,
  type CredentialSample,
  type TemplateSample,
} from '../../../dev/sample/buildRecords';
import { findCredential, findHolder } from '../../../test/support/recordLookup';
import { getPeriods } from '../record/accessors';
import { RecordsDraft } from '../record/RecordsDraft';
import { countEntries, getEntry, listEntries } from '../record/shardedCollection';
import type { Records } from '../record/types';
import { applyTemplate, removeTemplateFromHolder } from './applyTemplate';
import { summarizePlans } from './planSummary';
import { planTemplate } from './templatePlan';
import { getLatestVersion } from './templateVersions';

const createId = createFakeIdGenerator(1);

/** With two versions, the holder is on the first. With one, the holder has no template. */
function buildHolder(versions: TemplateSample['versions'], credentials: CredentialSample[]) {
  const applied = versions.length > 1 && { templateName: 'Crew', templateVersion: 1 };
  return buildRecords({
    templates: [{ name: 'Crew', versions }],
    holders: [{ name: 'Dana', credentials, ...applied }],
  });
}

function applyLatestVersion(records: Records) {
  const draft = new RecordsDraft(records, { now: 0, utcOffsetMinutes: 0 }, createId);
  applyTemplate(draft, listEntries(records.templates)[0]!.id, [findHolder(records, 'Dana').id]);
  return draft.records;
}

function summarizeLatestVersion(records: Records) {
  const template = listEntries(records.templates)[0]!;
  const plans = planTemplate(records, getLatestVersion(template), [findHolder(records, 'Dana').id]);
  return summarizePlans(records, template.id, plans);
}

const listLinked = (records: Records) =>
  listEntries(records.credentials).filter(({ requirementKey }) => requirementKey !== null);

test('links by normalized title and adds a placeholder only for the rest', () => {
  const records = applyLatestVersion(
    buildHolder([[{ title: 'Café permit' }, { title: 'CPR' }]], [{ title: 'CAFE  permit' }]),
  );

  expect(countEntries(records.credentials)).toBe(2);
  expect(findCredential(records, 'CAFE  permit').requirementKey).toBe('Café permit');
  expect(getPeriods(records, findCredential(records, 'CPR').id)).toEqual([]);
});

test('a blank placeholder gives way to a dated credential of its title', () => {
  const records = applyLatestVersion(
    buildHolder(
      [[{ title: 'CPR' }], [{ title: 'CPR' }]],
      [
        { title: 'CPR', isPlaceholder: true },
        { title: 'cpr', expiryDate: '2028-01-01' },
      ],
    ),
  );

  expect(listLinked(records)).toMatchObject([{ title: 'cpr', requirementKey: 'CPR' }]);
});

test('links the same title under another category, and reports it', () => {
  const records = buildHolder([[{ title: 'CPR' }]], [{ title: 'CPR', category: 'training' }]);

  expect(summarizeLatestVersion(records)).toMatchObject({
    linked: [{ title: 'CPR', count: 1 }],
    added: [],
    otherCategoryCount: 1,
  });
});

test('a linked credential takes the category of its requirement', () => {
  const records = buildHolder(
    [[{ title: 'Umbrella', category: 'insurance' }]],
    [{ title: 'Umbrella', category: 'other' }],
  );

  expect(listLinked(applyLatestVersion(records))).toMatchObject([{ category: 'insurance' }]);
});

test('prefers the category of the requirement to a later expiry', () => {
  const records = buildHolder(
    [[{ title: 'Forklift', category: 'license' }]],
    [
      { title: 'FORKLIFT', category: 'training', expiryDate: '2030-01-01' },
      { title: 'Forklift', category: 'license', expiryDate: '2026-01-01' },
    ],
  );

  expect(listLinked(applyLatestVersion(records))).toMatchObject([{ title: 'Forklift' }]);
});

test('counts the linked credentials that become Missing for lack of evidence', () => {
  const records = buildHolder(
    [[{ title: 'Liability', evidenceRequired: true }, { title: 'CPR' }]],
    [{ title: 'Liability' }, { title: 'CPR' }],
  );

  expect(summarizeLatestVersion(records).missingEvidenceCount).toBe(1);
});

test('reports the active credentials that no requirement matches', () => {
  const records = buildHolder(
    [[{ title: 'Workers’ compensation' }]],
    [{ title: 'Workers comp' }, { title: 'Permit', archived: true }],
  );

  expect(summarizeLatestVersion(records).unmatched).toEqual([{ title: 'Workers comp', count: 1 }]);
});

test('links the credential that is valid longest', () => {
  const credentials = [
    { title: 'CPR', expiryDate: '2026-01-01' },
    { title: 'cpr', expiryDate: '2029-01-01' },
    { title: 'Cpr', isPlaceholder: true },
  ];
  const records = applyLatestVersion(buildHolder([[{ title: 'CPR' }]], credentials));

  expect(listLinked(records)).toMatchObject([{ title: 'cpr' }]);
});

test('moves the link from an archived credential to an active match', () => {
  const credentials = [{ title: 'CPR', archived: true }, { title: 'cpr' }];
  const records = applyLatestVersion(
    buildHolder([[{ title: 'CPR' }], [{ title: 'CPR' }]], credentials),
  );

  expect(listLinked(records)).toMatchObject([{ title: 'cpr' }]);
});

test('adds a placeholder when the only match is archived and was never linked', () => {
  const records = applyLatestVersion(
    buildHolder([[{ title: 'CPR' }]], [{ title: 'cpr', archived: true }]),
  );

  expect(listLinked(records)).toMatchObject([{ title: 'CPR', archived: false }]);
});

test('unlinks a removed requirement and keeps its data', () => {
  const credential = { title: 'CPR', identifier: 'AB12345', evidence: [{ note: 'Seen' }] };
  const previous = buildHolder([[{ title: 'CPR' }], [{ title: 'License' }]], [credential]);
  const records = applyLatestVersion(previous);

  expect(findCredential(records, 'CPR')).toMatchObject({
    requirementKey: null,
    identifier: 'AB12345',
  });
  expect(records.periods).toBe(previous.periods);
  expect(records.evidence).toBe(previous.evidence);
});

test.each([
  [true, 'First aid'],
  [false, 'CPR'],
])('after a rename, isPlaceholder=%s gives the title %s', (isPlaceholder, expectedTitle) => {
  const versions = [[{ title: 'CPR' }], [{ title: 'First aid', requirementKey: 'CPR' }]];
  const records = applyLatestVersion(buildHolder(versions, [{ title: 'CPR', isPlaceholder }]));

  expect(listEntries(records.credentials)).toMatchObject([{ title: expectedTitle }]);
});

test('the preview masks a number in the title of an unlinked credential', () => {
  const credential = { title: 'Card AB12345', identifier: 'AB12345', requirementKey: 'CPR' };
  const records = buildHolder([[{ title: 'CPR' }], [{ title: 'License' }]], [credential]);

  expect(summarizeLatestVersion(records).unlinked).toEqual([{ title: 'Card ••••2345', count: 1 }]);
});

test('removing the template keeps every credential', () => {
  const previous = buildHolder([[{ title: 'CPR' }], []], [{ title: 'CPR' }]);
  const draft = new RecordsDraft(previous, { now: 0, utcOffsetMinutes: 0 }, createId);
  removeTemplateFromHolder(draft, findHolder(previous, 'Dana').id);

  expect(findHolder(draft.records, 'Dana').templateId).toBeNull();
  expect(listEntries(draft.records.credentials)).toMatchObject([{ requirementKey: null }]);
});

describe('for any two versions and any credentials', () => {
  const TITLES = ['A', 'B', 'C', 'D'];
  const requirements = fc
    .shuffledSubarray(TITLES)
    .map((titles) => titles.map((title) => ({ title })));
  const credential = fc.record({
    title: fc.constantFrom(...TITLES, 'a', 'b', 'E'),
    category: fc.constantFrom('license' as const, 'other' as const),
    archived: fc.boolean(),
    isPlaceholder: fc.boolean(),
  });
  const holderRecords = fc
    .tuple(requirements, requirements, fc.array(credential, { maxLength: 8 }))
    .map(([first, second, credentials]) => buildHolder([first, second], credentials));
  const assertProperty = (check: (records: Records) => void) =>
    fc.assert(fc.property(holderRecords, check), { seed: 1, numRuns: 1000 });

  it('applying again writes nothing', () => {
    assertProperty((previous) => {
      const records = applyLatestVersion(previous);
      expect(applyLatestVersion(records)).toBe(records);
    });
  });

  it('no credential is lost', () => {
    assertProperty((previous) => {
      const { credentials } = applyLatestVersion(previous);
      const lost = listEntries(previous.credentials).filter(({ id }) => !getEntry(credentials, id));
      expect(lost).toEqual([]);
    });
  });

  it('each requirement has exactly one credential', () => {
    assertProperty((previous) => {
      const version = getLatestVersion(listEntries(previous.templates)[0]!);
      const linked = listLinked(applyLatestVersion(previous));
      expect(linked.map((item) => item.requirementKey).sort()).toEqual(
        version.requirements.map((item) => item.requirementKey).sort(),
      );
    });
  });
});
