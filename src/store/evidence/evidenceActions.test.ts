import { buildRecords } from '../../../dev/sample/buildRecords';
import { createPdfBytes, listEvidencePaths } from '../../../test/support/evidenceFiles';
import { findCredential } from '../../../test/support/recordLookup';
import { createTestStore } from '../../../test/support/testStore';
import { isFromBeforeRenewal, listCurrentEvidence } from '../../domain/evidence/evidenceGroups';
import { getEvidence, getPeriods } from '../../domain/record/accessors';
import { deleteCredential, recordRenewal } from '../credential/credentialActions';
import { deleteHolder } from '../holder/holderActions';
import { selectCredentialRow } from '../selectors';
import { deleteEvidenceVersion, saveEvidence } from './evidenceActions';
import { openEvidenceFile, shareEvidenceFile } from './evidenceFileActions';
import { discardPickedFile, pickEvidenceFile } from './pickEvidenceFile';
import type { PendingEvidence } from './prepareEvidence';

const EMPTY_EVIDENCE: PendingEvidence = {
  groupId: null,
  file: null,
  label: null,
  reference: null,
  note: null,
  seenOn: null,
};
const RENEWAL = { issueDate: null, expiryDate: '2028-06-01', issuer: null, identifier: null };

async function createFixture() {
  const records = buildRecords({
    templates: [{ name: 'Crew', versions: [[{ title: 'License', evidenceRequired: true }]] }],
    holders: [
      {
        name: 'Dana',
        templateName: 'Crew',
        credentials: [{ title: 'License', expiryDate: '2027-06-01' }],
      },
    ],
  });
  const testStore = await createTestStore({ records });
  const { services, run, getRecords } = testStore;
  const { id: credentialId, holderId } = findCredential(records, 'License');
  const listEvidence = () => getEvidence(getRecords(), credentialId);

  async function pickPdf(content: string, fields: Partial<PendingEvidence> = {}) {
    services.filePicker.queuePick({ fileName: 'card.pdf', bytes: createPdfBytes(content) });
    return { ...EMPTY_EVIDENCE, file: await run(pickEvidenceFile('document')), ...fields };
  }

  async function attachPdf(content: string, fields: Partial<PendingEvidence> = {}) {
    await run(saveEvidence(credentialId, await pickPdf(content, fields)));
    return listEvidence().at(-1)!;
  }

  return { ...testStore, credentialId, holderId, listEvidence, pickPdf, attachPdf };
}

describe('versions', () => {
  it('starts each added evidence at version 1', async () => {
    const { attachPdf, listEvidence } = await createFixture();
    await attachPdf('front');
    await attachPdf('back');

    expect(listCurrentEvidence(listEvidence()).map(({ version }) => version)).toEqual([1, 1]);
  });

  it('lets metadata replace a file, and keeps the label', async () => {
    const { attachPdf, run, credentialId, listEvidence } = await createFixture();
    const { groupId } = await attachPdf('first', { label: 'Card' });
    await run(saveEvidence(credentialId, { ...EMPTY_EVIDENCE, groupId, note: 'In the van' }));

    expect(listCurrentEvidence(listEvidence())).toMatchObject([
      { version: 2, label: 'Card', file: null },
    ]);
  });

  it('does not reuse the numbers of deleted versions', async () => {
    const { attachPdf, run, credentialId } = await createFixture();
    const { groupId } = await attachPdf('first');
    const second = await attachPdf('second', { groupId });
    const third = await attachPdf('third', { groupId });
    await run(deleteEvidenceVersion(credentialId, third.id));
    await run(deleteEvidenceVersion(credentialId, second.id));

    expect((await attachPdf('fourth', { groupId })).version).toBe(4);
  });

  it('refuses metadata that has only a label', async () => {
    const { run, credentialId } = await createFixture();

    await expect(
      run(saveEvidence(credentialId, { ...EMPTY_EVIDENCE, label: 'Card' })),
    ).rejects.toThrow('Enter a reference, a date or a note.');
  });

  it('satisfies a requirement with metadata alone', async () => {
    const { run, store, credentialId } = await createFixture();
    const getState = () => selectCredentialRow(store.getState(), credentialId)?.state;
    expect(getState()).toBe('missing');

    await run(saveEvidence(credentialId, { ...EMPTY_EVIDENCE, seenOn: '2027-01-02' }));

    expect(getState()).toBe('ready');
  });
});

describe('files', () => {
  it('opens a file after the documents directory moves', async () => {
    const { attachPdf, services, restart } = await createFixture();
    const { file } = await attachPdf('card');
    services.fileStore.moveDocumentsDirectory();

    await (await restart()).run(openEvidenceFile(file!, 'Card'));

    expect(services.documentViewer.openedDocuments[0]?.bytes).toEqual(createPdfBytes('card'));
  });

  it('shares a copy under a safe name with the extension of its type', async () => {
    const { attachPdf, services, run } = await createFixture();
    const { file } = await attachPdf('card');

    await run(shareEvidenceFile(file!, '../Dana / CPR'));

    expect(services.shareSheet.sharedFiles).toEqual([
      { fileName: 'Dana CPR.pdf', mimeType: 'application/pdf', bytes: createPdfBytes('card') },
    ]);
  });

  it('explains that a file to share is missing', async () => {
    const { attachPdf, services, run } = await createFixture();
    const { file } = await attachPdf('card');
    services.fileStore.files.clear();

    await expect(run(shareEvidenceFile(file!, 'Card'))).rejects.toThrow('no longer on this device');
  });

  it('leaves no evidence file after a failed write', async () => {
    const { attachPdf, services } = await createFixture();
    services.keyValueStore.shouldFailWrites = true;

    await expect(attachPdf('card')).rejects.toThrow();
    expect(listEvidencePaths(services)).toEqual([]);
  });

  it('finishes a save whose pick is discarded while it runs', async () => {
    const { pickPdf, store, run, services, credentialId } = await createFixture();
    const pending = await pickPdf('card');

    const save = store.dispatch(saveEvidence(credentialId, pending));
    await run(discardPickedFile(pending.file!.path));
    await save;

    expect([...services.fileStore.files.values()]).toEqual([createPdfBytes('card')]);
  });

  it('deletes only the file of a deleted version', async () => {
    const { attachPdf, services, run, credentialId } = await createFixture();
    const first = await attachPdf('first');
    const second = await attachPdf('second', { groupId: first.groupId });

    await run(deleteEvidenceVersion(credentialId, second.id));

    expect(listEvidencePaths(services)).toEqual([
      expect.stringContaining(first.file!.relativePath),
    ]);
  });

  it.each(['credential', 'holder'])('leaves no file of a deleted %s', async (recordKind) => {
    const { attachPdf, services, run, credentialId, holderId } = await createFixture();
    await attachPdf('second', { groupId: (await attachPdf('first')).groupId });
    expect(listEvidencePaths(services)).toHaveLength(2);

    await run(recordKind === 'holder' ? deleteHolder(holderId) : deleteCredential(credentialId));

    expect(listEvidencePaths(services)).toEqual([]);
  });
});

describe('a renewal with evidence', () => {
  it('is one write', async () => {
    const { pickPdf, services, run, credentialId, listEvidence } = await createFixture();
    const pending = await pickPdf('renewed');
    const setMany = jest.spyOn(services.keyValueStore, 'setMany');

    await run(recordRenewal(credentialId, RENEWAL, pending));

    expect(listEvidence()).toHaveLength(1);
    expect(setMany).toHaveBeenCalledTimes(1);
  });

  it('is not recorded when the file cannot be copied', async () => {
    const { pickPdf, services, run, credentialId, getRecords } = await createFixture();
    const pending = await pickPdf('renewed');
    services.fileStore.capacityByteCount = pending.file!.sizeBytes;

    await expect(run(recordRenewal(credentialId, RENEWAL, pending))).rejects.toThrow('storage');
    expect(getPeriods(getRecords(), credentialId)).toHaveLength(1);
  });

  it('flags the earlier evidence and not its own', async () => {
    const fixture = await createFixture();
    const { services, credentialId } = fixture;
    await fixture.attachPdf('earlier');
    services.clock.advanceDays(1);

    await fixture.run(recordRenewal(credentialId, RENEWAL, await fixture.pickPdf('renewed')));

    const periods = getPeriods(fixture.getRecords(), credentialId);
    const flags = fixture.listEvidence().map((item) => isFromBeforeRenewal(item, periods));
    expect(flags).toEqual([true, false]);
  });
});
