import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type Animated } from 'react-native';
import type { GridColumn, GridRow } from '../../domain/grid/buildGrid';
import { describeProblems, type GridDates } from '../../domain/grid/describeGrid';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';
import { spacing, useTheme } from '../common/theme';
import { CredentialCell } from './CredentialCell';
import { FixedCell } from './FixedCell';
import type { GridMetrics } from './gridMetrics';

export interface GridCallbacks {
  onOpenCredential(credentialId: string): void;
  onFillCredential(credentialId: string): void;
  onOpenHolder(holderId: string): void;
}

interface Props extends GridCallbacks {
  row: GridRow;
  columns: readonly GridColumn[];
  dates: GridDates;
  metrics: GridMetrics;
  scrollOffset: Animated.Value;
}

const OUTDATED_TEXT = 'Older version';

/** In a table that scrolls, the problems may be out of view, so the name carries their count. */
function getWarning(row: GridRow, { isScrollable }: GridMetrics): string | null {
  if (row.isOutdated) return OUTDATED_TEXT;
  return isScrollable && !row.isReady ? describeProblems(row) : null;
}

export const GridTableRow = memo(function GridTableRow(props: Props): ReactElement {
  const { row, columns, dates, metrics, scrollOffset } = props;
  const { holder } = row;
  const { colors } = useTheme();
  const warning = getWarning(row, metrics);
  const subtitle = warning ?? holder.roleLabel;

  function openCell(column: GridColumn): void {
    const cell = row.cells.get(column.key);
    if (!cell || cell.credentialCount > 1) return props.onOpenHolder(holder.id);
    const isFillable = cell.state === 'missing' && cell.row.currentPeriod === null;
    if (isFillable) props.onFillCredential(cell.row.credential.id);
    else props.onOpenCredential(cell.row.credential.id);
  }

  return (
    <View style={[styles.row, { height: metrics.rowHeight, borderColor: colors.border }]}>
      <FixedCell metrics={metrics} scrollOffset={scrollOffset}>
        <Pressable
          role="button"
          aria-label={[
            holder.name,
            holder.roleLabel,
            row.isOutdated && OUTDATED_TEXT,
            describeProblems(row),
          ]
            .filter(Boolean)
            .join(', ')}
          onPress={() => props.onOpenHolder(holder.id)}
          style={({ pressed }) => [
            styles.holder,
            pressed && { backgroundColor: colors.surfaceMuted },
          ]}
        >
          {!metrics.isCompact && <Avatar name={holder.name} size={38} />}
          <View style={styles.holderText}>
            <Text
              variant="rowTitle"
              numberOfLines={2}
              style={metrics.isCompact && styles.compactName}
            >
              {holder.name}
            </Text>
            {subtitle !== null && (
              <Text variant="caption" tone={warning ? 'expiring' : 'secondary'} numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
        </Pressable>
      </FixedCell>
      {columns.map((column) => (
        <CredentialCell
          key={column.key}
          row={row}
          column={column}
          dates={dates}
          metrics={metrics}
          onPress={() => openCell(column)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  holder: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  holderText: { flex: 1 },
  compactName: { fontSize: 14, lineHeight: 18 },
});
