import { createFakeClock } from '../../../dev/clock.fake';
import { buildRecords, type CredentialSample } from '../../../dev/sample/buildRecords';
import { addDays } from '../date/calendarDate';
import type { Records } from '../record/types';
import { planNotifications } from './planNotifications';

function buildSample(credentials: CredentialSample[], isPro = false) {
  return buildRecords({ isPro, holders: [{ name: 'Dana Ruiz', credentials }] });
}

function getPlan(records: Records, clock = createFakeClock()) {
  return planNotifications(records, clock.getNow(), clock.getUtcOffsetMinutes);
}

/** On the free tier, gives one fire time per day from 2027-01-11. */
function buildDailyExpiries(credentialCount: number) {
  return buildSample(
    Array.from({ length: credentialCount }, (_, index) => ({
      title: `Card ${index}`,
      expiryDate: addDays('2027-02-10', index),
    })),
  );
}

describe('text', () => {
  test('names the credential, its holder and the absolute date', () => {
    expect(getPlan(buildSample([{ title: 'CPR', expiryDate: '2027-06-01' }]))).toMatchObject([
      { title: 'CPR', body: 'Expires Jun 1, 2027 · Dana Ruiz', credentialId: expect.any(String) },
    ]);
  });

  test('masks a number that was typed into the title', () => {
    const credential = {
      title: 'Card abc-12345',
      identifier: 'ABC12345',
      expiryDate: '2027-06-01',
    };
    expect(getPlan(buildSample([credential]))[0]?.title).toBe('Card ••••2345');
  });

  test('groups the reminders of one fire time and names the earliest expiry', () => {
    const credentials = [
      { title: 'Permit', expiryDate: '2027-02-15' },
      { title: 'CPR', expiryDate: '2027-01-30' },
    ];
    expect(getPlan(buildSample(credentials))).toMatchObject([
      {
        title: '2 credentials expire soon',
        body: 'The first expires Jan 30, 2027: CPR · Dana Ruiz',
        credentialId: null,
      },
    ]);
  });
});

test.each([
  ['has no expiry', { expiryDate: null }],
  ['is a placeholder', { isPlaceholder: true }],
  ['is archived', { archived: true }],
  ['has expired', { expiryDate: '2027-01-01' }],
])('plans nothing for a credential that %s', (_, fields) => {
  const credential = { title: 'CPR', expiryDate: '2027-06-01', ...fields };
  expect(getPlan(buildSample([credential], true))).toEqual([]);
});

test('plans nothing for an archived holder', () => {
  const credentials = [{ title: 'CPR', expiryDate: '2027-06-01' }];
  const holders = [{ name: 'Dana Ruiz', archived: true, credentials }];
  expect(getPlan(buildRecords({ holders }))).toEqual([]);
});

describe('the limit of 50 notifications', () => {
  test('keeps 50 fire times exact', () => {
    const plan = getPlan(buildDailyExpiries(50));
    expect(plan.filter(({ credentialId }) => credentialId !== null)).toHaveLength(50);
  });

  test('past 50 fire times, follows 30 exact ones with digests of 20 days', () => {
    expect(getPlan(buildDailyExpiries(51)).slice(29)).toMatchObject([
      { title: 'Card 29' },
      {
        fireAt: Date.parse('2027-02-10T09:00-06:00'),
        title: '20 credentials expire soon',
        body: expect.stringContaining('Mar 12, 2027'),
      },
      { title: 'Card 50' },
    ]);
  });

  test('asks to open the app at the first fire time that no digest covers', () => {
    expect(getPlan(buildDailyExpiries(500)).slice(49)).toMatchObject([
      {
        fireAt: Date.parse(`${addDays('2027-01-11', 30 + 380)}T09:00-06:00`),
        title: 'Open Lanyard to keep your reminders',
      },
    ]);
  });

  test('looks up UTC offsets only for the results', () => {
    const getOffset = jest.fn(() => 0);
    planNotifications(buildDailyExpiries(2000), Date.parse('2027-01-10T14:00Z'), getOffset);
    expect(getOffset.mock.calls.length).toBeLessThan(200);
  });
});

describe('time zones', () => {
  test.each([
    ['Pacific/Honolulu', '2027-03-25', ['2027-03-11T09:00-10:00', '2027-03-18T09:00-10:00']],
    ['America/Los_Angeles', '2027-03-25', ['2027-03-11T09:00-08:00', '2027-03-18T09:00-07:00']],
    ['America/Los_Angeles', '2027-11-14', ['2027-10-31T09:00-07:00', '2027-11-07T09:00-08:00']],
    ['Pacific/Auckland', '2027-04-11', ['2027-03-28T09:00+13:00', '2027-04-04T09:00+12:00']],
    ['Pacific/Auckland', '2027-10-03', ['2027-09-19T09:00+12:00', '2027-09-26T09:00+13:00']],
    ['Pacific/Auckland', '2028-03-07', ['2028-02-22T09:00+13:00', '2028-02-29T09:00+13:00']],
  ])('in %s an expiry on %s is announced at 09:00 local time', (timeZone, expiryDate, expected) => {
    const plan = getPlan(
      buildSample([{ title: 'CPR', expiryDate }], true),
      createFakeClock({ timeZone }),
    );
    expect(plan.slice(-3, -1).map(({ fireAt }) => fireAt)).toEqual(expected.map(Date.parse));
  });

  test.each([
    ['skips', '02:30', '2027-04-13', '2027-03-14T03:30-07:00'],
    ['repeats', '01:30', '2027-12-07', '2027-11-07T01:30-07:00'],
  ])('a time that daylight saving %s fires once', (_, reminderTime, expiryDate, expected) => {
    const records = buildSample([{ title: 'CPR', expiryDate }]);
    const plan = getPlan(
      { ...records, settings: { ...records.settings, reminderTime } },
      createFakeClock({ timeZone: 'America/Los_Angeles' }),
    );
    expect(plan.map(({ fireAt }) => fireAt)).toEqual([Date.parse(expected)]);
  });
});
