import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing } from './theme';

export interface SectionHeaderProps {
  title: string;
  trailingText?: string;
  actionLabel?: string;
  /** Names the action when `actionLabel` alone is ambiguous, as "Add" is. */
  actionAccessibilityLabel?: string;
  onAction?(): void;
}

export function SectionHeader({
  title,
  trailingText,
  actionLabel,
  actionAccessibilityLabel,
  onAction,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" tone="secondary" style={styles.title}>
        {title}
      </Text>
      {trailingText !== undefined && (
        <Text variant="label" tone="secondary">
          {trailingText}
        </Text>
      )}
      {actionLabel !== undefined && (
        <Pressable
          role="button"
          aria-label={actionAccessibilityLabel}
          onPress={() => onAction?.()}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Text variant="label" tone="accent">
            {actionLabel}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin takes the height of the touch target out of the gap above the header.
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
});
