import { createJpegBytes, createPdfBytes, toBytes } from '../../../test/support/evidenceFiles';
import { createTestStore } from '../../../test/support/testStore';
import { pickEvidenceFile } from './pickEvidenceFile';

const LIMIT_BYTE_COUNT = 26_214_400;

function createPdfOfSize(byteCount: number) {
  const bytes = new Uint8Array(byteCount);
  bytes.set(createPdfBytes());
  return bytes;
}

describe('pickEvidenceFile', () => {
  it('accepts a file of exactly 25 MB', async () => {
    const { services, run } = await createTestStore();
    services.filePicker.queuePick({ fileName: 'a.pdf', bytes: createPdfOfSize(LIMIT_BYTE_COUNT) });

    expect(await run(pickEvidenceFile('document'))).toMatchObject({ sizeBytes: LIMIT_BYTE_COUNT });
  });

  it.each([
    {
      name: 'one byte over 25 MB',
      pick: { bytes: createPdfOfSize(LIMIT_BYTE_COUNT + 1) },
      reason: 'larger than 25 MB',
    },
    {
      name: 'one byte over 25 MB from a provider that reports no size',
      pick: { bytes: createPdfOfSize(LIMIT_BYTE_COUNT + 1), isSizeReported: false },
      reason: 'larger than 25 MB',
    },
    { name: 'an empty file', pick: { bytes: toBytes('') }, reason: 'empty' },
    {
      name: 'a text file named .pdf',
      pick: { bytes: toBytes('Renew in May') },
      reason: 'PDF, JPEG, PNG or HEIC',
    },
  ])('refuses $name and leaves no file', async ({ pick, reason }) => {
    const { services, run } = await createTestStore();
    services.filePicker.queuePick({ fileName: 'card.pdf', ...pick });

    await expect(run(pickEvidenceFile('document'))).rejects.toThrow(reason);
    expect([...services.fileStore.files.keys()]).toEqual([]);
  });

  it('takes the type from the content, not from the name', async () => {
    const { services, run } = await createTestStore();
    services.filePicker.queuePick({ fileName: 'scan.pdf', bytes: createJpegBytes() });

    expect(await run(pickEvidenceFile('document'))).toMatchObject({ mimeType: 'image/jpeg' });
  });

  it('resolves with null when the user cancels', async () => {
    const { services, run } = await createTestStore();
    services.filePicker.queueCancel();

    expect(await run(pickEvidenceFile('camera'))).toBeNull();
  });
});
