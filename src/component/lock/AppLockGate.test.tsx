import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { createFakeServices, type FakeServices } from '../../../dev/createFakeServices';
import { buildRecords } from '../../../dev/sample/buildRecords';
import { renderApp, waitForIdle } from '../../../test/support/renderApp';
import { emitLifecycleEvent, press, typeText } from '../../../test/support/userActions';
import type { AuthenticationResult } from '../../api/Authenticator';

const MINUTE = 60_000;

/** The launch prompt gets `launchResult`; every later prompt is cancelled. */
async function launchApp(launchResult: AuthenticationResult, isAppLockEnabled = true) {
  const credential = { title: 'Master electrician', expiryDate: '2027-01-30' };
  const records = buildRecords({ holders: [{ name: 'Dana', credentials: [credential] }] });
  const services = createFakeServices();
  services.authenticator.result = launchResult;
  await renderApp({
    services,
    records: { ...records, device: { ...records.device, isAppLockEnabled } },
  });
  services.authenticator.result = 'cancelled';
  return services;
}

async function leaveApp(services: FakeServices, durationMilliseconds = 0) {
  await emitLifecycleEvent(services, 'background');
  services.clock.setNow(services.clock.getNow() + durationMilliseconds);
  await emitLifecycleEvent(services, 'active');
}

async function unlockApp(services: FakeServices) {
  services.authenticator.result = 'authenticated';
  await press('Unlock');
}

async function openEvidenceSheet() {
  await press(/Master electrician/);
  await press('Add evidence');
}

async function openCamera(services: FakeServices) {
  services.filePicker.pickPhoto = () => new Promise(() => {});
  await openEvidenceSheet();
  await press(/^Take a photo/);
}

const isLocked = () => screen.queryByText('Lanyard is locked') !== null;

describe('at launch', () => {
  it('shows nothing but the lock until the user authenticates', async () => {
    const services = await launchApp('cancelled');
    expect(screen.queryByText('Master electrician')).toBeNull();
    expect(screen.getAllByRole('button')).toHaveLength(1);

    await unlockApp(services);

    expect(screen.getByText('Master electrician')).toBeVisible();
  });

  it('stays locked and says so after a failed attempt', async () => {
    await launchApp('failed');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not confirm/);
  });

  it('opens on a device whose passcode was removed', async () => {
    await launchApp('unavailable');

    expect(screen.getByText('Master electrician')).toBeVisible();
  });
});

describe('on leaving the app', () => {
  it('locks, and prompts once on return', async () => {
    const services = await launchApp('authenticated');
    await leaveApp(services);
    await emitLifecycleEvent(services, 'active');

    expect(isLocked()).toBe(true);
    expect(services.authenticator.promptMessages).toHaveLength(2);
  });

  it('never prompts while the lock is off', async () => {
    const services = await launchApp('cancelled', false);
    await leaveApp(services);

    expect(services.authenticator.promptMessages).toEqual([]);
  });

  it.each(['inactive', 'blur'] as const)('does not lock for %s', async (event) => {
    const services = await launchApp('authenticated');
    await emitLifecycleEvent(services, event);

    expect(isLocked()).toBe(false);
  });

  it('keeps a draft', async () => {
    const services = await launchApp('authenticated');
    await openEvidenceSheet();
    await press(/^Details only/);
    await typeText('Note', 'In the van');
    await leaveApp(services);
    await unlockApp(services);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('In the van');
  });

  it('does not prompt again when a cancelled prompt had paused the app', async () => {
    const services = await launchApp('cancelled');
    let cancelPrompt = () => {};
    const authenticate = jest
      .spyOn(services.authenticator, 'authenticate')
      .mockReturnValue(new Promise((resolve) => (cancelPrompt = () => resolve('cancelled'))));
    await press('Unlock');
    await emitLifecycleEvent(services, 'background');
    cancelPrompt();
    await waitForIdle();
    await emitLifecycleEvent(services, 'active');

    expect(authenticate).toHaveBeenCalledTimes(1);
  });
});

describe('behind the app’s own picker', () => {
  it.each([
    { name: 'does not lock after one minute', duration: MINUTE, expected: false },
    { name: 'locks after three minutes', duration: 3 * MINUTE, expected: true },
    { name: 'locks when the clock was set back', duration: -MINUTE, expected: true },
  ])('$name', async ({ duration, expected }) => {
    const services = await launchApp('authenticated');
    await openCamera(services);
    await leaveApp(services, duration);

    expect(isLocked()).toBe(expected);
  });
});

describe('while locked', () => {
  it('opens the credential of a tapped notification only after unlocking', async () => {
    const services = await launchApp('cancelled');
    services.clock.advanceDays(20);
    act(() => {
      services.notifier.deliverDue();
      services.notifier.tap(services.notifier.delivered[0]!.id);
    });
    await waitForIdle();
    expect(screen.queryByText('Record renewal')).toBeNull();

    await unlockApp(services);

    expect(await screen.findByText('Record renewal')).toBeVisible();
  });

  if (Platform.OS === 'android') {
    it('mounts no list behind the lock', async () => {
      await launchApp('cancelled');

      expect(screen.queryByText('Master electrician', { includeHiddenElements: true })).toBeNull();
    });

    it('leaves the app on back, without closing the sheet beneath', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      const services = await launchApp('authenticated');
      await openEvidenceSheet();
      await leaveApp(services);

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await unlockApp(services);

      expect(exitApp).toHaveBeenCalledTimes(1);
      expect(screen.getByText('Take a photo')).toBeOnTheScreen();
    });
  }
});
