import fc from 'fast-check';
import ICAL from 'ical.js';
import { buildRecords, type CredentialSample } from '../../../dev/sample/buildRecords';
import {
  getExportContent,
  ignoreProgress,
  SYNTAX_LIKE_TEXTS,
} from '../../../test/support/exportSamples';
import { buildCalendarFile } from './calendarFile';

const NOW = Date.parse('2027-01-10T14:00:00Z');
const LICENSE = { title: 'Trade license', issuer: 'State Board', expiryDate: '2027-12-31' };

function buildText(credentials: CredentialSample[], now = NOW) {
  const records = buildRecords({ holders: [{ name: 'Dana', credentials }] });
  return buildCalendarFile(getExportContent(records, { type: 'calendar' }), now, ignoreProgress);
}

async function readEvents(credentials: CredentialSample[], now = NOW) {
  const calendar = new ICAL.Component(ICAL.parse(await buildText(credentials, now)));
  return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}

test('writes an all-day event on the expiry date', async () => {
  const [event] = await readEvents([LICENSE]);
  expect([event?.summary, event?.description, `${event?.startDate}`, `${event?.endDate}`]).toEqual([
    'Trade license expires (Dana)',
    'License from State Board',
    '2027-12-31',
    '2028-01-01',
  ]);
});

test('omits placeholders, archived credentials and those without an expiry', async () => {
  const others = [
    { title: 'A', isPlaceholder: true },
    { title: 'B' },
    { ...LICENSE, archived: true },
  ];
  expect(await readEvents([LICENSE, ...others])).toHaveLength(1);
});

test('a later export of a changed date has the same UID and a higher sequence number', async () => {
  const [first] = await readEvents([LICENSE]);
  const [second] = await readEvents([{ ...LICENSE, expiryDate: '2029-12-31' }], NOW + 60_000);
  expect(second!.uid).toBe(first!.uid);
  expect(second!.sequence).toBeGreaterThan(first!.sequence);
});

test('equal credentials have different UIDs', async () => {
  const events = await readEvents([LICENSE, LICENSE]);
  expect(new Set(events.map((event) => event.uid)).size).toBe(2);
});

test('rejects a calendar without events', async () => {
  await expect(buildText([{ title: 'Diploma' }])).rejects.toThrow('no expiry dates');
});

test.each([...SYNTAX_LIKE_TEXTS, 'Lone\rreturn', '電🦺'.repeat(40)])(
  'reads back %j as text',
  async (title) => {
    const events = await readEvents([{ ...LICENSE, title }]);
    expect(events.map((event) => event.summary)).toEqual([
      `${title.replace(/\r\n?/, '\n')} expires (Dana)`,
    ]);
  },
);

test('every line is at most 75 bytes of whole characters', async () => {
  const titles = fc.string({ unit: 'binary', maxLength: 120, size: 'max' });
  const property = fc.asyncProperty(titles, async (title) => {
    for (const line of (await buildText([{ ...LICENSE, title }])).split('\r\n')) {
      expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
      expect(Buffer.from(line).toString()).toBe(line);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});
