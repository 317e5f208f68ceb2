import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { spacing, useTheme } from './theme';

interface Props {
  label: string;
  /** From 0 to 1, or null when the total is unknown. */
  fraction: number | null;
  onCancel?(): void;
}

export function ProgressView({ label, fraction, onCancel }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Text variant="rowTitle" align="center">
        {label}
      </Text>
      {fraction === null ? (
        <ActivityIndicator aria-label={label} size="large" color={colors.accent} />
      ) : (
        <ProgressBar label={label} fraction={fraction} />
      )}
      {onCancel && <Button variant="text" label="Cancel" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
