import { authenticateWithOptions, isSensorAvailable } from '@sbaiahmed1/react-native-biometrics';
import { createAuthenticator } from './authenticator';

jest.mock('@sbaiahmed1/react-native-biometrics', () => ({
  authenticateWithOptions: jest.fn(),
  isSensorAvailable: jest.fn(),
}));

const authenticator = createAuthenticator();

beforeEach(() => {
  jest.resetAllMocks();
  isSensorAvailable.mockResolvedValue({ available: false, isDeviceSecure: true });
});

test('is available with a passcode and no biometrics', async () => {
  expect(await authenticator.isAvailable()).toBe(true);
});

test('is unavailable without a passcode', async () => {
  isSensorAvailable.mockResolvedValue({ available: false, isDeviceSecure: false });

  expect(await authenticator.isAvailable()).toBe(false);
  expect(await authenticator.authenticate('Unlock')).toBe('unavailable');
});

test('accepts the passcode as the alternative to biometrics', async () => {
  authenticateWithOptions.mockResolvedValue({ success: true });

  expect(await authenticator.authenticate('Unlock')).toBe('authenticated');
  expect(authenticateWithOptions).toHaveBeenCalledWith({
    title: 'Unlock',
    allowDeviceCredentials: true,
  });
});

test('fails when the result is not a success', async () => {
  authenticateWithOptions.mockResolvedValue({ success: false });

  expect(await authenticator.authenticate('Unlock')).toBe('failed');
});

test('fails, and does not unlock, when the passcode check rejects', async () => {
  isSensorAvailable.mockRejectedValue({ code: 'BIOMETRIC_ERROR' });

  expect(await authenticator.authenticate('Unlock')).toBe('failed');
});

test.each([
  ['USER_CANCEL', 'cancelled'],
  ['SYSTEM_CANCEL', 'cancelled'],
  ['USER_CANCELED', 'cancelled'],
  ['SYSTEM_CANCELED', 'cancelled'],
  ['AUTHENTICATION_FAILED', 'failed'],
  ['BIOMETRIC_LOCKOUT', 'failed'],
  ['BIOMETRIC_UNAVAILABLE', 'failed'],
])('reports %s as %s', async (code, expectedResult) => {
  authenticateWithOptions.mockRejectedValue({ code });

  expect(await authenticator.authenticate('Unlock')).toBe(expectedResult);
});
