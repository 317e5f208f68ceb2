import { useContext, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import {
  listMonthStarts,
  MAX_DOTS_PER_STACK,
  TIMELINE_DAY_COUNT,
  type TimelineStack,
} from '../../domain/dashboard/timeline';
import { formatDate } from '../../domain/date/formatDate';
import type { CalendarDate } from '../../domain/date/types';
import { NarrowColumnContext } from '../common/narrowColumn';
import { Text } from '../common/Text';
import { useTheme } from '../common/theme';

const DOT_SIZE = 13;
const LABEL_WIDTH = 48;
/** A month that starts sooner would overlap the "Today" label. */
const MIN_MONTH_LABEL_OFFSET = 14;
const MIN_NARROW_MONTH_LABEL_OFFSET = 26;

interface Props {
  stacks: readonly TimelineStack[];
  currentDate: CalendarDate;
  expiringWindowDays: number;
}

export function toTimelinePercent(dayOffset: number): DimensionValue {
  return `${(Math.min(dayOffset, TIMELINE_DAY_COUNT) / TIMELINE_DAY_COUNT) * 100}%`;
}

function DotStack({ dayOffset, states }: TimelineStack): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.centered, styles.stack, { left: toTimelinePercent(dayOffset) }]}>
      {states.slice(0, MAX_DOTS_PER_STACK).map((state, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: colors.tone[state].chart, borderColor: colors.surface },
          ]}
        />
      ))}
      {states.length > MAX_DOTS_PER_STACK && (
        <Text weight="semiBold" allowFontScaling={false} style={styles.smallText}>
          {states.length}
        </Text>
      )}
    </View>
  );
}

/** The drawing only. `TimelineCard` supplies the touch targets and the text equivalent. */
export function TimelineChart({ stacks, currentDate, expiringWindowDays }: Props): ReactElement {
  const { colors } = useTheme();
  const minMonthLabelOffset = useContext(NarrowColumnContext)
    ? MIN_NARROW_MONTH_LABEL_OFFSET
    : MIN_MONTH_LABEL_OFFSET;
  const hasCounts = stacks.some(({ states }) => states.length > MAX_DOTS_PER_STACK);
  const windowStyle = {
    width: toTimelinePercent(expiringWindowDays),
    backgroundColor: colors.tone.expiring.background,
  };
  return (
    <View aria-hidden style={styles.chart}>
      <View style={[styles.plot, hasCounts && styles.tallPlot, { borderColor: colors.border }]}>
        <View style={[styles.window, windowStyle]} />
        <Text
          tone="expiring"
          weight="semiBold"
          allowFontScaling={false}
          style={[styles.smallText, styles.windowLabel]}
        >
          Within {expiringWindowDays} days
        </Text>
        <View style={[styles.todayLine, { backgroundColor: colors.text }]} />
        {stacks.map((stack) => (
          <DotStack key={stack.dayOffset} {...stack} />
        ))}
      </View>
      <View style={styles.axis}>
        <Text variant="label" allowFontScaling={false} style={styles.todayLabel}>
          Today
        </Text>
        {listMonthStarts(currentDate).map(({ date, dayOffset }) => (
          <View key={date} style={[styles.centered, { left: toTimelinePercent(dayOffset) }]}>
            <View style={[styles.tick, { backgroundColor: colors.inputBorder }]} />
            {dayOffset >= minMonthLabelOffset && (
              <Text variant="caption" tone="secondary" allowFontScaling={false}>
                {formatDate(date, 'month')}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { pointerEvents: 'none' },
  plot: { height: 60, borderBottomWidth: 2 },
  tallPlot: { height: 76 },
  window: { height: '100%', borderTopRightRadius: 4 },
  windowLabel: { position: 'absolute', left: 8, top: 3 },
  smallText: { fontSize: 11, lineHeight: 14 },
  todayLine: { position: 'absolute', top: 0, bottom: -7, left: -1, width: 2 },
  centered: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
  },
  stack: { bottom: 2, flexDirection: 'column-reverse' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: 1 },
  axis: { height: 23 },
  tick: { width: 1, height: 5 },
  todayLabel: { position: 'absolute', left: -6, top: 5 },
});
