import { authenticateWithOptions, isSensorAvailable } from '@sbaiahmed1/react-native-biometrics';
import type { AuthenticationResult, Authenticator } from '../Authenticator';
import { parseNativeError } from './nativeError';

/** The first two are from iOS, and the others from Android. */
const CANCEL_CODES = ['USER_CANCEL', 'SYSTEM_CANCEL', 'USER_CANCELED', 'SYSTEM_CANCELED'];

async function hasDevicePasscode(): Promise<boolean> {
  return (await isSensorAvailable()).isDeviceSecure;
}

async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
  try {
    if (!(await hasDevicePasscode())) return 'unavailable';
    // `simplePrompt` would exclude the passcode on iOS.
    const { success } = await authenticateWithOptions({
      title: promptMessage,
      allowDeviceCredentials: true,
    });
    return success ? 'authenticated' : 'failed';
  } catch (error) {
    return CANCEL_CODES.includes(parseNativeError(error).code) ? 'cancelled' : 'failed';
  }
}

export function createAuthenticator(): Authenticator {
  return { isAvailable: hasDevicePasscode, authenticate };
}
