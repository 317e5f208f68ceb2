import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeReminder, formatOffset } from '../../domain/reminder/describeReminder';
import type { ReminderOverview } from '../../domain/reminder/reminderOverview';
import type { Reminder } from '../../domain/reminder/types';
import { chooseFreeReminder, toggleReminder } from '../../store/reminder/reminderActions';
import { selectCurrentDate } from '../../store/selectors';
import { Badge } from '../common/Badge';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { RadioRow } from '../common/RadioRow';
import { SwitchRow } from '../common/SwitchRow';
import { spacing } from '../common/theme';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';
import { useOpenPaywall } from '../hook/usePaywall';
import { ReminderNote } from './ReminderNote';

interface Props {
  credentialId: string;
  overview: ReminderOverview;
}

/** Five switches on Pro, and a choice of one on the free tier. */
export function ReminderOffsetList({ credentialId, overview }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const runAction = useToastAction();
  const openPaywall = useOpenPaywall();
  const currentDate = useAppSelector(selectCurrentDate);

  function renderRow(reminder: Reminder): ReactElement {
    const { offsetDays, status } = reminder;
    const text = {
      title: `${formatOffset(offsetDays)} before`,
      subtitle: describeReminder(reminder, overview, currentDate),
    };
    if (overview.isPro) {
      return (
        <SwitchRow
          key={offsetDays}
          {...text}
          value={status !== 'cancelled'}
          onValueChange={(isEnabled) =>
            void runAction(() => dispatch(toggleReminder(credentialId, offsetDays, isEnabled)))
          }
        />
      );
    }
    const isSelected = offsetDays === overview.chosenFreeOffset;
    return (
      <RadioRow
        key={offsetDays}
        {...text}
        isSelected={isSelected}
        onPress={() => {
          if (isSelected) return;
          void runAction(() => dispatch(chooseFreeReminder(credentialId, offsetDays)));
        }}
      />
    );
  }

  return (
    <View style={styles.container}>
      <ListGroup>
        {overview.reminders.map(renderRow)}
        {!overview.isPro && (
          <ListRow
            title="Get all five reminders"
            subtitle="The free plan sends one"
            trailing={<Badge label="Pro" tone="card" />}
            hasChevron
            onPress={() => openPaywall('multipleReminders')}
          />
        )}
      </ListGroup>
      <ReminderNote overview={overview} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
