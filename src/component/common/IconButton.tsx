import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, useTheme } from './theme';

interface Props {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress(): void;
  variant?: 'default' | 'primary' | 'onCard' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'default',
  disabled = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { color, backgroundColor } = {
    default: { color: colors.text, backgroundColor: colors.surface },
    primary: { color: colors.onAccent, backgroundColor: colors.accent },
    onCard: { color: colors.onCard, backgroundColor: colors.onCardMuted },
    plain: { color: colors.textSecondary, backgroundColor: 'transparent' },
  }[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor },
        variant === 'default' && { borderWidth: 1, borderColor: colors.border },
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon size={20} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pressed: { opacity: PRESSED_OPACITY, transform: [{ scale: 0.94 }] },
  disabled: { opacity: 0.4 },
});
