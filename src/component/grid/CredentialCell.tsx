import Archive from 'lucide-react-native/icons/archive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { GridColumn, GridRow } from '../../domain/grid/buildGrid';
import { describeCell, getCellText, type GridDates } from '../../domain/grid/describeGrid';
import { formatNumber } from '../../domain/text/formatCount';
import { STATE_ICONS } from '../common/icons';
import { Text } from '../common/Text';
import { PRESSED_OPACITY, spacing, useTheme } from '../common/theme';
import type { GridMetrics } from './gridMetrics';

const CELL_ICONS = { ...STATE_ICONS, archived: Archive };

interface Props {
  row: GridRow;
  column: GridColumn;
  dates: GridDates;
  metrics: GridMetrics;
  onPress(): void;
}

export function CredentialCell({ row, column, dates, metrics, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const cell = row.cells.get(column.key);
  const tone = !cell || cell.state === 'archived' ? 'neutral' : cell.state;
  const isProblem = cell ? cell.state !== 'ready' : column.isRequired;
  const Icon = cell ? CELL_ICONS[cell.state] : column.isRequired && RefreshCw;
  const emptyText = column.isRequired ? 'Not applied' : '–';
  return (
    <Pressable
      role="button"
      aria-label={describeCell(row, column, dates)}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.cell,
        { width: metrics.columnWidth },
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.pill, isProblem && { backgroundColor: colors.tone[tone].background }]}>
        <View style={metrics.isStacked ? styles.stackedState : styles.state}>
          {Icon && <Icon size={16} color={colors.tone[tone].text} />}
          <Text
            tone={isProblem ? tone : 'secondary'}
            weight={isProblem ? 'semiBold' : 'medium'}
            numberOfLines={2}
            style={metrics.isStacked ? styles.stackedText : styles.text}
          >
            {cell ? getCellText(cell, dates) : emptyText}
          </Text>
        </View>
        {cell && cell.credentialCount > 1 && (
          <Text variant="caption" tone={isProblem ? tone : 'secondary'}>
            +{formatNumber(cell.credentialCount - 1)} more
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', paddingHorizontal: 3 },
  pressed: { opacity: PRESSED_OPACITY, transform: [{ scale: 0.97 }] },
  pill: {
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
  },
  state: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  stackedState: { alignItems: 'center', gap: 2, paddingVertical: spacing.xs },
  stackedText: { fontSize: 13, lineHeight: 16, textAlign: 'center' },
  text: { flexShrink: 1, fontSize: 14, lineHeight: 18 },
});
