import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from './theme';

/** Buttons side by side, which wrap when they do not fit. Give each one of `buttonRowStyles`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export const buttonRowStyles = StyleSheet.create({
  main: { flexGrow: 20, flexShrink: 1 },
  other: { flexGrow: 1, flexShrink: 1 },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
