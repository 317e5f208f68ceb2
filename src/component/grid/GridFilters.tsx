import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { addDays } from '../../domain/date/calendarDate';
import { formatNearDate } from '../../domain/date/formatDate';
import type { CalendarDate } from '../../domain/date/types';
import type { GridDates } from '../../domain/grid/describeGrid';
import { getLatestVersion } from '../../domain/template/templateVersions';
import { formatCount } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import type { GridScope } from '../../store/grid/gridSelectors';
import { Chip } from '../common/Chip';
import { useOverlay } from '../common/overlay/useOverlay';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';

const PRESET_DAY_COUNTS = [30, 60, 90];
const CUSTOM_DATE = 'custom';

interface Props {
  scopes: readonly GridScope[];
  scope: GridScope;
  dates: GridDates;
  isProblemsOnly: boolean;
  onChangeScope(scope: GridScope): void;
  /** Receives null for today. */
  onChangeForecastDate(date: CalendarDate | null): void;
  onChangeProblemsOnly(isProblemsOnly: boolean): void;
}

function getScopeName({ template }: GridScope): string {
  return template ? getLatestVersion(template).name : 'No template';
}

export function GridFilters({ scopes, scope, dates, ...props }: Props): ReactElement {
  const { pickDate, selectOption } = useOverlay();
  const { currentDate, asOfDate } = dates;
  const isForecast = asOfDate > currentDate;
  const dateText = isForecast ? formatNearDate(asOfDate, currentDate) : 'today';

  async function chooseScope(): Promise<void> {
    const chosenScope = await selectOption({
      title: 'Show holders on',
      selectedValue: scope,
      options: scopes.map((value) => ({
        value,
        label: getScopeName(value),
        description: joinDetails(
          formatCount(value.holders.length, 'holder'),
          value.template === null && 'By credential title',
          value.template?.deleted && 'Deleted template',
        ),
      })),
    });
    if (chosenScope) props.onChangeScope(chosenScope);
  }

  async function chooseDate(): Promise<void> {
    const choice = await selectOption({
      title: 'As of',
      subtitle: 'See who will be ready on a later day.',
      selectedValue: asOfDate,
      options: [
        { value: currentDate, label: 'Today' },
        ...PRESET_DAY_COUNTS.map((dayCount) => {
          const value = addDays(currentDate, dayCount);
          const description = formatNearDate(value, currentDate, 'weekdayMonthDay');
          return { value, label: `In ${dayCount} days`, description };
        }),
        { value: CUSTOM_DATE, label: 'Choose a date' },
      ],
    });
    const date =
      choice === CUSTOM_DATE
        ? await pickDate({ label: 'As of', value: asOfDate, minimumDate: currentDate })
        : choice;
    if (date !== undefined) props.onChangeForecastDate(date > currentDate ? date : null);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={getScopeName(scope)}
          accessibilityLabel={`Template, ${getScopeName(scope)}`}
          trailingIcon={ChevronDown}
          isSelected
          onPress={chooseScope}
        />
        <Chip
          label={`As of ${dateText}`}
          icon={Calendar}
          trailingIcon={ChevronDown}
          isSelected={isForecast}
          onPress={chooseDate}
        />
        <Chip
          label="Only with problems"
          isSelected={props.isProblemsOnly}
          onPress={() => props.onChangeProblemsOnly(!props.isProblemsOnly)}
        />
      </ScrollView>
      {isForecast && (
        <Text variant="caption" weight="medium" tone="accent" style={styles.forecastNote}>
          Forecast for {dateText}, if nothing is renewed or added.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // One line leaves the height to the table. It scrolls under the screen's gutters.
  chipScroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  forecastNote: { paddingHorizontal: spacing.xs },
});
