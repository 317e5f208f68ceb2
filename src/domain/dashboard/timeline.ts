import type { CredentialRow } from '../credential/credentialRow';
import type { CredentialState } from '../credential/credentialState';
import { addDays, addMonths, countDaysBetween } from '../date/calendarDate';
import type { CalendarDate } from '../date/types';

/** The timeline covers day offsets 0 to this value, both included: exactly 13 weeks. */
export const TIMELINE_DAY_COUNT = 90;
export const MAX_DOTS_PER_STACK = 3;
const DAYS_PER_WEEK = 7;
const MAX_DAILY_STACK_COUNT = 26;

export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface TimelineStack {
  dayOffset: number;
  /** One per expiry, riskiest first. */
  states: CredentialState[];
}

export interface TimelineWeek extends DateRange {
  startOffset: number;
  expiryCount: number;
}

export interface Timeline {
  expiryCount: number;
  /** One per day with an expiry, or one per week when daily stacks would be unreadable. */
  stacks: TimelineStack[];
  /** The weeks that have an expiry. */
  weeks: TimelineWeek[];
}

function groupIntoStacks(
  expiries: readonly { dayOffset: number; state: CredentialState }[],
  daysPerStack: number,
): TimelineStack[] {
  const stacks = new Map<number, TimelineStack>();
  for (const expiry of expiries) {
    const dayOffset = expiry.dayOffset - (expiry.dayOffset % daysPerStack);
    const stack = stacks.get(dayOffset);
    if (stack) stack.states.push(expiry.state);
    else stacks.set(dayOffset, { dayOffset, states: [expiry.state] });
  }
  return [...stacks.values()].sort((left, right) => left.dayOffset - right.dayOffset);
}

function isTooDense(dailyStacks: readonly TimelineStack[]): boolean {
  const countedStacks = dailyStacks.filter((stack) => stack.states.length > MAX_DOTS_PER_STACK);
  const hasOverlappingCounts = countedStacks.some((stack, index) => {
    const nextOffset = countedStacks[index + 1]?.dayOffset ?? Infinity;
    return nextOffset - stack.dayOffset < DAYS_PER_WEEK;
  });
  return hasOverlappingCounts || dailyStacks.length > MAX_DAILY_STACK_COUNT;
}

/** `rows` must be ranked by risk. */
export function buildTimeline(rows: readonly CredentialRow[], currentDate: CalendarDate): Timeline {
  const lastDate = addDays(currentDate, TIMELINE_DAY_COUNT);
  const expiries = [];
  for (const { currentPeriod, state } of rows) {
    const expiryDate = currentPeriod?.expiryDate;
    const isPastTimeline = !expiryDate || expiryDate > lastDate;
    // Ready rows rank last and by expiry, so the remaining ones are past the timeline too.
    if (isPastTimeline && state === 'ready') break;
    if (isPastTimeline || expiryDate < currentDate) continue;
    expiries.push({ dayOffset: countDaysBetween(currentDate, expiryDate), state });
  }

  const dailyStacks = groupIntoStacks(expiries, 1);
  const weeklyStacks = groupIntoStacks(expiries, DAYS_PER_WEEK);
  const midweekOffset = Math.floor(DAYS_PER_WEEK / 2);
  return {
    expiryCount: expiries.length,
    stacks: isTooDense(dailyStacks)
      ? weeklyStacks.map((stack) => ({ ...stack, dayOffset: stack.dayOffset + midweekOffset }))
      : dailyStacks,
    weeks: weeklyStacks.map(({ dayOffset, states }) => ({
      startOffset: dayOffset,
      startDate: addDays(currentDate, dayOffset),
      endDate: addDays(currentDate, dayOffset + DAYS_PER_WEEK - 1),
      expiryCount: states.length,
    })),
  };
}

/** Returns the first day of each month that begins on the timeline after `currentDate`. */
export function listMonthStarts(
  currentDate: CalendarDate,
): { date: CalendarDate; dayOffset: number }[] {
  return [1, 2, 3, 4]
    .map((monthCount) => addMonths(`${currentDate.slice(0, 7)}-01`, monthCount))
    .map((date) => ({ date, dayOffset: countDaysBetween(currentDate, date) }))
    .filter(({ dayOffset }) => dayOffset <= TIMELINE_DAY_COUNT);
}
