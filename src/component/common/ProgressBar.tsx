import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from './theme';

interface Props {
  /** From 0 to 1; values outside are clamped. */
  fraction: number;
  /** The accessibility label. Without it the bar is decorative and hidden from screen readers. */
  label?: string;
  color?: string;
  trackColor?: string;
}

export function ProgressBar({ fraction, label, color, trackColor }: Props): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-hidden={label === undefined}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: trackColor ?? colors.border }]}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? colors.accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radius.pill },
  fill: { height: 6, borderRadius: radius.pill },
});
