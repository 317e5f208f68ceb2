/** `unavailable` means that the device has no passcode, so nothing can be verified. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'unavailable';

/** Biometrics, with the device passcode as the alternative. */
export interface Authenticator {
  isAvailable(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
