import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  TIMELINE_DAY_COUNT,
  type DateRange,
  type TimelineWeek,
} from '../../domain/dashboard/timeline';
import { formatDate } from '../../domain/date/formatDate';
import { formatCount } from '../../domain/text/formatCount';
import { selectTimeline } from '../../store/dashboard/dashboardSelectors';
import { selectCurrentDate, selectSettings } from '../../store/selectors';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { PRESSED_OPACITY, spacing, useTheme } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';
import { TimelineChart, toTimelinePercent } from './TimelineChart';

const HALF_WEEK_DAYS = 3.5;

interface Props {
  selectedRange: DateRange | null;
  onSelectRange(range: DateRange | null): void;
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `${formatDate(startDate, 'monthDay')} – ${formatDate(endDate, 'monthDay')}`;
}

function formatExpiryCount(count: number): string {
  return formatCount(count, 'expiry', 'expiries');
}

/** A week is narrower than a thumb, so its touch target extends halfway to its neighbours. */
function getTargetBoundary(earlier?: TimelineWeek, later?: TimelineWeek): number {
  if (!earlier) return 0;
  if (!later) return TIMELINE_DAY_COUNT;
  return (earlier.startOffset + later.startOffset - 1) / 2 + HALF_WEEK_DAYS;
}

export function TimelineCard({ selectedRange, onSelectRange }: Props): ReactElement {
  const { colors } = useTheme();
  const { stacks, weeks, expiryCount } = useAppSelector(selectTimeline);
  const currentDate = useAppSelector(selectCurrentDate);
  const { expiringWindowDays } = useAppSelector(selectSettings);
  const selectedWeek = weeks.find((week) => week.startDate === selectedRange?.startDate);

  function renderWeekTarget(week: TimelineWeek, index: number): ReactElement {
    const startOffset = getTargetBoundary(weeks[index - 1], week);
    const endOffset = getTargetBoundary(week, weeks[index + 1]);
    const isSelected = week === selectedWeek;
    return (
      <Pressable
        key={week.startDate}
        role="button"
        aria-label={`${formatDateRange(week)}, ${formatExpiryCount(week.expiryCount)}`}
        aria-selected={isSelected}
        onPress={() => onSelectRange(isSelected ? null : week)}
        style={({ pressed }) => [
          styles.target,
          {
            left: toTimelinePercent(startOffset),
            width: toTimelinePercent(endOffset - startOffset),
          },
          pressed && { backgroundColor: colors.surface, opacity: 1 - PRESSED_OPACITY },
        ]}
      />
    );
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" weight="semiBold">
          Next {TIMELINE_DAY_COUNT} days
        </Text>
        <Text variant="caption" tone="secondary">
          {expiryCount === 0 ? 'No expiries' : formatExpiryCount(expiryCount)}
        </Text>
      </View>
      <View style={styles.chart}>
        <TimelineChart
          stacks={stacks}
          currentDate={currentDate}
          expiringWindowDays={expiringWindowDays}
        />
        {selectedWeek && (
          <View
            style={[
              styles.selection,
              { left: toTimelinePercent(selectedWeek.startOffset + 3), borderColor: colors.accent },
            ]}
          />
        )}
        {weeks.map(renderWeekTarget)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chart: { marginHorizontal: 6, marginBottom: -spacing.xs },
  target: { position: 'absolute', top: 0, bottom: 0 },
  selection: {
    position: 'absolute',
    top: 18,
    bottom: 21,
    width: '11%',
    marginLeft: '-5.5%',
    borderWidth: 1.5,
    borderRadius: 6,
  },
});
