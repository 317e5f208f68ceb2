import CircleCheck from 'lucide-react-native/icons/circle-check';
import Table from 'lucide-react-native/icons/table';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CalendarDate } from '../../domain/date/types';
import { describeReadiness } from '../../domain/grid/describeGrid';
import { selectGrid, selectGridScopes, type GridScope } from '../../store/grid/gridSelectors';
import { selectCurrentDate } from '../../store/selectors';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { spacing } from '../common/theme';
import { useLayout } from '../common/useLayout';
import { useAppSelector } from '../hook/storeHooks';
import { GridFilters } from './GridFilters';
import { GridTable } from './GridTable';
import type { GridCallbacks } from './GridTableRow';

const EMPTY_SCOPE: GridScope = { template: null, holders: [] };
/** In a lower window, or at a large font size, a fixed header would leave no room for rows. */
const MIN_HEIGHT_FOR_FIXED_HEADER = 560;
const SCROLLING_TABLE_HEIGHT_FRACTION = 0.7;

interface Props extends GridCallbacks {
  renderHeader(subtitle: string, onExport?: () => void): ReactNode;
  onAddHolder(): void;
  onOpenTemplates(): void;
  onExport(asOfDate: CalendarDate, holderIds: string[]): void;
}

function getScopeId({ template }: GridScope): string | null {
  return template?.id ?? null;
}

export function TeamGridScreen(props: Props): ReactElement {
  const { renderHeader, onAddHolder, onOpenTemplates, onExport, ...callbacks } = props;
  const layout = useLayout();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const currentDate = useAppSelector(selectCurrentDate);
  const scopes = useAppSelector(selectGridScopes);
  const [chosenScopeId, setChosenScopeId] = useState<string | null>();
  const [forecastDate, setForecastDate] = useState<CalendarDate | null>(null);
  const [isProblemsOnly, setIsProblemsOnly] = useState(false);

  const scope =
    scopes.find((item) => getScopeId(item) === chosenScopeId) ?? scopes[0] ?? EMPTY_SCOPE;
  const asOfDate = forecastDate !== null && forecastDate > currentDate ? forecastDate : currentDate;
  const dates = useMemo(() => ({ currentDate, asOfDate }), [currentDate, asOfDate]);
  const grid = useAppSelector((state) => selectGrid(state, scope, asOfDate));
  const rows = useMemo(
    () => (isProblemsOnly ? grid.rows.filter((row) => !row.isReady) : grid.rows),
    [grid, isProblemsOnly],
  );
  const hasContent = grid.rows.length > 0 && grid.columns.length > 0;
  const isTableShown = hasContent && rows.length > 0;

  function exportHolders(): void {
    const exportedRows = rows.length > 0 ? rows : grid.rows;
    const holderIds = exportedRows.map((row) => row.holder.id);
    onExport(asOfDate, holderIds);
  }

  function renderEmptyState(): ReactElement {
    if (hasContent) {
      return (
        <EmptyState
          icon={CircleCheck}
          iconTone="ready"
          title="No problems"
          message="Nobody here has anything expired, missing or expiring on this date."
        >
          <Button
            variant="secondary"
            label="Show everyone"
            onPress={() => setIsProblemsOnly(false)}
          />
        </EmptyState>
      );
    }
    if (scope === EMPTY_SCOPE) {
      return (
        <EmptyState
          icon={Users}
          title="No holders to show"
          message="Add a holder or import a spreadsheet to see who is ready."
        >
          <Button label="Add a holder" onPress={onAddHolder} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon={Table}
        title={scope.template ? 'Nobody is on this template' : 'No credentials yet'}
        message="Apply a template to your holders, and each requirement becomes a column here."
      >
        <Button label="Open templates" onPress={onOpenTemplates} />
      </EmptyState>
    );
  }

  const header = (
    <View style={styles.header}>
      {renderHeader(
        describeReadiness(grid.rows, dates, layout === 'phone'),
        grid.rows.length > 0 ? exportHolders : undefined,
      )}
      {scope !== EMPTY_SCOPE && (
        <View style={styles.filters}>
          <GridFilters
            scopes={scopes}
            scope={scope}
            dates={dates}
            isProblemsOnly={isProblemsOnly}
            onChangeScope={(chosenScope) => setChosenScopeId(getScopeId(chosenScope))}
            onChangeForecastDate={setForecastDate}
            onChangeProblemsOnly={setIsProblemsOnly}
          />
        </View>
      )}
    </View>
  );

  const isHeaderFixed = windowHeight / fontScale >= MIN_HEIGHT_FOR_FIXED_HEADER;
  const tableHeight = windowHeight * SCROLLING_TABLE_HEIGHT_FRACTION;
  return (
    <Screen
      isFullWidth
      isScrollable={!isTableShown || !isHeaderFixed}
      hasBottomInset={false}
      header={isHeaderFixed && header}
    >
      {!isHeaderFixed && header}
      {isTableShown ? (
        <View style={isHeaderFixed ? styles.table : { height: tableHeight }}>
          <GridTable
            key={getScopeId(scope)}
            columns={grid.columns}
            rows={rows}
            dates={dates}
            {...callbacks}
          />
        </View>
      ) : (
        renderEmptyState()
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  filters: { gap: spacing.xs, marginBottom: -spacing.xs },
  table: { flex: 1 },
});
