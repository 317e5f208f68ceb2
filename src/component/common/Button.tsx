import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, spacing, useTheme, type Colors } from './theme';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

interface Props {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  numberOfLines?: number;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  colors: Colors,
  variant: ButtonVariant,
  disabled: boolean,
): { text: string; background: string } {
  if (variant === 'text') {
    return { text: disabled ? colors.textSecondary : colors.accent, background: 'transparent' };
  }
  if (disabled) return colors.tone.neutral;
  if (variant === 'primary') return { text: colors.onAccent, background: colors.accent };
  return variant === 'danger' ? colors.tone.expired : colors.tone.accent;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  disabled = false,
  numberOfLines,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { text: color, background } = getButtonColors(colors, variant, disabled);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant === 'text' && styles.textButton,
        { backgroundColor: background },
        pressed && styles.pressed,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && Icon && <Icon size={18} color={color} />}
      <Text
        variant={variant === 'text' ? 'body' : 'rowTitle'}
        weight="semiBold"
        align="center"
        numberOfLines={numberOfLines}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  textButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flexShrink: 1 },
});
