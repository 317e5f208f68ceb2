import type { Clock } from '../src/api/Clock';
import type { Instant } from '../src/domain/date/types';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const DEFAULT_NOW = Date.parse('2027-01-10T08:00:00-06:00');
const DEFAULT_TIME_ZONE = 'America/Chicago';

export interface FakeClock extends Clock {
  /** `now` is an instant, or an ISO 8601 timestamp with an offset. */
  setNow(now: Instant | string): void;
  /** Adds `dayCount` × 24 hours. */
  advanceDays(dayCount: number): void;
  setTimeZone(timeZone: string): void;
}

interface FakeClockOptions {
  now?: Instant | string;
  /** An IANA name. `UTC` is the only one that works without Intl. */
  timeZone?: string;
  /** Whether real elapsed time is added to `now`. */
  isTicking?: boolean;
}

const formatByTimeZone = new Map<string, Intl.DateTimeFormat>();
const offsetCache = new Map<string, number>();

function getOffsetFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  formatByTimeZone.set(timeZone, format);
  return format;
}

function computeOffsetMinutes(timeZone: string, instant: Instant): number {
  const match = /GMT([+-])(\d\d):(\d\d)/.exec(getOffsetFormat(timeZone).format(instant));
  if (!match) return 0;
  const minuteCount = Number(match[2]) * 60 + Number(match[3]);
  return match[1] === '-' ? -minuteCount : minuteCount;
}

function getOffsetMinutes(timeZone: string, instant: Instant): number {
  if (timeZone === 'UTC') return 0;
  const cacheKey = `${timeZone} ${Math.floor(instant / MINUTE_MS)}`;
  const offsetMinutes = offsetCache.get(cacheKey) ?? computeOffsetMinutes(timeZone, instant);
  offsetCache.set(cacheKey, offsetMinutes);
  return offsetMinutes;
}

function parseInstant(now: Instant | string): Instant {
  const instant = typeof now === 'string' ? Date.parse(now) : now;
  if (!Number.isFinite(instant)) throw new Error(`Invalid timestamp (now=${now}).`);
  return instant;
}

export function createFakeClock(options: FakeClockOptions = {}): FakeClock {
  const creationTime = Date.now();
  let startInstant = parseInstant(options.now ?? DEFAULT_NOW);
  let timeZone = options.timeZone ?? DEFAULT_TIME_ZONE;

  function getElapsedMs(): number {
    return options.isTicking ? Date.now() - creationTime : 0;
  }

  return {
    getNow: () => startInstant + getElapsedMs(),
    getUtcOffsetMinutes: (instant) => getOffsetMinutes(timeZone, instant),
    getTimeZoneName: () => timeZone,
    setNow(now) {
      startInstant = parseInstant(now) - getElapsedMs();
    },
    advanceDays(dayCount) {
      startInstant += dayCount * DAY_MS;
    },
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
  };
}
