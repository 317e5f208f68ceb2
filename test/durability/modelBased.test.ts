import { buildRecords } from '../../dev/sample/buildRecords';
import { createSeededRandom } from '../../dev/sample/seededRandom';
import { getEvidencePath } from '../../src/api/filePaths';
import { TierLimitError } from '../../src/domain/error/TierLimitError';
import {
  findRequirement,
  getEvidence,
  getHolderTemplateVersion,
  getPeriods,
} from '../../src/domain/record/accessors';
import { getEntry, listEntries, listKeyedEntries } from '../../src/domain/record/shardedCollection';
import { planNotifications } from '../../src/domain/reminder/planNotifications';
import { listEvidencePaths } from '../support/evidenceFiles';
import { createTestStore } from '../support/testStore';
import { STEPS, type Simulation } from './modelSteps';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 300);
const SEQUENCES_PER_TEST = 100;
const STEPS_PER_SEQUENCE = 30;
const STEP_NAMES = [...Object.keys(STEPS), 'add', 'add', 'add', 'renew'];

function expectHistoryEqualsModel({ app, model }: Simulation) {
  const records = app.getRecords();
  const actual = new Map();
  // The app adds and replaces placeholders on its own. They have no history.
  for (const [id, { expiryDates, evidenceCount }] of model) {
    if (expiryDates.length + evidenceCount === 0) model.delete(id);
  }
  for (const { id, holderId } of listEntries(records.credentials)) {
    if (!model.has(id)) model.set(id, { holderId, expiryDates: [], evidenceCount: 0 });
    const expiryDates = getPeriods(records, id).map((period) => period.expiryDate);
    actual.set(id, { holderId, expiryDates, evidenceCount: getEvidence(records, id).length });
  }
  expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(model));
}

function expectOneCurrentPeriod({ app }: Simulation) {
  for (const periods of listEntries(app.getRecords().periods)) {
    expect(periods.filter((period) => period.supersededDetails === null)).toEqual([periods.at(-1)]);
  }
}

function expectNoOrphans({ app }: Simulation) {
  const records = app.getRecords();
  const orphanKeys = [records.periods, records.evidence, records.plannerUnlocks]
    .flatMap((collection) => listKeyedEntries(collection))
    .filter(([credentialId]) => !getEntry(records.credentials, credentialId));
  const orphanCredentials = listEntries(records.credentials).filter((credential) => {
    const holder = getEntry(records.holders, credential.holderId);
    const requirement =
      holder && findRequirement(getHolderTemplateVersion(records, holder), credential);
    return !holder || (credential.requirementKey !== null && !requirement);
  });
  expect([...orphanKeys, ...orphanCredentials]).toEqual([]);
}

function expectFilesEqualRecords({ app: { services, getRecords } }: Simulation) {
  const expectedPaths = listEntries(getRecords().evidence)
    .flat()
    .map(({ file }) => getEvidencePath(services.fileStore, file.relativePath));
  expect(listEvidencePaths(services).sort()).toEqual(expectedPaths.sort());
}

function expectNotificationsEqualPlan({ app: { services, getRecords } }: Simulation) {
  const { clock, notifier } = services;
  const planned = planNotifications(getRecords(), clock.getNow(), clock.getUtcOffsetMinutes);
  // After a move west or a clock set back, a delivered reminder is ahead again and is not repeated.
  const isUndelivered = ({ id }) => !notifier.delivered.some((other) => other.id === id);
  const pending = [...notifier.pending.values()].sort((left, right) => left.fireAt - right.fireAt);
  expect(pending.filter(isUndelivered)).toEqual(planned.filter(isUndelivered));
}

async function runSequence(seed: number) {
  const records = buildRecords({ isPro: true, holders: [{ name: 'Dana' }] });
  const random = createSeededRandom(seed * 7919);
  const simulation = { app: await createTestStore({ records }), random, model: new Map() };
  const stepNames = [];
  try {
    while (stepNames.length < STEPS_PER_SEQUENCE) {
      stepNames.push(random.pickItem(STEP_NAMES));
      await STEPS[stepNames.at(-1)](simulation).catch((error) => {
        if (!(error instanceof TierLimitError)) throw error;
      });
      expectHistoryEqualsModel(simulation);
      expectOneCurrentPeriod(simulation);
      expectNoOrphans(simulation);
      expectFilesEqualRecords(simulation);
      expectNotificationsEqualPlan(simulation);
    }
  } catch (error) {
    error.message = `seed=${seed}, steps=${stepNames.join(' ')}\n${error.message}`;
    throw error;
  }
}

const firstSeeds = Array.from(
  { length: Math.ceil(SEQUENCE_COUNT / SEQUENCES_PER_TEST) },
  (_, index) => index * SEQUENCES_PER_TEST,
);

test.each(firstSeeds)('random sequences from seed %i keep every invariant', async (firstSeed) => {
  for (let seed = firstSeed; seed < firstSeed + SEQUENCES_PER_TEST; seed++) await runSequence(seed);
});
