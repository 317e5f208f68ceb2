import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useTheme } from '../common/theme';
import type { GridMetrics } from './gridMetrics';

interface Props {
  metrics: GridMetrics;
  scrollOffset: Animated.Value;
  children: ReactNode;
}

/** The first cell of a row. It is translated by the horizontal `scrollOffset`, so it stays in view. */
export function FixedCell({ metrics, scrollOffset, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Animated.View
      style={[
        styles.cell,
        {
          width: metrics.nameWidth,
          borderRightWidth: metrics.isScrollable ? 1 : 0,
          borderColor: colors.border,
          backgroundColor: colors.surface,
          transform: [{ translateX: scrollOffset }],
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ cell: { zIndex: 1, justifyContent: 'center' } });
