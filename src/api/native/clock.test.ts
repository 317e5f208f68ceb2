import { createClock } from './clock';
import NativeDevice from './spec/NativeDevice';

jest.mock('./spec/NativeDevice', () => ({
  __esModule: true,
  default: { getUtcOffsetMinutes: jest.fn(), getTimeZoneName: jest.fn() },
}));

const nativeDevice = jest.mocked(NativeDevice);

test('returns the native offset for the given instant', () => {
  const transitionInstant = Date.UTC(2027, 2, 14, 8);
  nativeDevice.getUtcOffsetMinutes.mockImplementation((instant) =>
    instant < transitionInstant ? -360 : -300,
  );
  const instants = [transitionInstant - 1, transitionInstant];
  expect(instants.map(createClock().getUtcOffsetMinutes)).toEqual([-360, -300]);
});

test('follows a time zone change without a restart', () => {
  const clock = createClock();
  nativeDevice.getTimeZoneName.mockReturnValueOnce('America/Chicago');
  nativeDevice.getTimeZoneName.mockReturnValueOnce('Asia/Kolkata');
  expect([clock.getTimeZoneName(), clock.getTimeZoneName()]).toEqual([
    'America/Chicago',
    'Asia/Kolkata',
  ]);
});
