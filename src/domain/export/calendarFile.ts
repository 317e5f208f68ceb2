import { CATEGORY_LABELS } from '../credential/labels';
import { addDays } from '../date/calendarDate';
import { MILLISECONDS_PER_MINUTE } from '../date/localTime';
import type { Instant } from '../date/types';
import { UserFacingError } from '../error/UserFacingError';
import { cacheByText } from '../text/cacheByText';
import { escapeCalendarText, formatCalendarLines } from './calendarText';
import type { ExportContent, ExportedCredential } from './exportContent';
import { mapChunks, type ReportProgress } from '../task/mapChunks';

const EVENTS_PER_CHUNK = 500;

/** Converts ISO 8601 to its basic format: `20270110` or `20270110T140000Z`. */
function toBasicFormat(isoText: string): string {
  return isoText.replace(/[-:]|\.\d+/g, '');
}

/** Returns an all-day event for each current expiry date. Throws when there is none. */
export async function buildCalendarFile(
  content: ExportContent,
  now: Instant,
  reportProgress: ReportProgress,
): Promise<string> {
  const timestamp = toBasicFormat(new Date(now).toISOString());
  // A calendar replaces an imported event only when the same UID has a higher sequence number.
  const sequenceNumber = Math.floor(now / MILLISECONDS_PER_MINUTE);
  const formatStart = cacheByText(toBasicFormat);
  const formatEnd = cacheByText((date) => toBasicFormat(addDays(date, 1)));
  const escapeText = cacheByText(escapeCalendarText);

  function formatEvent({ holder, row }: ExportedCredential): string {
    const expiryDate = row.currentPeriod?.expiryDate;
    if (!expiryDate) return '';
    const { id, title, category, issuer } = row.credential;
    const formatText = (text: string): string => escapeText(content.redact(text, holder.id));
    return formatCalendarLines([
      'BEGIN:VEVENT',
      `UID:${escapeCalendarText(id)}@lanyard`,
      `DTSTAMP:${timestamp}`,
      `SEQUENCE:${sequenceNumber}`,
      `DTSTART;VALUE=DATE:${formatStart(expiryDate)}`,
      `DTEND;VALUE=DATE:${formatEnd(expiryDate)}`,
      `SUMMARY:${formatText(title)} expires (${escapeText(holder.name)})`,
      `DESCRIPTION:${CATEGORY_LABELS[category]}${issuer ? ` from ${formatText(issuer)}` : ''}`,
      'TRANSP:TRANSPARENT',
      'END:VEVENT',
    ]);
  }

  const chunks = await mapChunks(content.credentials, EVENTS_PER_CHUNK, reportProgress, (chunk) =>
    chunk.map(formatEvent).join(''),
  );
  const events = chunks.join('');
  if (events === '') {
    throw new UserFacingError('These holders have no expiry dates to put in a calendar.');
  }
  const header = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Lanyard//Expiry dates//EN'];
  return formatCalendarLines(header) + events + formatCalendarLines(['END:VCALENDAR']);
}
