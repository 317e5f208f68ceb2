import type { AuthenticationResult, Authenticator } from '../src/api/Authenticator';

export interface FakeAuthenticator extends Authenticator {
  readonly promptMessages: string[];
  /** `unavailable` also makes `isAvailable` resolve with false. */
  result: AuthenticationResult;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    promptMessages: [],
    result: 'authenticated',
    isAvailable: async () => authenticator.result !== 'unavailable',

    async authenticate(promptMessage) {
      authenticator.promptMessages.push(promptMessage);
      return authenticator.result;
    },
  };
  return authenticator;
}
