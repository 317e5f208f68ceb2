import { screen } from '@testing-library/react-native';
import { buildRecords } from '../../../dev/sample/buildRecords';
import { renderApp } from '../../../test/support/renderApp';
import { openTab, press } from '../../../test/support/userActions';

const holders = [
  { name: 'Ada', credentials: [{ title: 'License', expiryDate: '2026-01-01' }] },
  { name: 'Ben', credentials: [] },
  ...['Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal'].map((name) => ({
    name,
    credentials: [{ title: 'License' }],
  })),
];

async function openHolders(isPro: boolean) {
  await renderApp({ records: buildRecords({ isPro, holders }) });
  await openTab('Holders');
}

test('the Not ready filter keeps the holders with a problem or without credentials', async () => {
  await openHolders(true);
  await press('Not ready');

  expect(screen.getByText('Ada')).toBeOnTheScreen();
  expect(screen.getByText('Ben')).toBeOnTheScreen();
  expect(screen.queryByText('Cy')).toBeNull();
});

test('a team on the free tier is told what needs Pro', async () => {
  await openHolders(false);

  expect(screen.getByText('You are on the free plan')).toBeOnTheScreen();
});
