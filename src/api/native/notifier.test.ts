import { DeviceEventEmitter, Linking, Platform, TurboModuleRegistry } from 'react-native';
import notifee, { AlarmType, AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { createNotifier } from './notifier';
import NativeDevice from './spec/NativeDevice';

jest.mock('./spec/NativeDevice', () => ({
  isHibernationEnabled: jest.fn(async () => true),
  openHibernationSettings: jest.fn(async () => undefined),
}));

// Only the TurboModule is replaced, so the library's own validation runs.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  cancelAllNotifications: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  cancelTriggerNotification: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getDisplayedNotifications: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  getTriggerNotifications: jest.fn(),
  isChannelBlocked: jest.fn(),
  openNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
};
const NOTIFICATION = {
  id: 'reminder-1-1',
  fireAt: Date.now() + 86_400_000,
  title: 'Gas & oil <class B>',
  body: 'Expires Jan 30, 2027 · Dana Ruiz',
  credentialId: 'credential-1',
};
const TAPPED = { id: 'reminder-1-1', data: { credentialId: 'credential-1' } };
const subscriptions: (() => void)[] = [];

beforeEach(() => {
  const getEnforcing = TurboModuleRegistry.getEnforcing;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation((name) =>
      name === 'NotifeeApiModule' ? nativeModule : getEnforcing(name),
    );
  for (const method of Object.values(nativeModule)) {
    if (jest.isMockFunction(method)) method.mockReset().mockResolvedValue(null);
  }
  nativeModule.getDisplayedNotifications.mockResolvedValue([]);
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
});

afterEach(() => {
  subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  jest.mocked(TurboModuleRegistry.getEnforcing).mockRestore();
});

function setAuthorizationStatus(authorizationStatus: AuthorizationStatus) {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

async function getScheduledArguments(notification = NOTIFICATION) {
  await createNotifier().schedule(notification);
  const [nativeNotification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { notification: nativeNotification, trigger };
}

function emitForegroundEvent(type: EventType, notification: object = TAPPED) {
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });
}

function createNotifierWithBackgroundHandler() {
  const notifier = createNotifier();
  const handler = jest.fn(async () => undefined);
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  notifier.setBackgroundHandler(handler);
  const [observer] = onBackgroundEvent.mock.lastCall!;
  const emit = (type: EventType) => observer({ type, detail: { notification: TAPPED } });
  return { notifier, handler, emit };
}

async function subscribeToTaps(notifier = createNotifier()) {
  const listener = jest.fn();
  subscriptions.push(notifier.subscribeToTaps(listener));
  await new Promise((resolve) => setImmediate(resolve));
  return listener;
}

describe('scheduling', () => {
  test('uses an inexact alarm that fires while the device is idle', async () => {
    const { trigger } = await getScheduledArguments();
    expect(trigger).toMatchObject({
      timestamp: NOTIFICATION.fireAt,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('plays the default sound', async () => {
    const { notification } = await getScheduledArguments();
    expect(notification[Platform.OS].sound).toBe('default');
  });

  test('rejects a time in the past', async () => {
    const notification = { ...NOTIFICATION, fireAt: Date.now() - 1 };
    await expect(createNotifier().schedule(notification)).rejects.toThrow('in the future');
  });

  test('escapes the text only where the system parses HTML', async () => {
    const { notification } = await getScheduledArguments();
    expect(notification.title).toBe(
      Platform.OS === 'android' ? 'Gas &amp; oil &lt;class B>' : NOTIFICATION.title,
    );
  });

  test.each(['credential-1', null])('lists what it scheduled for credentialId=%s', async (id) => {
    const notification = { ...NOTIFICATION, credentialId: id as string };
    const scheduled = await getScheduledArguments(notification);
    nativeModule.getTriggerNotifications.mockResolvedValue([scheduled]);
    expect(await createNotifier().listPending()).toEqual([notification]);
  });

  test('displays a notification without a trigger', async () => {
    await createNotifier().display(NOTIFICATION);
    expect(nativeModule.displayNotification.mock.lastCall).toMatchObject([{ id: NOTIFICATION.id }]);
  });

  test('cancels the trigger and not the displayed notification', async () => {
    await createNotifier().cancel('a');
    const triggerType = 2;
    expect([
      ...nativeModule.cancelTriggerNotification.mock.calls,
      ...nativeModule.cancelAllNotificationsWithIds.mock.calls,
    ]).toEqual([Platform.OS === 'ios' ? ['a'] : [['a'], triggerType, null]]);
  });
});

describe('permission', () => {
  test.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('maps authorizationStatus=%d to %s', async (status, expected) => {
    setAuthorizationStatus(status);
    expect(await createNotifier().getPermission()).toBe(expected);
  });

  test('returns the answer to the prompt', async () => {
    nativeModule.requestPermission.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.DENIED,
    });
    expect(await createNotifier().requestPermission()).toBe('denied');
  });

  test('reads and opens the hibernation setting through the device module', async () => {
    expect(await createNotifier().isHibernationEnabled()).toBe(true);
    await createNotifier().openHibernationSettings();
    expect(NativeDevice.openHibernationSettings).toHaveBeenCalled();
  });
});

if (Platform.OS === 'ios') {
  test('opens the settings through Linking', async () => {
    await createNotifier().openNotificationSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
} else {
  test('schedules on a channel with sound, with the notification icon', async () => {
    const { notification } = await getScheduledArguments();
    const [channel] = nativeModule.createChannel.mock.lastCall;
    expect(channel.sound).toBe('default');
    expect(notification.android).toMatchObject({
      channelId: channel.id,
      smallIcon: 'ic_notification',
    });
  });

  test('reports a blocked channel although the app is authorized', async () => {
    nativeModule.isChannelBlocked.mockResolvedValue(true);
    expect(await createNotifier().getPermission()).toBe('channelBlocked');
  });

  test.each([
    [true, 'reminders'],
    [false, null],
  ])('with isChannelBlocked=%s opens the settings of channel=%s', async (isBlocked, expected) => {
    nativeModule.isChannelBlocked.mockResolvedValue(isBlocked);
    await createNotifier().openNotificationSettings();
    expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith(expected);
  });
}

describe('taps', () => {
  test('reports a tap in the foreground', async () => {
    const listener = await subscribeToTaps();
    emitForegroundEvent(EventType.PRESS);
    expect(listener.mock.calls).toEqual([['credential-1']]);
  });

  test('reports null for a group', async () => {
    const listener = await subscribeToTaps();
    emitForegroundEvent(EventType.PRESS, { id: 'reminder-2-2', data: {} });
    expect(listener.mock.calls).toEqual([[null]]);
  });

  test('reports the tap that launched the app', async () => {
    nativeModule.getInitialNotification.mockResolvedValue({ notification: TAPPED });
    expect((await subscribeToTaps()).mock.calls).toEqual([['credential-1']]);
  });

  test('reports a launch tap once when it also arrives as an event', async () => {
    nativeModule.getInitialNotification.mockResolvedValue({ notification: TAPPED });
    const listener = await subscribeToTaps();
    emitForegroundEvent(EventType.PRESS);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a tap that resumes the app from the background', async () => {
    const { notifier, emit } = createNotifierWithBackgroundHandler();
    const listener = await subscribeToTaps(notifier);
    await emit(EventType.PRESS);
    expect(listener.mock.calls).toEqual([['credential-1']]);
  });

  test('holds a tap until the app subscribes', async () => {
    const { notifier, emit } = createNotifierWithBackgroundHandler();
    await emit(EventType.PRESS);
    expect((await subscribeToTaps(notifier)).mock.calls).toEqual([['credential-1']]);
  });
});

describe('deliveries', () => {
  test('reports a delivery in the foreground, and no other event', () => {
    const listener = jest.fn();
    subscriptions.push(createNotifier().subscribeToDeliveries(listener));
    emitForegroundEvent(EventType.TRIGGER_NOTIFICATION_CREATED);
    emitForegroundEvent(EventType.DELIVERED);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['DELIVERED', 1],
    ['APP_BLOCKED', 1],
    ['CHANNEL_BLOCKED', 1],
    ['TRIGGER_NOTIFICATION_CREATED', 0],
  ] as const)('after %s runs the background handler %d times', async (type, expectedCount) => {
    const { handler, emit } = createNotifierWithBackgroundHandler();
    await emit(EventType[type]);
    expect(handler).toHaveBeenCalledTimes(expectedCount);
  });

  test('lists a displayed notification', async () => {
    nativeModule.getDisplayedNotifications.mockResolvedValue([await getScheduledArguments()]);
    const { id, title, body } = NOTIFICATION;
    expect(await createNotifier().listDelivered()).toEqual([{ id, title, body }]);
  });

  test('lists a delivery that the system does not list yet', async () => {
    const { notifier, emit } = createNotifierWithBackgroundHandler();
    await emit(EventType.DELIVERED);
    expect(await notifier.listDelivered()).toMatchObject([{ id: TAPPED.id }]);
  });
});
