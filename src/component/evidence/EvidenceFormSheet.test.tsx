import { screen } from '@testing-library/react-native';
import {
  addDocument,
  chooseDocument,
  openCredentialDetail,
} from '../../../test/support/evidenceActions';
import {
  createPdfBytes,
  listEvidencePaths,
  listTemporaryPaths,
  toBytes,
} from '../../../test/support/evidenceFiles';
import { waitForIdle } from '../../../test/support/renderApp';
import { pickDate, press, typeText } from '../../../test/support/userActions';

async function openEvidenceSheet() {
  const { services } = await openCredentialDetail();
  await press('Add evidence');
  return services;
}

describe('the evidence sheet', () => {
  it('saves details without a file', async () => {
    await openEvidenceSheet();
    await press(/^Details only/);
    await pickDate('Original seen', '2026-02-02');
    await press('Save evidence');

    expect(screen.getByText('No file · Feb 2, 2026')).toBeOnTheScreen();
  });

  it('asks for at least one detail', async () => {
    await openEvidenceSheet();
    await press(/^Details only/);
    await press('Save evidence');

    expect(screen.getByText('Enter a reference, a date or a note.')).toBeOnTheScreen();
  });

  it('refuses a future date for the original', async () => {
    await openEvidenceSheet();
    await press(/^Details only/);
    await pickDate('Original seen', '2027-01-11');
    await press('Save evidence');

    expect(screen.getByText('Choose today or an earlier day.')).toBeOnTheScreen();
  });

  it('gives the reason for a refused file', async () => {
    const services = await openEvidenceSheet();
    await chooseDocument(services, 'card.pdf', toBytes('plain text'));

    expect(screen.getByRole('alert')).toHaveTextContent(/PDF, JPEG, PNG or HEIC/);
  });

  it('keeps the pick after a failed save, for a retry', async () => {
    const services = await openEvidenceSheet();
    await chooseDocument(services, 'card.pdf');
    services.keyValueStore.shouldFailWrites = true;
    await press('Save evidence');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);

    services.keyValueStore.shouldFailWrites = false;
    await press('Save evidence');

    expect(listEvidencePaths(services)).toHaveLength(1);
  });

  it('keeps the typed name when the file is changed', async () => {
    const services = await openEvidenceSheet();
    await chooseDocument(services, 'wrong.pdf');
    await typeText('Name', 'Front of card');
    await press(/^wrong\.pdf/);
    await chooseDocument(services, 'right.pdf');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Front of card');
  });
});

describe('the picked temporary file', () => {
  it('is deleted after the save', async () => {
    const { services } = await openCredentialDetail();
    await addDocument(services, 'card.pdf');

    expect(listEvidencePaths(services)).toHaveLength(1);
    expect(listTemporaryPaths(services)).toEqual([]);
  });

  it('is deleted when another file is picked', async () => {
    const services = await openEvidenceSheet();
    await chooseDocument(services, 'wrong.pdf');
    await press(/^wrong\.pdf/);
    await chooseDocument(services, 'right.pdf');

    const contents = listTemporaryPaths(services).map((path) => services.fileStore.files.get(path));
    expect(contents).toEqual([createPdfBytes('right.pdf')]);
  });

  it('is deleted when the sheet is discarded', async () => {
    const services = await openEvidenceSheet();
    await chooseDocument(services, 'card.pdf');
    await press('Close');
    await press('Discard');

    expect(listTemporaryPaths(services)).toEqual([]);
  });

  it('is deleted when it arrives after the sheet has closed', async () => {
    const services = await openEvidenceSheet();
    const { pickDocument } = services.filePicker;
    let finishPick = () => {};
    services.filePicker.pickDocument = async (...args) => {
      const picked = await pickDocument(...args);
      return new Promise((resolve) => (finishPick = () => resolve(picked)));
    };
    await chooseDocument(services, 'card.pdf');
    await press('Close');
    expect(listTemporaryPaths(services)).toHaveLength(1);

    finishPick();
    await waitForIdle();

    expect(listTemporaryPaths(services)).toEqual([]);
  });
});
