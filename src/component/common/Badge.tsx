import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { radius, spacing, useTheme, type Tone } from './theme';

interface Props {
  label: string;
  /** `card` is the navy badge that marks Lanyard Pro. */
  tone: Tone | 'card';
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, icon: Icon, style }: Props): ReactElement {
  const { colors } = useTheme();
  const { text: color, background } =
    tone === 'card' ? { text: colors.onCard, background: colors.card } : colors.tone[tone];
  // The outer row keeps the pill at its content width inside a column.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: background }]}>
        {Icon && <Icon size={14} color={color} />}
        <Text variant="label" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
