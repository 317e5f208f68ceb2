import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTransitionValue } from '../common/animation';
import { Card } from '../common/Card';
import { RowContent } from '../common/RowContent';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import type { PromotionSlide } from './promotionSlides';

export function PromotionSlideView({ slide }: { slide: PromotionSlide }): ReactElement {
  const entryProgress = useTransitionValue(0, 1);
  const translateY = entryProgress.interpolate({
    inputRange: [0, 1],
    outputRange: [spacing.xl, 0],
  });
  return (
    <Animated.View style={[styles.slide, { opacity: entryProgress, transform: [{ translateY }] }]}>
      <View style={styles.text}>
        <Text role="heading" variant="title" tone="onCard" align="center">
          {slide.title}
        </Text>
        <Text tone="onCardSecondary" align="center" style={styles.message}>
          {slide.message}
        </Text>
      </View>
      <View aria-hidden style={styles.illustration}>
        {slide.rows.map((row) => (
          <Card key={row.title} style={styles.card}>
            <RowContent iconTone="accent" {...row} />
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: spacing.xxl },
  text: { gap: spacing.sm },
  message: { fontSize: 16, lineHeight: 23 },
  illustration: { gap: spacing.sm },
  card: { padding: 0 },
});
