import { rejectAfterTimeout } from '../../api/rejectAfterTimeout';
import { addPlannerUnlock, setStepCompletion } from '../../domain/planner/plannerChanges';
import type { PlannerStepKind } from '../../domain/record/types';
import { commitChange } from '../commitChange';
import { readTime } from '../timeSlice';
import type { AppThunk } from '../types';

const AD_LOAD_TIMEOUT_MILLISECONDS = 10_000;

/** Rejects when no ad loads within the timeout. */
export function loadAd(): AppThunk {
  return (_, __, { services: { adGate } }) =>
    rejectAfterTimeout(adGate.load(), AD_LOAD_TIMEOUT_MILLISECONDS);
}

export function saveAdUnlock(credentialId: string): AppThunk {
  return commitChange({ apply: (draft) => addPlannerUnlock(draft, credentialId, 'ad') });
}

export function setStepDone(
  credentialId: string,
  kind: PlannerStepKind,
  isDone: boolean,
): AppThunk {
  return (dispatch, _, { services: { clock } }) => {
    const completionDate = isDone ? readTime(clock).currentDate : null;
    return dispatch(
      commitChange({
        apply: (draft) => setStepCompletion(draft, credentialId, kind, completionDate),
      }),
    );
  };
}
