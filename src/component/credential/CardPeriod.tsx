import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CredentialState } from '../../domain/credential/credentialState';
import { describeFutureStart, formatDuration } from '../../domain/credential/describeRow';
import { getElapsedFraction } from '../../domain/credential/periodRules';
import { countDaysBetween } from '../../domain/date/calendarDate';
import { formatDate } from '../../domain/date/formatDate';
import type { CalendarDate } from '../../domain/date/types';
import type { Period } from '../../domain/record/types';
import { selectCurrentDate } from '../../store/selectors';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { getOnCardStateColor, spacing, useTheme } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';

function describeCountdown(period: Period | null, currentDate: CalendarDate): [string, string] {
  if (period === null) return ['', 'No dates yet'];
  if (period.expiryDate === null) return ['', 'Does not expire'];
  const dayCount = countDaysBetween(currentDate, period.expiryDate);
  if (dayCount === 0) return ['Today', ' is the last day'];
  const [amount = '', unit] = formatDuration(Math.abs(dayCount)).split(' ');
  return [amount, ` ${unit} ${dayCount > 0 ? 'left' : 'overdue'}`];
}

export function CardCountdown({ period }: { period: Period | null }): ReactElement {
  const [amount, suffix] = describeCountdown(period, useAppSelector(selectCurrentDate));
  return (
    <Text variant="title" tone="onCard">
      {amount}
      <Text tone="onCardSecondary" style={styles.suffix}>
        {suffix}
      </Text>
    </Text>
  );
}

export function CardPeriod(props: { period: Period; state: CredentialState }): ReactElement {
  const { colors } = useTheme();
  const currentDate = useAppSelector(selectCurrentDate);
  const { issueDate, expiryDate } = props.period;
  const elapsedFraction = getElapsedFraction(props.period, currentDate);
  return (
    <>
      {elapsedFraction !== null && (
        <ProgressBar
          fraction={elapsedFraction}
          color={getOnCardStateColor(props.state)}
          trackColor={colors.onCardMuted}
        />
      )}
      <View style={styles.dates}>
        {issueDate && (
          <Text variant="caption" tone="onCardSecondary">
            {describeFutureStart(props.period, currentDate) ?? `Issued ${formatDate(issueDate)}`}
          </Text>
        )}
        {expiryDate && (
          <Text variant="label" tone="onCard">
            {expiryDate < currentDate ? 'Expired' : 'Expires'} {formatDate(expiryDate)}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  suffix: { letterSpacing: 0, lineHeight: 34 },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
