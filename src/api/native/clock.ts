import type { Clock } from '../Clock';
import NativeDevice from './spec/NativeDevice';

/** Hermes caches the time zone at launch, so the offset and the name come from native code. */
export function createClock(): Clock {
  return {
    getNow: () => Date.now(),
    getUtcOffsetMinutes: (instant) => NativeDevice.getUtcOffsetMinutes(instant),
    getTimeZoneName: () => NativeDevice.getTimeZoneName(),
  };
}
