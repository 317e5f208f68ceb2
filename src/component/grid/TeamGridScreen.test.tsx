import { screen } from '@testing-library/react-native';
import { buildRecords } from '../../../dev/sample/buildRecords';
import { renderApp } from '../../../test/support/renderApp';
import { completePicker, openTab, press } from '../../../test/support/userActions';

const records = buildRecords({
  isPro: true,
  templates: [{ name: 'Crew', versions: [[{ title: 'License' }]] }],
  holders: [
    {
      name: 'Dana',
      templateName: 'Crew',
      credentials: [{ title: 'License', expiryDate: '2027-06-01' }],
    },
    {
      name: 'Omar',
      templateName: 'Crew',
      credentials: [{ title: 'License', isPlaceholder: true }],
    },
    { name: 'Priya', credentials: [{ title: 'Permit' }] },
  ],
});

async function openGrid() {
  await renderApp({ records });
  await openTab('Holders');
  await press('Grid', 'radio');
}

async function chooseAsOfDate(date: string) {
  await press('As of today');
  await press('Choose a date');
  await completePicker(date);
}

test('a filled cell opens its credential', async () => {
  await openGrid();
  await press('Dana, License: Ready, expiry Jun 1, 2027');

  expect(screen.getByRole('button', { name: 'Record renewal' })).toBeOnTheScreen();
});

test('a missing cell opens the form that fills it', async () => {
  await openGrid();
  await press('Omar, License: Missing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('License');
});

test('the problem filter hides the holders who are ready', async () => {
  await openGrid();
  await press('Only with problems');

  expect(screen.getByText('Omar')).toBeOnTheScreen();
  expect(screen.queryByText('Dana')).toBeNull();
});

test('a later date is labelled as a forecast', async () => {
  await openGrid();
  await chooseAsOfDate('2027-06-02');

  expect(screen.getByText(/^Forecast for Jun 2/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 2 will be ready')).toBeOnTheScreen();
});

test('holders without a template have a grid by title', async () => {
  await openGrid();
  await press('Template, Crew');
  await press(/^No template/);

  expect(screen.getByLabelText('Priya, Permit: Ready, no expiry')).toBeOnTheScreen();
});

test('the export starts with the shown holders and date', async () => {
  await openGrid();
  await chooseAsOfDate('2027-02-01');
  await press('Only with problems');
  await press('Export');

  expect(screen.getByText('Omar · 1 credential')).toBeOnTheScreen();
  expect(screen.getByText('Feb 1, 2027')).toBeOnTheScreen();
});
