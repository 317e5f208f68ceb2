import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, spacing, useTheme } from './theme';

interface Props<Value> {
  /** The accessibility label of the group. */
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  const { colors, isDark } = useTheme();
  const selectedColor = isDark ? colors.background : colors.surface;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: selectedColor }]}>
              <Text
                weight="semiBold"
                align="center"
                maxFontSizeMultiplier={1.4}
                tone={isSelected ? undefined : 'secondary'}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.field },
  touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  pressed: { opacity: PRESSED_OPACITY },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: 9 },
  label: { fontSize: 14 },
});
