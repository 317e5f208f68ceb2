import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, useTheme } from './theme';

interface Props {
  children: ReactNode;
  onPress?(): void;
  isSelected?: boolean;
  /** Used only with `onPress`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  isSelected,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    isSelected
      ? { backgroundColor: colors.accentBackground, borderColor: colors.accent }
      : { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && { backgroundColor: colors.surfaceMuted }]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 14, borderWidth: 1, borderRadius: radius.card },
});
