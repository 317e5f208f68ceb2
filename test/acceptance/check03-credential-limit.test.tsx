import { screen } from '@testing-library/react-native';
import { buildRecords } from '../../dev/sample/buildRecords';
import { countEntries } from '../../src/domain/record/shardedCollection';
import { findCredential } from '../support/recordLookup';
import { renderApp } from '../support/renderApp';
import { queryPaywall } from '../support/tierSetup';
import { press, typeText } from '../support/userActions';

async function saveEleventhCredential() {
  const credentials = Array.from({ length: 10 }, (_, index) => ({ title: `Permit ${index}` }));
  const records = buildRecords({ holders: [{ name: 'Dana Ruiz', credentials }] });
  const app = await renderApp({ records });
  await press('Add credential');
  await typeText('Title', 'General liability');
  await typeText(/^Issuer/, 'Harbor Mutual');
  await press('Save credential');
  return app;
}

describe('acceptance check 3: an eleventh credential on the free tier', () => {
  it('opens the paywall and is not saved', async () => {
    const app = await saveEleventhCredential();

    expect(screen.getByText('Track every credential')).toBeOnTheScreen();
    expect(countEntries((await app.getStoredRecords()).credentials)).toBe(10);
  });

  it('keeps its draft when the paywall is closed', async () => {
    await saveEleventhCredential();

    await press('Close');

    expect(queryPaywall()).toBeNull();
    expect(screen.getByDisplayValue('General liability')).toBeOnTheScreen();
  });

  it('saves from the same draft after a purchase', async () => {
    const app = await saveEleventhCredential();

    await press('Start free trial');
    await press('Save credential');

    const credential = findCredential(await app.getStoredRecords(), 'General liability');
    expect(credential.issuer).toBe('Harbor Mutual');
  });
});
