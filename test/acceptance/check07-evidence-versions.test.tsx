import { screen } from '@testing-library/react-native';
import { addDocument, openCredentialDetail, replaceDocument } from '../support/evidenceActions';
import { createPdfBytes, listEvidencePaths } from '../support/evidenceFiles';
import { press } from '../support/userActions';

async function replaceFirstVersion(isPro: boolean) {
  const { services } = await openCredentialDetail({}, isPro);
  await addDocument(services, 'first.pdf');
  await press(/^first\.pdf/);
  await replaceDocument(services, 'second.pdf');
  return services;
}

describe('acceptance check 7: replacing evidence', () => {
  it('makes version 2 the current version', async () => {
    const services = await replaceFirstVersion(false);
    expect(screen.getByText('Version 2 · Current')).toBeOnTheScreen();

    await press('Open PDF');

    expect(services.documentViewer.openedDocuments[0]?.bytes).toEqual(createPdfBytes('second.pdf'));
  });

  it('keeps version 1 in the history on Pro', async () => {
    const services = await replaceFirstVersion(true);

    await press(/^Version 1/);
    await press('Open PDF');

    expect(services.documentViewer.openedDocuments[0]?.bytes).toEqual(createPdfBytes('first.pdf'));
  });

  it('keeps version 1 but shows only a count on the free tier', async () => {
    const services = await replaceFirstVersion(false);

    expect(screen.getByText('1 earlier version kept')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Version 1/ })).toBeNull();
    expect(listEvidencePaths(services)).toHaveLength(2);
  });

  it('offers Pro for the hidden versions', async () => {
    await replaceFirstVersion(false);

    await press('1 earlier version kept');

    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });
});
