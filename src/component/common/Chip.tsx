import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, spacing, useTheme } from './theme';

interface Props {
  label: string;
  isSelected?: boolean;
  onPress(): void;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
  /** Shares the row's spare width with the other chips, in place of most of its padding. */
  isStretched?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon: Icon,
  trailingIcon: TrailingIcon,
  accessibilityLabel,
  isStretched,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? colors.accent : colors.text;
  const pillColors = isSelected
    ? { backgroundColor: colors.accentBackground, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.touchTarget,
        isStretched && styles.stretched,
        pressed && styles.pressed,
        style,
      ]}
    >
      <View
        style={[
          styles.pill,
          Icon && styles.pillWithIcon,
          isStretched && styles.stretchedPill,
          pillColors,
        ]}
      >
        {Icon && <Icon size={16} color={color} />}
        <Text weight="medium" style={[styles.label, { color }]}>
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon size={16} color={color} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: 3 },
  pressed: { opacity: PRESSED_OPACITY },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  pillWithIcon: { paddingHorizontal: spacing.md },
  stretched: { flexGrow: 1, minWidth: '26%' },
  stretchedPill: { paddingHorizontal: 6 },
  label: { flexShrink: 1, fontSize: 14 },
});
