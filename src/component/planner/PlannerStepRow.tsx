import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatNearDate } from '../../domain/date/formatDate';
import type { CalendarDate } from '../../domain/date/types';
import type { PlannerStep } from '../../domain/planner/plannerSteps';
import { joinDetails } from '../../domain/text/joinDetails';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, useTheme } from '../common/theme';
import { STEP_COPY } from './stepCopy';
import { TimelineRow, timelineStyles } from './TimelineRow';

interface Props {
  step: PlannerStep;
  /** True for the first unfinished step. */
  isNext: boolean;
  currentDate: CalendarDate;
  onChange(isDone: boolean): void;
}

function describeStepDate({ date, isDone }: PlannerStep, currentDate: CalendarDate): string {
  if (isDone) return joinDetails('Done', formatNearDate(date, currentDate));
  return date === currentDate ? 'Today' : formatNearDate(date, currentDate, 'weekdayMonthDay');
}

export function PlannerStepRow({ step, isNext, currentDate, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const { title, description } = STEP_COPY[step.kind];
  const markerStyle = step.isDone
    ? { backgroundColor: colors.tone.ready.text }
    : { borderWidth: 2, borderColor: isNext ? colors.accent : colors.inputBorder };
  const checkbox = (
    <Pressable
      role="checkbox"
      aria-label={title}
      aria-checked={step.isDone}
      onPress={() => onChange(!step.isDone)}
      style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
    >
      <View style={[timelineStyles.marker, markerStyle]}>
        {step.isDone && <Check size={18} strokeWidth={3} color={colors.onAccent} />}
      </View>
    </Pressable>
  );
  return (
    <TimelineRow marker={checkbox} hasConnector>
      <Card>
        <View accessible style={styles.text}>
          <Text variant="label" tone={isNext ? 'accent' : 'secondary'}>
            {describeStepDate(step, currentDate)}
          </Text>
          <Text variant="rowTitle">{title}</Text>
          <Text tone="secondary">{description}</Text>
        </View>
        {isNext && <Button variant="secondary" label="Mark done" onPress={() => onChange(true)} />}
      </Card>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
  text: { gap: 2 },
});
