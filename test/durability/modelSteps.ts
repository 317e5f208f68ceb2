import type { SeededRandom } from '../../dev/sample/seededRandom';
import { addDays } from '../../src/domain/date/calendarDate';
import { getEvidence } from '../../src/domain/record/accessors';
import { listEntries } from '../../src/domain/record/shardedCollection';
import * as credentialActions from '../../src/store/credential/credentialActions';
import { deleteEvidenceVersion, saveEvidence } from '../../src/store/evidence/evidenceActions';
import * as holderActions from '../../src/store/holder/holderActions';
import { commitImport, undoImport } from '../../src/store/import/importActions';
import { reconcileNotifications } from '../../src/store/reminder/reconcileNotifications';
import { changeDefaultReminderTime } from '../../src/store/reminder/reminderActions';
import * as templateActions from '../../src/store/template/templateActions';
import { refreshEntitlement } from '../../src/store/tier/entitlementActions';
import { readTime } from '../../src/store/timeSlice';
import { restoreBackupBytes, saveBackup } from '../support/backupSupport';
import { previewCsv } from '../support/importPreview';
import { findCredential } from '../support/recordLookup';
import type { TestStore } from '../support/testStore';
import { pickPdfEvidence } from './writeActions';

const TIME_ZONES = ['Pacific/Honolulu', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kolkata'];
const REQUIRED_TITLES = ['License', 'Insurance', 'First aid'];
const NO_DETAILS = { issuer: null, identifier: null };

/** What the user has entered for one credential, kept without the app's code. */
export interface CredentialModel {
  holderId: string;
  expiryDates: string[];
  evidenceCount: number;
}

export interface Simulation {
  app: TestStore;
  random: SeededRandom;
  model: Map<string, CredentialModel>;
}

function pickDates({ app, random }: Simulation) {
  const { currentDate } = readTime(app.services.clock);
  return { issueDate: null, expiryDate: addDays(currentDate, random.getInteger(-10, 200)) };
}

function pickRecord({ app, random }: Simulation, collectionName: string) {
  return random.pickItem(listEntries(app.getRecords()[collectionName]));
}

function createStep(collectionName: string, runStep) {
  return async (simulation: Simulation) => {
    const record = pickRecord(simulation, collectionName);
    if (record) await runStep(simulation, record, simulation.model.get(record.id));
  };
}

function pickTemplateInput({ random }: Simulation) {
  const requirements = REQUIRED_TITLES.slice(random.getInteger(0, 2)).map((title) => ({
    title,
    requirementKey: null,
    category: 'license',
    evidenceRequired: random.getInteger(0, 1) === 1,
    validityMonths: null,
  }));
  return { name: `Template ${random.getInteger(0, 1e9)}`, requirements };
}

async function importRow(simulation: Simulation, holder) {
  const title = `Imported ${simulation.random.getInteger(0, 1e9)}`;
  const { expiryDate } = pickDates(simulation);
  const preview = await previewCsv(['Name,Title,Expiry', `${holder.name},${title},${expiryDate}`]);
  return { title, expiryDate, completed: await simulation.app.run(commitImport(preview)) };
}

/** Each step runs an action, and updates the model only after the action has succeeded. */
export const STEPS = {
  addHolder: ({ app, random }: Simulation) =>
    app.run(holderActions.createHolder({ name: `H${random.getInteger(0, 1e9)}`, roleLabel: null })),
  archiveHolder: createStep('holders', ({ app }, { id, archived }) =>
    app.run(holderActions.archiveHolder(id, !archived)),
  ),
  deleteHolder: createStep('holders', async ({ app, model, random }, { id }) => {
    if (random.getInteger(0, 2) > 0) return;
    await app.run(holderActions.deleteHolder(id));
    model.forEach((entry, credentialId) => entry.holderId === id && model.delete(credentialId));
  }),
  add: createStep('holders', async (simulation, { id: holderId }) => {
    const dates = pickDates(simulation);
    const title = simulation.random.pickItem([...REQUIRED_TITLES, 'Other']);
    const input = { ...NO_DETAILS, holderId, title, category: 'license', notes: null, dates };
    const id = await simulation.app.run(credentialActions.createCredential(input));
    const evidenceCount = simulation.model.get(id)?.evidenceCount ?? 0;
    simulation.model.set(id, { holderId, expiryDates: [dates.expiryDate], evidenceCount });
  }),
  edit: createStep('credentials', async (simulation, { id, title, category }, entry) => {
    const dates = pickDates(simulation);
    const holderId = pickRecord(simulation, 'holders').id;
    const input = { ...NO_DETAILS, holderId, title, category, notes: 'Edited', dates };
    await simulation.app.run(credentialActions.editCredential(id, input));
    entry.holderId = holderId;
    entry.expiryDates = [...entry.expiryDates.slice(0, -1), dates.expiryDate];
  }),
  renew: createStep('credentials', async (simulation, { id }, entry) => {
    const dates = pickDates(simulation);
    await simulation.app.run(credentialActions.recordRenewal(id, { ...NO_DETAILS, ...dates }));
    entry.expiryDates.push(dates.expiryDate);
  }),
  undoRenewal: createStep('credentials', async ({ app }, { id }, entry) => {
    if (entry.expiryDates.length < 2) return;
    await app.run(credentialActions.undoLastRenewal(id));
    entry.expiryDates.pop();
  }),
  archive: createStep('credentials', ({ app }, { id, archived }) =>
    app.run(credentialActions.archiveCredential(id, !archived)),
  ),
  delete: createStep('credentials', async ({ app, model }, { id }) => {
    await app.run(credentialActions.deleteCredential(id));
    model.delete(id);
  }),
  addEvidence: createStep('credentials', async ({ app }, { id }, entry) => {
    await app.run(saveEvidence(id, await pickPdfEvidence(app)));
    entry.evidenceCount += 1;
  }),
  deleteEvidence: createStep('credentials', async ({ app, random }, { id }, entry) => {
    const evidence = random.pickItem(getEvidence(app.getRecords(), id));
    if (!evidence) return;
    await app.run(deleteEvidenceVersion(id, evidence.id));
    entry.evidenceCount -= 1;
  }),
  addTemplate: (simulation: Simulation) =>
    simulation.app.run(templateActions.createTemplate(pickTemplateInput(simulation))),
  editTemplate: createStep('templates', (simulation, { id }) =>
    simulation.app.run(templateActions.editTemplate(id, pickTemplateInput(simulation))),
  ),
  applyTemplate: createStep('templates', async (simulation, { id }) => {
    const holder = pickRecord(simulation, 'holders');
    if (holder) await simulation.app.run(templateActions.applyTemplateToHolders(id, [holder.id]));
  }),
  import: createStep('holders', async (simulation, holder) => {
    if (holder.archived) return;
    const { title, expiryDate } = await importRow(simulation, holder);
    const { id } = findCredential(simulation.app.getRecords(), title);
    simulation.model.set(id, { holderId: holder.id, expiryDates: [expiryDate], evidenceCount: 0 });
  }),
  importAndUndo: createStep('holders', async (simulation, holder) => {
    const { completed } = await importRow(simulation, holder);
    await simulation.app.run(undoImport(completed));
  }),
  changeReminderTime: ({ app, random }: Simulation) =>
    app.run(changeDefaultReminderTime(random.pickItem(['06:00', '09:00', '21:30']))),
  changeSubscription: ({ app, random }: Simulation) => {
    app.services.billing.isPro = random.getInteger(0, 2) > 0;
    return app.run(refreshEntitlement(new AbortController().signal));
  },
  backUpAndRestore: async ({ app }: Simulation) => restoreBackupBytes(app, await saveBackup(app)),
  restart: async (simulation: Simulation) => {
    simulation.app = await simulation.app.restart();
    await simulation.app.run(reconcileNotifications());
  },
  advanceClock: ({ app, random }: Simulation) => {
    const { clock } = app.services;
    clock.setNow(clock.getNow() + random.getInteger(-48, 24 * 40) * 3_600_000);
    return app.run(reconcileNotifications());
  },
  changeTimeZone: ({ app, random }: Simulation) => {
    app.services.clock.setTimeZone(random.pickItem(TIME_ZONES));
    return app.run(reconcileNotifications());
  },
};
