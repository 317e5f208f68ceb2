import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDate } from '../../domain/date/formatDate';
import { describeReminder, formatOffset } from '../../domain/reminder/describeReminder';
import type { ReminderOverview } from '../../domain/reminder/reminderOverview';
import type { Reminder, ReminderStatus } from '../../domain/reminder/types';
import { selectCurrentDate } from '../../store/selectors';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { radius, spacing, useTheme, type Colors } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';

const MARKER_SIZE = 28;
/** The width of a step's labels at the default font size. */
const MIN_STEP_WIDTH = 54;
/** The screen's gutters and the card's padding. */
const HORIZONTAL_INSET = 42;

const STATUS_ICONS: Record<ReminderStatus, LucideIcon> = {
  scheduled: Bell,
  fired: Check,
  skipped: Minus,
  cancelled: BellOff,
};

function getMarkerColors(
  colors: Colors,
  status: ReminderStatus,
  isNext: boolean,
): { color: string; backgroundColor: string } {
  if (isNext) return { color: colors.onAccent, backgroundColor: colors.accent };
  return status === 'scheduled'
    ? { color: colors.accent, backgroundColor: colors.accentBackground }
    : { color: colors.textSecondary, backgroundColor: colors.surfaceMuted };
}

/** The five reminders as steps on a line. They stack when the labels do not fit side by side. */
export function ReminderSteps({ overview }: { overview: ReminderOverview }): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const currentDate = useAppSelector(selectCurrentDate);
  const { reminders, nextReminder, isPro } = overview;
  const isStacked = reminders.length * MIN_STEP_WIDTH * fontScale > width - HORIZONTAL_INSET;
  const hasOtherYear = reminders.some(
    ({ date }) => date > currentDate && date.slice(0, 4) !== currentDate.slice(0, 4),
  );

  function renderStep(reminder: Reminder): ReactElement {
    const { offsetDays, date, status } = reminder;
    const Icon = STATUS_ICONS[status];
    const { color, backgroundColor } = getMarkerColors(colors, status, reminder === nextReminder);
    const isOff = status === 'cancelled';
    const description = isOff && !isPro ? 'Off' : describeReminder(reminder, overview, currentDate);
    return (
      <View
        key={offsetDays}
        accessible
        role="group"
        aria-label={`${formatOffset(offsetDays)} before, ${description}`}
        style={isStacked ? styles.stackedStep : styles.step}
      >
        <View style={[styles.marker, { backgroundColor }]}>
          <Icon size={15} color={color} />
        </View>
        <View style={isStacked ? styles.stackedText : styles.text}>
          <Text variant="label" tone={isOff ? 'secondary' : undefined}>
            {formatOffset(offsetDays)}
          </Text>
          <Text variant="caption" tone="secondary">
            {isStacked ? description : formatDate(date, 'monthDay')}
          </Text>
          {hasOtherYear && !isStacked && (
            <Text variant="caption" tone="secondary">
              {date.slice(0, 4)}
            </Text>
          )}
        </View>
      </View>
    );
  }

  if (isStacked) return <Card>{reminders.map(renderStep)}</Card>;
  return (
    <Card style={styles.card}>
      <View style={styles.steps}>
        <View style={[styles.line, { backgroundColor: colors.border }]} />
        {reminders.map(renderStep)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs },
  steps: { flexDirection: 'row' },
  line: { position: 'absolute', top: MARKER_SIZE / 2 - 1, left: '10%', right: '10%', height: 2 },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  stackedStep: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: { alignItems: 'center' },
  stackedText: { flex: 1 },
});
