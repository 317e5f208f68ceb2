import { screen } from '@testing-library/react-native';
import { buildRecords } from '../../../dev/sample/buildRecords';
import { renderApp } from '../../../test/support/renderApp';
import { openTab, press } from '../../../test/support/userActions';

async function openSettings() {
  const credentials = [{ title: 'License' }, { title: 'Permit', archived: true }];
  const records = buildRecords({ holders: [{ name: 'Dana Ruiz', credentials }] });
  const { services } = await renderApp({ records });
  await openTab('Settings');
  return services;
}

describe('the plan settings', () => {
  it('show the free-tier usage, archived credentials included', async () => {
    await openSettings();

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  });

  it('show Pro after a restore', async () => {
    const { billing } = await openSettings();
    billing.isPro = true;

    await press(/^Restore purchases/);

    expect(screen.getByText('Every feature is unlocked.')).toBeOnTheScreen();
  });

  it('drop "Nothing to restore" after a purchase', async () => {
    await openSettings();
    await press(/^Restore purchases/);
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();

    await press('See Lanyard Pro');
    await press('Start free trial');

    expect(screen.queryByText('Nothing to restore')).toBeNull();
  });

  it('open the subscription page of the store', async () => {
    const { billing } = await openSettings();

    await press(/^Manage subscription/);

    expect(billing.managementOpenCount).toBe(1);
  });

  it('lead to a privacy page that covers the system backup', async () => {
    await openSettings();

    await press('Privacy');

    expect(screen.getByText('Your device’s backup')).toBeOnTheScreen();
  });
});
