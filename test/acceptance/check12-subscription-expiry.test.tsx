import { screen } from '@testing-library/react-native';
import { buildRecords } from '../../dev/sample/buildRecords';
import { findCredential } from '../support/recordLookup';
import { renderApp } from '../support/renderApp';
import { emitLifecycleEvent, openTab, press, typeText } from '../support/userActions';

const HOLDERS = [
  { name: 'Dana Ruiz', credentials: [{ title: 'Master electrician', issuer: 'State board' }] },
  { name: 'Omar Haddad', credentials: [{ title: 'General liability', issuer: 'Harbor Mutual' }] },
  { name: 'Priya Nair', credentials: [{ title: 'First aid', issuer: 'Red Cross' }] },
];

async function expireSubscription() {
  const app = await renderApp({ records: buildRecords({ isPro: true, holders: HOLDERS }) });
  app.services.billing.isPro = false;
  await emitLifecycleEvent(app.services, 'active');
  expect((await app.getStoredRecords()).entitlement.isPro).toBe(false);
  return app;
}

describe('acceptance check 12: the subscription expires with three holders', () => {
  it('keeps every credential readable', async () => {
    await expireSubscription();

    for (const { name, credentials } of HOLDERS) {
      await press(new RegExp(`^${credentials[0]!.title}, ${name}`));
      expect(screen.getByText(new RegExp(credentials[0]!.issuer))).toBeOnTheScreen();
      await press('Back');
    }
  });

  it('keeps credentials editable', async () => {
    const app = await expireSubscription();

    await press(/^First aid/);
    await press(/^Edit/);
    await typeText(/^Issuer/, 'St John');
    await press('Save credential');

    expect(findCredential(await app.getStoredRecords(), 'First aid').issuer).toBe('St John');
  });

  it('opens the paywall for another holder', async () => {
    await expireSubscription();

    await openTab('Holders');
    await press('Add holder');

    expect(screen.getByText('Track your whole team')).toBeOnTheScreen();
  });
});
