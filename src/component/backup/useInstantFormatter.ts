import { formatDate, formatTime } from '../../domain/date/formatDate';
import { toLocalDate, toLocalMinute, toTimeOfDay } from '../../domain/date/localTime';
import type { Instant } from '../../domain/date/types';
import { useServices } from '../hook/useServices';

/** The returned function gives `Jan 10, 2027 at 8:00 AM`, in the device's time zone. */
export function useInstantFormatter(): (instant: Instant) => string {
  const { getUtcOffsetMinutes } = useServices().clock;
  return (instant) => {
    const time = toTimeOfDay(toLocalMinute(instant, getUtcOffsetMinutes));
    return `${formatDate(toLocalDate(instant, getUtcOffsetMinutes))} at ${formatTime(time)}`;
  };
}
