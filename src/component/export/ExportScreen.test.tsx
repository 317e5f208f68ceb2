import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { buildRecords } from '../../../dev/sample/buildRecords';
import { createEvidenceFile } from '../../../test/support/exportSamples';
import { renderApp, waitForIdle } from '../../../test/support/renderApp';
import { completePicker, openTab, press, typeText } from '../../../test/support/userActions';
import { EXPORT_FORMATS } from '../../domain/export/exportOptions';

const LICENSE = { title: 'Trade license', identifier: 'ABC12345', expiryDate: '2027-06-01' };
const HOLDERS = [
  { name: 'Dana Ruiz', credentials: [LICENSE] },
  {
    name: 'Omar Haddad',
    credentials: [{ title: 'Card', evidence: [{ file: createEvidenceFile('lost.jpg') }] }],
  },
];
const PRO_RECORDS = buildRecords({ isPro: true, holders: HOLDERS });

async function openExport(records = PRO_RECORDS, services = createFakeServices()) {
  const app = await renderApp({ records, services });
  await openTab('Holders');
  await press('Export');
  return app;
}

async function exportPdf() {
  await press('Export PDF report');
  await screen.findByText('Your PDF report is ready');
}

/** Makes the next PDF wait until the returned function is called. */
function holdPdfRendering({ pdfRenderer }: ReturnType<typeof createFakeServices>) {
  const { renderPdf } = pdfRenderer;
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  jest
    .spyOn(pdfRenderer, 'renderPdf')
    .mockImplementationOnce((request) => released.then(() => renderPdf(request)));
  return release;
}

test('an export opens the share sheet with the file', async () => {
  const { services } = await openExport();
  await exportPdf();
  expect(services.shareSheet.sharedFiles).toMatchObject([
    { fileName: 'Readiness report 2027-01-10.pdf', mimeType: 'application/pdf' },
  ]);
});

test('an export appears under recent exports', async () => {
  await openExport();
  await exportPdf();
  await press('Make another export');
  expect(screen.getByText(/^Jan 10, 8:00\sAM · All holders · Masked$/)).toBeOnTheScreen();
});

test('switching masking off exports full numbers', async () => {
  const { services } = await openExport();
  await press(/^Mask numbers/, 'switch');
  await press('Export with full numbers');
  await screen.findByText('Your PDF report is ready');
  expect(services.pdfRenderer.requests[0]?.html).toContain('ABC12345');
});

test('masking is on again when the screen reopens', async () => {
  await openExport();
  await press(/^Mask numbers/, 'switch');
  await press('Back');
  await press('Export');
  expect(screen.getByRole('switch', { name: /^Mask numbers/ })).toBeChecked();
});

test('exporting from a holder preselects only that holder', async () => {
  const { services } = await renderApp({ records: PRO_RECORDS });
  await openTab('Holders');
  await press(/^Omar Haddad/);
  await press('Export this holder');
  await exportPdf();
  expect(services.pdfRenderer.requests[0]?.html.match(/Dana|Omar/g)).toEqual(['Omar']);
});

test('"Deselect all" applies to the search results', async () => {
  const { services } = await openExport();
  await press(/All 2/);
  await typeText('Search holders', 'omar');
  await press('Deselect all');
  await press('Include 1 holder');
  await exportPdf();
  expect(services.pdfRenderer.requests[0]?.html.match(/Dana|Omar/g)).toEqual(['Dana']);
});

test('a later as-of date exports a forecast', async () => {
  const { services } = await openExport();
  await press(/^As of/);
  await completePicker('2027-06-02');
  await exportPdf();
  expect(services.pdfRenderer.requests[0]?.html).toContain('Forecast for Jun 2, 2027');
});

test('the evidence package warns of full numbers and offers no masking', async () => {
  await openExport();
  await press(/^Evidence package/, 'radio');
  expect(screen.getByText('This package shows full numbers')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: /^Mask numbers/ })).toBeNull();
});

test('a package with a missing file is shared only after its warning', async () => {
  const { services } = await openExport();
  await press(/^Evidence package/, 'radio');
  await press('Export with full numbers');
  await screen.findByText('1 evidence file is not on this device');
  expect(services.shareSheet.sharedFiles).toEqual([]);

  await press('Share');
  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});

test('a failed export names the cause', async () => {
  const { services } = await openExport();
  services.fileStore.capacityByteCount = 0;
  await press('Export PDF report');
  expect(await screen.findByRole('alert')).toHaveTextContent(/out of storage/);
});

test('a share sheet that fails to open is reported', async () => {
  const { services } = await openExport();
  services.shareSheet.error = new Error('No activity.');
  await exportPdf();
  expect(
    await screen.findByText('The share sheet could not be opened. Try again.'),
  ).toBeOnTheScreen();
});

test.each([
  ['Cancel', 'Export PDF report'],
  ['Back', 'Export'],
])(
  '%s during printing responds at once and discards the file',
  async (buttonName, nextButtonName) => {
    const { services } = await openExport();
    const release = holdPdfRendering(services);
    await press('Export PDF report');
    await screen.findByText('Creating the PDF');
    await press(buttonName);
    expect(screen.getByRole('button', { name: nextButtonName })).toBeOnTheScreen();

    release();
    await waitFor(() => expect(services.pdfRenderer.requests).toHaveLength(1));
    await waitForIdle();
    expect([...services.fileStore.files.keys()].filter((path) => path.endsWith('.pdf'))).toEqual(
      [],
    );
    expect(services.shareSheet.sharedFiles).toEqual([]);
  },
);

describe.each([
  ['on the free tier', false],
  ['after the subscription expires', true],
])('%s', (_, wasPro) => {
  test.each(Object.values(EXPORT_FORMATS))('$label opens the paywall', async ({ label }) => {
    const app = await renderApp({ records: buildRecords({ isPro: wasPro, holders: HOLDERS }) });
    app.services.billing.isPro = false;
    await app.restart();
    await openTab('Holders');
    await press('Export');
    await press(new RegExp(`^${label}`));
    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });
});
