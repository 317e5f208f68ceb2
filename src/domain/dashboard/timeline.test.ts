import { buildRecords } from '../../../dev/sample/buildRecords';
import { buildRankedRows } from '../credential/credentialRow';
import { addDays } from '../date/calendarDate';
import { buildTimeline } from './timeline';

const CURRENT_DATE = '2027-01-10';

function buildTimelineFor(dayOffsets) {
  const credentials = dayOffsets.map((dayOffset) => ({
    title: 'Card',
    expiryDate: addDays(CURRENT_DATE, dayOffset),
  }));
  const records = buildRecords({ holders: [{ name: 'Dana', credentials }] });
  return buildTimeline(buildRankedRows(records, CURRENT_DATE), CURRENT_DATE);
}

test('the timeline covers today to day 90, both included', () => {
  const { stacks } = buildTimelineFor([-1, 0, 90, 91]);
  expect(stacks.map((stack) => stack.dayOffset)).toEqual([0, 90]);
});

test('expiries on one day share a stack', () => {
  expect(buildTimelineFor([5, 5]).stacks).toEqual([
    { dayOffset: 5, states: ['expiring', 'expiring'] },
  ]);
});

test('an expiry on every day gives one stack per week', () => {
  const { stacks } = buildTimelineFor([...Array(91).keys()]);
  expect(stacks.map((stack) => stack.states.length)).toEqual(Array(13).fill(7));
});
