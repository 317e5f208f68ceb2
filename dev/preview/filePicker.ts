import type { DocumentKind } from '../../src/api/FilePicker';
import { createFakeFilePicker, type FakeFilePicker } from '../filePicker.fake';
import { getFileName, type FakeFileStore } from '../fileStore.fake';
import { downloadFile } from './objectUrl';

const ACCEPT_BY_KIND: Record<DocumentKind, string> = {
  evidence: '.pdf,.jpg,.jpeg,.png,.heic',
  spreadsheet: '.csv,.tsv,.txt,.xlsx',
  backup: '.zip',
};

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

/** Unlike the device picker, it does not re-encode photos. */
export function createPreviewFilePicker(fileStore: FakeFileStore): FakeFilePicker {
  const picker = createFakeFilePicker(fileStore);
  const { pickPhoto, pickDocument, saveDocument } = picker;

  async function queueChosenFile(accept: string): Promise<void> {
    const file = await chooseFile(accept);
    if (!file) return picker.queueCancel();
    picker.queuePick({ fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) });
  }

  picker.pickPhoto = async (source) => {
    await queueChosenFile('image/*');
    return pickPhoto(source);
  };

  picker.pickDocument = async (kind, maxByteCount) => {
    await queueChosenFile(ACCEPT_BY_KIND[kind]);
    return pickDocument(kind, maxByteCount);
  };

  picker.saveDocument = async (path, mimeType) => {
    const isSaved = await saveDocument(path, mimeType);
    if (isSaved) downloadFile(getFileName(path), await fileStore.readBytes(path), mimeType);
    return isSaved;
  };

  return picker;
}
