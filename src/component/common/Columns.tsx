import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

export function Columns({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.columns}>{children}</View>;
}

interface ColumnProps {
  /** The column's share of the width. */
  flex: number;
  /** Names the column as a landmark for screen readers. */
  label?: string;
  hasDivider?: boolean;
  children: ReactNode;
}

export function Column({ flex, label, hasDivider, children }: ColumnProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role={label ? 'region' : undefined}
      aria-label={label}
      style={{ flex, borderColor: colors.border, borderLeftWidth: hasDivider ? 1 : 0 }}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row' } });
