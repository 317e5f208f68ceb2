import { getEvidence } from '../../src/domain/record/accessors';
import { listEntries } from '../../src/domain/record/shardedCollection';
import { dismissBackupSuggestion } from '../../src/store/backup/backupStatus';
import { createBackup } from '../../src/store/backup/createBackup';
import { restoreRecords, startOver } from '../../src/store/backup/restoreActions';
import { openLatestSnapshot, writeSnapshot } from '../../src/store/backup/snapshotActions';
import * as credentialActions from '../../src/store/credential/credentialActions';
import { deleteEvidenceVersion, saveEvidence } from '../../src/store/evidence/evidenceActions';
import { pickEvidenceFile } from '../../src/store/evidence/pickEvidenceFile';
import { createExport } from '../../src/store/export/createExport';
import * as holderActions from '../../src/store/holder/holderActions';
import { commitImport, undoImport } from '../../src/store/import/importActions';
import { openRecords } from '../../src/store/launch/openRecords';
import { setAppLockEnabled } from '../../src/store/lock/setAppLockEnabled';
import { saveAdUnlock, setStepDone } from '../../src/store/planner/plannerActions';
import * as reminderActions from '../../src/store/reminder/reminderActions';
import { deleteAllData, setExpiringWindow } from '../../src/store/settings/settingsActions';
import * as templateActions from '../../src/store/template/templateActions';
import { purchasePackage, refreshEntitlement } from '../../src/store/tier/entitlementActions';
import type { AppThunk } from '../../src/store/types';
import { openBackupBytes, saveBackup } from '../support/backupSupport';
import { createPdfBytes } from '../support/evidenceFiles';
import { previewCsv } from '../support/importPreview';
import { findCredential, findHolder } from '../support/recordLookup';
import type { TestStore } from '../support/testStore';

const DETAILS = { issuer: null, identifier: 'N-1' };
const DATES = { issueDate: '2027-06-01', expiryDate: '2028-06-01' };
const HOLDER = { name: 'Lena', roleLabel: null };
const REQUIREMENT = {
  requirementKey: null,
  category: 'permit',
  evidenceRequired: true,
  validityMonths: null,
};
const TEMPLATE = { name: 'Roofers', requirements: [{ ...REQUIREMENT, title: 'Roof permit' }] };
const CSV_LINES = ['Name,Title,Expiry', 'Dana Ruiz,First aid,2029-01-30', 'Omar,CPR,2027-09-01'];

export async function pickPdfEvidence({ run, services }: TestStore, groupId: string | null = null) {
  services.filePicker.queuePick({ fileName: 'new.pdf', bytes: createPdfBytes('new') });
  const file = await run(pickEvidenceFile('document'));
  return { groupId, file, label: null, reference: null, note: null, seenOn: null };
}

/** The record ids that the actions work on, for a store that holds `CREW_RECORDS`. */
export function createActionContext(testStore: TestStore) {
  const records = testStore.getRecords();
  const { id, holderId } = findCredential(records, 'Trade license');
  return {
    ...testStore,
    id,
    holderId,
    otherHolderId: findHolder(records, 'Søren Müller').id,
    templateId: listEntries(records.templates)[0].id,
    evidence: getEvidence(records, id)[1],
    input: { ...DETAILS, holderId, title: 'Permit', category: 'permit', notes: null, dates: DATES },
  };
}

type ActionContext = ReturnType<typeof createActionContext>;

async function corruptStore({ services, run }: ActionContext) {
  services.keyValueStore.values.set('credentials/3', '{"');
  await run(openRecords());
}

function prepareExport(type: string) {
  const options = {
    holderIds: null,
    isMasked: true,
    includesTemplateVersions: true,
    asOfDate: null,
  };
  return () => createExport({ ...options, type });
}

/** Every action that writes. Each entry prepares without faults and returns the thunk to test. */
export const WRITE_ACTIONS: Record<
  string,
  (context: ActionContext) => AppThunk<unknown> | Promise<AppThunk<unknown>>
> = {
  createHolder: (c) => holderActions.createHolder(HOLDER, c.templateId),
  editHolder: (c) => holderActions.editHolder(c.holderId, HOLDER, null),
  archiveHolder: (c) => holderActions.archiveHolder(c.holderId, true),
  deleteHolder: (c) => holderActions.deleteHolder(c.holderId),
  createCredential: async (c) =>
    credentialActions.createCredential(c.input, await pickPdfEvidence(c)),
  editCredential: (c) => credentialActions.editCredential(c.id, c.input),
  recordRenewal: async (c) =>
    credentialActions.recordRenewal(c.id, { ...DATES, ...DETAILS }, await pickPdfEvidence(c)),
  undoLastRenewal: (c) => credentialActions.undoLastRenewal(c.id),
  archiveCredential: (c) => credentialActions.archiveCredential(c.id, true),
  deleteCredential: (c) => credentialActions.deleteCredential(c.id),
  saveEvidence: async (c) => saveEvidence(c.id, await pickPdfEvidence(c, c.evidence.groupId)),
  deleteEvidenceVersion: (c) => deleteEvidenceVersion(c.id, c.evidence.id),
  toggleReminder: (c) => reminderActions.toggleReminder(c.id, 30, false),
  chooseFreeReminder: (c) => reminderActions.chooseFreeReminder(c.id, 7),
  changeReminderTime: (c) => reminderActions.changeReminderTime(c.id, '18:00'),
  changeDefaultReminderTime: () => reminderActions.changeDefaultReminderTime('18:00'),
  markNotificationsExplained: () => reminderActions.markNotificationsExplained(),
  dismissHibernationBanner: () => reminderActions.dismissHibernationBanner(),
  dismissBackupSuggestion: () => dismissBackupSuggestion(),
  setExpiringWindow: () => setExpiringWindow(60),
  setAppLockEnabled: () => setAppLockEnabled(true),
  saveAdUnlock: (c) => saveAdUnlock(c.id),
  setStepDone: (c) => setStepDone(c.id, 'check', true),
  purchasePackage: () => purchasePackage('annual'),
  refreshEntitlement: ({ services }) => {
    services.billing.isPro = false;
    return refreshEntitlement(new AbortController().signal);
  },
  createTemplate: () => templateActions.createTemplate(TEMPLATE),
  editTemplate: (c) => templateActions.editTemplate(c.templateId, TEMPLATE),
  applyTemplate: (c) => templateActions.applyTemplateToHolders(c.templateId, [c.otherHolderId]),
  deleteTemplate: (c) => templateActions.deleteTemplate(c.templateId),
  commitImport: async () => commitImport(await previewCsv(CSV_LINES)),
  undoImport: async ({ run }) => undoImport(await run(commitImport(await previewCsv(CSV_LINES)))),
  exportPdf: prepareExport('pdf'),
  exportCsv: prepareExport('csv'),
  exportCalendar: prepareExport('calendar'),
  exportEvidencePackage: prepareExport('evidencePackage'),
  writeSnapshot: async ({ run }) => {
    await run(setExpiringWindow(50));
    await run(writeSnapshot());
    await run(setExpiringWindow(60));
    return writeSnapshot();
  },
  createBackup: () => createBackup(null),
  restoreBackup: async (c) => {
    const bytes = await saveBackup(c);
    await c.run(holderActions.deleteHolder(c.otherHolderId));
    return restoreRecords(await openBackupBytes(c, bytes));
  },
  restoreSnapshot: async (c) => {
    await corruptStore(c);
    return restoreRecords(await c.run(openLatestSnapshot()));
  },
  startOver: async (c) => {
    await corruptStore(c);
    return startOver();
  },
  deleteAllData: () => deleteAllData(),
};
