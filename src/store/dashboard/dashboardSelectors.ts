import { countStates } from '../../domain/credential/credentialState';
import { buildTimeline } from '../../domain/dashboard/timeline';
import { createAppSelector, selectActiveRows, selectCurrentDate } from '../selectors';

export const selectStateCounts = createAppSelector([selectActiveRows], countStates);

export const selectTimeline = createAppSelector(
  [selectActiveRows, selectCurrentDate],
  buildTimeline,
);
