import { addDays } from '../date/calendarDate';
import type { CalendarDate } from '../date/types';
import { PLANNER_STEP_KINDS, type Period, type PlannerStepKind } from '../record/types';

export const STEP_OFFSET_DAYS: Record<PlannerStepKind, number> = {
  check: 90,
  gather: 60,
  followUp: 14,
};

export interface PlannerStep {
  kind: PlannerStepKind;
  /** The completion date of a finished step; otherwise the suggested date, never in the past. */
  date: CalendarDate;
  isDone: boolean;
}

export function listPlannerSteps(
  expiryDate: CalendarDate,
  completedSteps: Period['completedPlannerSteps'],
  currentDate: CalendarDate,
): PlannerStep[] {
  return PLANNER_STEP_KINDS.map((kind) => {
    const completionDate = completedSteps?.[kind];
    if (completionDate) return { kind, date: completionDate, isDone: true };
    const suggestedDate = addDays(expiryDate, -STEP_OFFSET_DAYS[kind]);
    return { kind, date: suggestedDate < currentDate ? currentDate : suggestedDate, isDone: false };
  });
}
