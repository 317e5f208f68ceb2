import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { renderApp } from '../../../test/support/renderApp';
import { openTab, press } from '../../../test/support/userActions';
import type { AuthenticationResult } from '../../api/Authenticator';
import { EMPTY_RECORDS } from '../../domain/record/records';

async function toggleAppLock(isAppLockEnabled: boolean, result: AuthenticationResult) {
  const services = createFakeServices();
  const records = { ...EMPTY_RECORDS, device: { ...EMPTY_RECORDS.device, isAppLockEnabled } };
  const app = await renderApp({ services, records });
  services.authenticator.result = result;
  await openTab('Settings');
  await press(/^App lock/, 'switch');
  return (await app.getStoredRecords()).device.isAppLockEnabled;
}

describe('the app lock switch', () => {
  it.each([
    { wasEnabled: false, result: 'authenticated', expected: true },
    { wasEnabled: false, result: 'cancelled', expected: false },
    { wasEnabled: false, result: 'unavailable', expected: false },
    { wasEnabled: true, result: 'authenticated', expected: false },
    { wasEnabled: true, result: 'cancelled', expected: true },
    { wasEnabled: true, result: 'failed', expected: true },
    { wasEnabled: true, result: 'unavailable', expected: false },
  ] as const)(
    'stores $expected from $wasEnabled when the prompt is $result',
    async ({ wasEnabled, result, expected }) => {
      expect(await toggleAppLock(wasEnabled, result)).toBe(expected);
    },
  );

  it('does not lock the app that it was just turned on in', async () => {
    await toggleAppLock(false, 'authenticated');

    expect(screen.getByRole('switch', { name: /^App lock/ })).toBeChecked();
  });

  it('explains that the device needs a passcode', async () => {
    await toggleAppLock(false, 'unavailable');

    expect(screen.getByText(/^Set a passcode/)).toBeOnTheScreen();
  });
});
