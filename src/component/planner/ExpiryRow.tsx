import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDuration, formatRelativeDate } from '../../domain/credential/describeRow';
import { countDaysBetween } from '../../domain/date/calendarDate';
import { formatNearDate } from '../../domain/date/formatDate';
import type { CalendarDate } from '../../domain/date/types';
import { Text } from '../common/Text';
import { useTheme } from '../common/theme';
import { TimelineRow, timelineStyles } from './TimelineRow';

interface Props {
  expiryDate: CalendarDate;
  currentDate: CalendarDate;
}

function describeTimeLeft({ expiryDate, currentDate }: Props): string {
  const dayCount = countDaysBetween(currentDate, expiryDate);
  if (dayCount === 0) return 'Last day';
  return dayCount > 0
    ? `${formatDuration(dayCount)} left`
    : formatRelativeDate(expiryDate, currentDate);
}

/** The end of the planner's timeline. */
export function ExpiryRow(props: Props): ReactElement {
  const { expiryDate, currentDate } = props;
  const isExpired = expiryDate < currentDate;
  const tone = useTheme().colors.tone[isExpired ? 'expired' : 'expiring'];
  const marker = (
    <View style={[timelineStyles.marker, { backgroundColor: tone.background }]}>
      <Flag size={16} color={tone.text} />
    </View>
  );
  return (
    <TimelineRow marker={marker} hasConnector={false}>
      <Text variant="rowTitle">
        {`${isExpired ? 'Expired' : 'Expires'} ${formatNearDate(expiryDate, currentDate, 'weekdayMonthDay')}`}
      </Text>
      <Text variant="caption" tone="secondary">
        {describeTimeLeft(props)}
      </Text>
    </TimelineRow>
  );
}
