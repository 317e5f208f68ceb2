import type { FakeServices } from '../../dev/createFakeServices';
import { buildRecords, type CredentialSample } from '../../dev/sample/buildRecords';
import { createPdfBytes } from './evidenceFiles';
import { renderApp } from './renderApp';
import { press } from './userActions';

/** Launches the app with one credential, whose number is ABC12345, and opens its detail. */
export async function openCredentialDetail(sample: Partial<CredentialSample> = {}, isPro = false) {
  const credential = {
    title: 'Master electrician',
    identifier: 'ABC12345',
    expiryDate: '2027-01-30',
    ...sample,
  };
  const app = await renderApp({
    records: buildRecords({ isPro, holders: [{ name: 'Dana Ruiz', credentials: [credential] }] }),
  });
  await press(/Master electrician/);
  return app;
}

/** Picks a document in the open source list. The default content is a PDF that holds `fileName`. */
export async function chooseDocument(
  services: FakeServices,
  fileName: string,
  bytes = createPdfBytes(fileName),
) {
  services.filePicker.queuePick({ fileName, bytes });
  await press(/^Choose a document/);
}

export async function addDocument(...args: Parameters<typeof chooseDocument>) {
  await press('Add evidence');
  await chooseDocument(...args);
  await press('Save evidence');
}

/** Starts from the open evidence page. */
export async function replaceDocument(...args: Parameters<typeof chooseDocument>) {
  await press('Replace');
  await chooseDocument(...args);
  await press('Save evidence');
}
