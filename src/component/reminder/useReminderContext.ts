import { createReminderContext, type ReminderContext } from '../../domain/reminder/reminderRules';
import { selectNow, selectRecords, selectSettings } from '../../store/selectors';
import { useAppSelector } from '../hook/storeHooks';
import { useServices } from '../hook/useServices';

export function useReminderContext(): ReminderContext {
  const { clock } = useServices();
  const settings = useAppSelector(selectSettings);
  const entitlement = useAppSelector((state) => selectRecords(state).entitlement);
  const now = useAppSelector(selectNow);
  return createReminderContext({ settings, entitlement }, now, clock.getUtcOffsetMinutes);
}
