import { screen } from '@testing-library/react-native';
import { countEntries } from '../../src/domain/record/shardedCollection';
import { openPaywall } from '../support/tierSetup';
import { press, typeText } from '../support/userActions';

describe('acceptance check 2: a second holder on the free tier', () => {
  it('opens the paywall instead of the form', async () => {
    await openPaywall();

    expect(screen.getByText('Track your whole team')).toBeOnTheScreen();
    expect(screen.queryByText('New holder')).toBeNull();
  });

  it('can be added after a purchase', async () => {
    const app = await openPaywall();
    await press('Start free trial');

    await press('Add holder');
    await typeText('Name', 'Omar Haddad');
    await press('Save holder');

    expect(countEntries((await app.getStoredRecords()).holders)).toBe(2);
  });
});
