import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { spacing, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  const { colors } = useTheme();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <CircleAlert size={14} color={colors.tone.expired.text} />
      </View>
      <Text role="alert" variant="caption" weight="medium" tone="expired" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: 2 },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
