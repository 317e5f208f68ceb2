import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  addDocument,
  openCredentialDetail,
  replaceDocument,
} from '../../../test/support/evidenceActions';
import { createJpegBytes, listEvidencePaths } from '../../../test/support/evidenceFiles';
import { emitLifecycleEvent, press } from '../../../test/support/userActions';

async function openDocument(fileName = 'card.pdf', bytes?: ReturnType<typeof createJpegBytes>) {
  const { services } = await openCredentialDetail();
  await addDocument(services, fileName, bytes);
  await press(/Version 1 · /);
  return services;
}

describe('masking', () => {
  const evidence = [{ label: 'Card ABC12345', reference: 'REF-998877', note: 'Reads abc 12345' }];

  it('hides the number and the reference on the credential and evidence pages', async () => {
    await openCredentialDetail({ evidence });
    await press(/^Card ••••2345/);

    expect(screen.getByText('••••8877')).toBeOnTheScreen();
    expect(screen.queryByText(/12345|998877/, { includeHiddenElements: true })).toBeNull();
  });

  it('reveals them until the app goes to the background', async () => {
    const { services } = await openCredentialDetail({ evidence });
    await press(/^Card ••••2345/);
    await press('Show numbers');
    expect(screen.getByText('REF-998877')).toBeOnTheScreen();

    await emitLifecycleEvent(services, 'background');

    expect(screen.queryByText('REF-998877')).toBeNull();
  });

  it('keeps the number out of the name of a shared file', async () => {
    const { services } = await openCredentialDetail({ title: 'Master electrician ABC12345' });
    await addDocument(services, 'ABC12345.pdf');
    await press(/^••••2345\.pdf/);
    await press('Show numbers');
    await press('Share');

    expect(services.shareSheet.sharedFiles[0]?.fileName).toBe(
      'Dana Ruiz - Master electrician ••••2345.pdf',
    );
  });
});

describe('opening a file', () => {
  it('offers Share when no app can open it', async () => {
    const services = await openDocument();
    services.documentViewer.outcome = 'unsupported';
    await press('Open PDF');
    expect(screen.getByText('No app can open this file')).toBeOnTheScreen();

    await press('Share');

    expect(services.shareSheet.sharedFiles).toHaveLength(1);
  });

  it('offers the system viewer for an image that cannot be decoded', async () => {
    const services = await openDocument('card.jpg', createJpegBytes());
    fireEvent(screen.getByTestId('evidence-preview', { includeHiddenElements: true }), 'error');

    await press('Open photo');

    expect(services.documentViewer.openedDocuments).toMatchObject([{ mimeType: 'image/jpeg' }]);
  });

  it('says that a file is missing, until it is replaced', async () => {
    const file = {
      relativePath: 'absent.pdf',
      fileName: 'card.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 9,
    } as const;
    const { services } = await openCredentialDetail({ evidence: [{ file }] });
    await press(/Version 1 · File missing/);
    expect(screen.getByText('File missing')).toBeOnTheScreen();

    await replaceDocument(services, 'copy.pdf');

    expect(screen.queryByText(/File missing/)).toBeNull();
  });
});

describe('the full-screen image', () => {
  beforeEach(async () => {
    jest.spyOn(Image, 'getSize').mockImplementation((_, onSuccess) => onSuccess(1600, 1000));
    await openDocument('card.jpg', createJpegBytes());
    await press('View full screen');
  });

  it('zooms with a button', async () => {
    await press('Zoom in');

    expect(screen.getByText('200%')).toBeOnTheScreen();
  });

  it('zooms with a pinch', () => {
    const pinch = createGestureController('image-pinch');
    act(() => {
      pinch.begin();
      pinch.activate({ scale: 1, focalX: 100, focalY: 100 });
      pinch.update({ scale: 2.5, focalX: 100, focalY: 100 });
      pinch.end();
    });

    expect(screen.getByText('250%')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('makes the previous version current', async () => {
    const services = await openDocument();
    await replaceDocument(services, 'wrong.pdf');
    await press('Delete version 2');
    await press('Delete');

    expect(screen.getByText('Version 1 · Current')).toBeOnTheScreen();
  });

  it('returns to the credential after the only version', async () => {
    const services = await openDocument();
    await press('Delete this evidence');
    await press('Delete');

    expect(screen.getByText('No evidence yet')).toBeOnTheScreen();
    expect(listEvidencePaths(services)).toEqual([]);
  });
});
