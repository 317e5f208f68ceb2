import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTransitionValue } from './animation';
import type { RowContentProps } from './RowContent';
import { radius, useTheme } from './theme';
import { ToggleRow } from './ToggleRow';

const THUMB_TRAVEL = 20;

interface Props extends RowContentProps {
  value: boolean;
  onValueChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme();
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const translateX = useTransitionValue(thumbOffset, thumbOffset);
  return (
    <ToggleRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onValueChange(!value)}
      indicator={
        <View
          style={[styles.track, { backgroundColor: value ? colors.accent : colors.inputBorder }]}
        >
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: colors.onAccent, transform: [{ translateX }] },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: radius.pill },
  thumb: { width: 26, height: 26, borderRadius: radius.pill },
});
