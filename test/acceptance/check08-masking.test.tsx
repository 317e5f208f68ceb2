import { screen } from '@testing-library/react-native';
import { buildRecords } from '../../dev/sample/buildRecords';
import { renderApp, TABLET_SIZE } from '../support/renderApp';
import { emitLifecycleEvent, press } from '../support/userActions';

const credentials = [
  {
    title: 'Forklift card',
    identifier: 'ABC12345',
    notes: 'Quote abc-12345',
    expiryDate: '2027-01-20',
  },
  { title: 'Policy', expiryDate: '2027-01-30' },
];
const records = buildRecords({ holders: [{ name: 'Dana', credentials }] });

async function revealIdentifier(windowSize?) {
  const app = await renderApp({ records, windowSize });
  await press(/^Forklift card/);
  await press('Show number');
  expect(screen.getByText('ABC12345')).toBeOnTheScreen();
  return app;
}

function expectMasked() {
  expect(screen.getByText('••••2345')).toBeOnTheScreen();
  expect(screen.queryByText(/abc-?12345/i, { includeHiddenElements: true })).toBeNull();
}

test.each(['background', 'inactive', 'blur'])(
  'the number is masked again after %s',
  async (event) => {
    const { services } = await revealIdentifier();
    await emitLifecycleEvent(services, event);
    await emitLifecycleEvent(services, 'active');
    expectMasked();
  },
);

test('the number is masked again after another screen was opened', async () => {
  await revealIdentifier();
  await press('Edit credential');
  await press('Close');
  expectMasked();
});

test('the number is masked again after the tablet selection changes', async () => {
  await revealIdentifier(TABLET_SIZE);
  await press(/^Policy/);
  await press(/^Forklift card/);
  expectMasked();
});

test('the edit form masks the number and its copy in the notes', async () => {
  await revealIdentifier();
  await press('Edit credential');
  expect(screen.getByLabelText('Number')).toHaveDisplayValue('••••2345');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Quote ••••2345');
});

test('a revealed number can be copied', async () => {
  const { services } = await revealIdentifier();
  await press('Copy number');
  expect(services.clipboard.text).toBe('ABC12345');
});
