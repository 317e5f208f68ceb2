import type { LocalMinute } from '../date/types';

/** The wall-clock times of the first and last reminder that one notification covers. */
interface MinuteRange {
  firstMinute: LocalMinute;
  lastMinute: LocalMinute;
}

/** The id is the same in every time zone. */
export function formatNotificationId({ firstMinute, lastMinute }: MinuteRange): string {
  return `reminder-${firstMinute}-${lastMinute}`;
}

export function parseNotificationId(id: string): MinuteRange | null {
  const match = /^reminder-(\d+)-(\d+)$/.exec(id);
  return match && { firstMinute: Number(match[1]), lastMinute: Number(match[2]) };
}
