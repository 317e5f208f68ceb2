import { UserFacingError } from '../../domain/error/UserFacingError';
import { commitChange } from '../commitChange';
import type { AppThunk } from '../types';

/**
 * Authenticates first, and resolves with false when the user cancels. On a device without a
 * passcode the lock can be turned off but not on.
 */
export function setAppLockEnabled(isAppLockEnabled: boolean): AppThunk<boolean> {
  return async (dispatch, _, { services }) => {
    const result = await services.authenticator.authenticate(
      isAppLockEnabled ? 'Turn on app lock' : 'Turn off app lock',
    );
    if (result === 'cancelled') return false;
    if (result === 'failed') {
      throw new UserFacingError('Lanyard could not confirm it was you, so nothing changed.');
    }
    if (result === 'unavailable' && isAppLockEnabled) {
      throw new UserFacingError('Set a passcode in your device’s settings, then turn on app lock.');
    }
    await dispatch(
      commitChange({ apply: (draft) => draft.update('device', { isAppLockEnabled }) }),
    );
    return true;
  };
}
