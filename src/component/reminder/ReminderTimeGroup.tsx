import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { formatTime } from '../../domain/date/formatDate';
import type { Credential } from '../../domain/record/types';
import { changeReminderTime } from '../../store/reminder/reminderActions';
import { selectSettings } from '../../store/selectors';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { useOverlay } from '../common/overlay/useOverlay';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';

const LABEL = 'Time of day';

export function ReminderTimeGroup({ credential }: { credential: Credential }): ReactElement {
  const dispatch = useAppDispatch();
  const { pickTime } = useOverlay();
  const runAction = useToastAction();
  const { reminderTime: defaultTime } = useAppSelector(selectSettings);
  const { time: customTime } = credential.reminderSchedule;
  const currentTime = customTime ?? defaultTime;

  async function changeTime(): Promise<void> {
    const time = await pickTime({ label: LABEL, value: currentTime });
    if (time === undefined || time === currentTime) return;
    await dispatch(changeReminderTime(credential.id, time));
  }

  return (
    <ListGroup>
      <ListRow
        icon={Clock}
        title={LABEL}
        subtitle={customTime === null ? 'Your default' : 'For this credential'}
        value={formatTime(currentTime)}
        onPress={() => void runAction(changeTime)}
      />
      {customTime !== null && (
        <ListRow
          icon={Undo2}
          title={`Use the default, ${formatTime(defaultTime)}`}
          hasChevron={false}
          onPress={() => void runAction(() => dispatch(changeReminderTime(credential.id, null)))}
        />
      )}
    </ListGroup>
  );
}
