import { MILLISECONDS_PER_DAY } from '../date/calendarDate';
import { isCacheFresh } from './entitlementChanges';

const CHECKED_AT = Date.parse('2027-01-10T14:00:00Z');
const ENTITLEMENT = { isPro: true, lastEntitlementCheck: CHECKED_AT, downgradedAt: null };

describe('isCacheFresh', () => {
  it.each([
    ['exactly seven days old', 7 * MILLISECONDS_PER_DAY, true],
    ['over seven days old', 7 * MILLISECONDS_PER_DAY + 1, false],
    ['24 hours in the future', -MILLISECONDS_PER_DAY, true],
    ['over 24 hours in the future', -MILLISECONDS_PER_DAY - 1, false],
  ])('judges a check that is %s', (_, cacheAge, expected) => {
    expect(isCacheFresh(ENTITLEMENT, CHECKED_AT + cacheAge)).toBe(expected);
  });

  it('is false without a check', () => {
    expect(isCacheFresh({ ...ENTITLEMENT, lastEntitlementCheck: null }, CHECKED_AT)).toBe(false);
  });
});
