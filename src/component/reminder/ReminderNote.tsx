import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getScheduleNote } from '../../domain/reminder/describeReminder';
import type { ReminderOverview } from '../../domain/reminder/reminderOverview';
import { selectCurrentDate } from '../../store/selectors';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';

export function ReminderNote({ overview }: { overview: ReminderOverview }): ReactElement | null {
  const note = getScheduleNote(overview, useAppSelector(selectCurrentDate));
  if (note === null) return null;
  return (
    <Text variant="caption" tone="secondary" style={styles.note}>
      {note}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
