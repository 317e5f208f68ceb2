import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../common/Text';
import { radius, spacing, useTheme } from '../common/theme';

interface Props {
  label: string;
  /** The header first. */
  rows: readonly (readonly string[])[];
}

/** A drawing of a small spreadsheet. */
export function ExampleTable({ label, rows }: Props): ReactElement {
  const { colors } = useTheme();
  const borderColor = colors.border;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.table, { borderColor, backgroundColor: colors.surface }]}
    >
      {rows.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          style={[
            styles.row,
            rowIndex === 0 ? { backgroundColor: colors.accentBackground } : styles.dataRow,
            { borderColor },
          ]}
        >
          {cells.map((cell, index) => (
            <View key={index} style={[styles.cell, index > 0 && styles.laterCell, { borderColor }]}>
              <Text
                variant="caption"
                weight={rowIndex === 0 ? 'semiBold' : 'regular'}
                tone={rowIndex === 0 ? 'accent' : undefined}
                maxFontSizeMultiplier={1.2}
              >
                {cell}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  dataRow: { borderTopWidth: 1 },
  cell: { flex: 1, paddingHorizontal: 10, paddingVertical: spacing.sm },
  laterCell: { borderLeftWidth: 1 },
});
