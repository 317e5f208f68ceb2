import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { formatTime } from '../../domain/date/formatDate';
import { changeDefaultReminderTime } from '../../store/reminder/reminderActions';
import { selectSettings } from '../../store/selectors';
import { ListRow } from '../common/ListRow';
import { useOverlay } from '../common/overlay/useOverlay';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';

const LABEL = 'Reminder time';

export function DefaultReminderTimeRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { pickTime } = useOverlay();
  const runAction = useToastAction();
  const { reminderTime } = useAppSelector(selectSettings);

  async function changeTime(): Promise<void> {
    const time = await pickTime({ label: LABEL, value: reminderTime });
    if (time !== undefined) await dispatch(changeDefaultReminderTime(time));
  }

  return (
    <ListRow
      icon={Bell}
      title={LABEL}
      subtitle="Your default"
      value={formatTime(reminderTime)}
      onPress={() => void runAction(changeTime)}
    />
  );
}
