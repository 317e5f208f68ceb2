import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Clock } from '../api/Clock';
import { MIN_DATE } from '../domain/date/calendarDate';
import { toLocalDate } from '../domain/date/localTime';
import type { CalendarDate, ClockReading } from '../domain/date/types';

/** The clock as the screens see it. It is read again on foreground, each minute and at each save. */
export interface TimeState extends ClockReading {
  currentDate: CalendarDate;
}

export function readTime(clock: Clock): TimeState {
  const now = clock.getNow();
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(now);
  return { now, currentDate: toLocalDate(now, () => utcOffsetMinutes), utcOffsetMinutes };
}

const timeSlice = createSlice({
  name: 'time',
  initialState: { now: 0, currentDate: MIN_DATE, utcOffsetMinutes: 0 },
  reducers: { clockRead: (_, action: PayloadAction<TimeState>) => action.payload },
});

export const { clockRead } = timeSlice.actions;
export const timeReducer = timeSlice.reducer;
