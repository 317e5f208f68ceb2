import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { GridColumn, GridRow } from '../../domain/grid/buildGrid';
import type { GridDates } from '../../domain/grid/describeGrid';
import { Text } from '../common/Text';
import { radius, spacing, useTheme } from '../common/theme';
import { FixedCell } from './FixedCell';
import { getGridMetrics } from './gridMetrics';
import { GridTableRow, type GridCallbacks } from './GridTableRow';

const BORDER_WIDTH = 1;
/** A row holds up to 32 cells, so the default draw distance renders many that nobody sees. */
const DRAW_DISTANCE_ROW_COUNT = 2;

interface Props extends GridCallbacks {
  columns: readonly GridColumn[];
  rows: readonly GridRow[];
  dates: GridDates;
}

/**
 * One horizontal scroll view holds the header and a virtualized list, so all rows move together.
 * The native driver copies its offset to the names, without a JavaScript frame in between.
 */
export function GridTable({ rows, ...rowProps }: Props): ReactElement {
  const { columns } = rowProps;
  const { colors } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(width - 2 * spacing.lg);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollOffset } } }], {
        useNativeDriver: true,
      }),
    [scrollOffset],
  );
  const metrics = useMemo(
    () => getGridMetrics(availableWidth - 2 * BORDER_WIDTH, columns.length, fontScale),
    [availableWidth, columns.length, fontScale],
  );
  const cardHeight = metrics.headerHeight + rows.length * metrics.rowHeight + 2 * BORDER_WIDTH;

  const header = (
    <View style={[styles.header, { height: metrics.headerHeight, borderColor: colors.border }]}>
      <FixedCell metrics={metrics} scrollOffset={scrollOffset}>
        <Text variant="label" tone="secondary" style={styles.holderHeading}>
          Holder
        </Text>
      </FixedCell>
      {columns.map(({ key, title }) => (
        <View key={key} style={[styles.heading, { width: metrics.columnWidth }]}>
          <Text
            variant="label"
            tone="secondary"
            align="center"
            numberOfLines={3}
            style={[styles.headingText, metrics.isStacked && styles.stackedHeadingText]}
          >
            {title}
          </Text>
        </View>
      ))}
    </View>
  );

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab reports an empty layout, which would discard the scroll position.
        if (layout.width > 0) setAvailableWidth(layout.width);
      }}
    >
      <View
        style={[
          styles.card,
          { height: cardHeight, backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <Animated.ScrollView
          horizontal
          directionalLockEnabled
          bounces={false}
          overScrollMode="never"
          scrollEventThrottle={1}
          onScroll={handleScroll}
        >
          <View style={{ width: metrics.contentWidth }}>
            {header}
            <FlashList
              data={rows}
              keyExtractor={(row) => row.holder.id}
              renderItem={({ item }) => (
                <GridTableRow
                  row={item}
                  metrics={metrics}
                  scrollOffset={scrollOffset}
                  {...rowProps}
                />
              )}
              drawDistance={DRAW_DISTANCE_ROW_COUNT * metrics.rowHeight}
              nestedScrollEnabled
              maintainVisibleContentPosition={{ disabled: true }}
              showsVerticalScrollIndicator={false}
            />
          </View>
        </Animated.ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginBottom: spacing.md },
  card: {
    maxHeight: '100%',
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', borderBottomWidth: 1 },
  holderHeading: { paddingLeft: spacing.md },
  heading: { justifyContent: 'center', paddingHorizontal: spacing.xs },
  headingText: { lineHeight: 16 },
  stackedHeadingText: { fontSize: 12 },
});
