import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../common/theme';

interface Props {
  /** Centred in a square of the minimum touch size. */
  marker: ReactNode;
  hasConnector: boolean;
  children: ReactNode;
}

export function TimelineRow({ marker, hasConnector, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <View style={styles.markerSlot}>{marker}</View>
        {hasConnector && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </View>
      <View style={[styles.content, hasConnector && styles.connectedContent]}>{children}</View>
    </View>
  );
}

export const timelineStyles = StyleSheet.create({
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, marginLeft: -spacing.xs },
  rail: { alignItems: 'center', paddingTop: spacing.xs },
  markerSlot: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { flex: 1, width: 2, marginBottom: -spacing.xs },
  content: { flex: 1, justifyContent: 'center' },
  connectedContent: { paddingBottom: spacing.md },
});
