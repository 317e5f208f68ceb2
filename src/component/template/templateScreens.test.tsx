import { screen } from '@testing-library/react-native';
import { buildRecords } from '../../../dev/sample/buildRecords';
import { findCredential, findHolder } from '../../../test/support/recordLookup';
import { renderApp, TABLET_SIZE } from '../../../test/support/renderApp';
import { openTab, press, typeText } from '../../../test/support/userActions';
import { listEntries } from '../../domain/record/shardedCollection';

const records = buildRecords({
  isPro: true,
  templates: [
    { name: 'Crew', versions: [[{ title: 'License' }], [{ title: 'License' }, { title: 'CPR' }]] },
  ],
  holders: [
    { name: 'Dana', templateName: 'Crew', templateVersion: 1, credentials: [{ title: 'License' }] },
    { name: 'Omar', credentials: [{ title: 'license' }] },
  ],
});

async function openCrewTemplate() {
  const app = await renderApp({ records });
  await openTab('Templates');
  await press(/^Crew/);
  return app;
}

test('saves an added and reordered requirement as a new version', async () => {
  const { getStoredRecords } = await openCrewTemplate();
  await press('Edit template');
  await press('Add a requirement');
  await typeText('Title', ' Liability ');
  await press('Insurance');
  await press(/^Needs evidence/, 'switch');
  await typeText(/^Months valid/, '12');
  await press('Add to template');
  await press('Move Liability up');
  await press('Save template');

  const [template] = listEntries((await getStoredRecords()).templates);
  expect(template?.versions[2]?.requirements).toMatchObject([
    { title: 'License' },
    { title: 'Liability', category: 'insurance', evidenceRequired: true, validityMonths: 12 },
    { title: 'CPR' },
  ]);
});

test('shows the errors of a requirement beside its fields', async () => {
  await openCrewTemplate();
  await press('Edit template');
  await press('Add a requirement');
  await typeText('Title', 'cpr');
  await typeText(/^Months valid/, '1.5');
  await press('Add to template');

  expect(screen.getByText(/^Another requirement has this title/)).toBeOnTheScreen();
  expect(screen.getByText(/^Enter a whole number from 1 to 240/)).toBeOnTheScreen();
});

test('asks for a requirement before saving a new template', async () => {
  await renderApp({ records });
  await openTab('Templates');
  await press('New template');
  await typeText('Name', 'Night shift');
  await press('Save template');

  expect(screen.getByText('Add at least one requirement.')).toBeOnTheScreen();
});

test('selects a template made from a starting point on a tablet', async () => {
  await renderApp({ records, windowSize: TABLET_SIZE });
  await openTab('Templates');
  await press(/^Nurse/);
  await press('Save template');

  expect(screen.getByRole('heading', { name: 'Nurse' })).toBeOnTheScreen();
});

test('a template from the existing credentials omits their rare titles', async () => {
  const credentials = [{ title: 'OSHA 30', category: 'training' as const }];
  const holders = [
    { name: 'Dana', credentials: [...credentials, { title: 'Crane permit' }] },
    { name: 'Omar', credentials },
    { name: 'Priya', credentials },
  ];
  const { getStoredRecords } = await renderApp({ records: buildRecords({ isPro: true, holders }) });
  await openTab('Templates');
  await press(/^From your credentials/);
  await typeText('Name', 'Crew');
  await press('Save template');

  const [template] = listEntries((await getStoredRecords()).templates);
  expect(template?.versions[0]?.requirements).toMatchObject(credentials);
});

test('a suggestion completes the title of a requirement', async () => {
  const holders = [{ name: 'Dana', credentials: [{ title: 'Workers comp' }] }];
  await renderApp({ records: buildRecords({ isPro: true, holders }) });
  await openTab('Templates');
  await press('New template');
  await press('Add a requirement');
  await typeText('Title', 'work');
  await press('Workers comp');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Workers comp');
});

test('a title that contains its number is not suggested', async () => {
  const credentials = [{ title: 'Policy GL778841', identifier: 'GL778841' }, { title: 'Bond' }];
  const holders = [{ name: 'Dana', credentials }];
  await renderApp({ records: buildRecords({ isPro: true, holders }) });
  await openTab('Templates');
  await press('New template');
  await press('Add a requirement');

  expect(screen.getByRole('button', { name: 'Bond' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Policy/ })).toBeNull();
});

test('previews, then applies to the holders that the search found', async () => {
  const { getStoredRecords } = await openCrewTemplate();
  await press('Apply to holders');
  await typeText('Search holders', 'omar');
  await press('Select all');
  await press('Preview changes');
  expect(screen.getByText('1 added as Missing')).toBeOnTheScreen();
  expect(screen.getByText('1 linked')).toBeOnTheScreen();
  await press('Apply to 1 holder');

  const storedRecords = await getStoredRecords();
  expect(findHolder(storedRecords, 'Omar').templateVersion).toBe(2);
  expect(findHolder(storedRecords, 'Dana').templateVersion).toBe(1);
});

test('updates a holder from the older-version notice', async () => {
  const { getStoredRecords } = await renderApp({ records });
  await openTab('Holders');
  await press(/Dana/);
  expect(screen.getByText('Since version 1: Added CPR.')).toBeOnTheScreen();
  await press('Update to version 2');
  await press('Apply to 1 holder');

  expect(findCredential(await getStoredRecords(), 'CPR').requirementKey).toBe('CPR');
  expect(screen.queryByText('Since version 1: Added CPR.')).toBeNull();
});

test('the holder form says what the chosen template adds', async () => {
  await renderApp({ records });
  await openTab('Holders');
  await press(/Omar/);
  await press('Edit holder');
  await press('Template, No template');
  await press(/^Crew/);

  expect(
    screen.getByText('Saving adds 1 missing credential to fill in and links 1 already entered.'),
  ).toBeOnTheScreen();
});
