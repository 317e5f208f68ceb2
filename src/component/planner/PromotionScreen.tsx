import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AdOutcome } from '../../api/AdGate';
import { formatCount } from '../../domain/text/formatCount';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { radius, spacing, useTheme } from '../common/theme';
import { PROMOTION_SLIDES } from './promotionSlides';
import { PromotionSlideView } from './PromotionSlideView';
import { useCountdown } from './useCountdown';

const DURATION_SECONDS = 15;
const SLIDE_SECONDS = DURATION_SECONDS / PROMOTION_SLIDES.length;

/** The bundled ad. It completes with `earned` when the countdown ends. */
export function PromotionScreen({
  onComplete,
}: {
  onComplete(outcome: AdOutcome): void;
}): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const remainingSeconds = useCountdown(DURATION_SECONDS);
  useEffect(() => {
    if (remainingSeconds === 0) onComplete('earned');
  }, [remainingSeconds, onComplete]);

  const elapsedSlideCount = (DURATION_SECONDS - remainingSeconds) / SLIDE_SECONDS;
  const slide = PROMOTION_SLIDES[Math.floor(elapsedSlideCount)];
  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Ad for Lanyard Pro"
      onAccessibilityEscape={() => onComplete('dismissed')}
      style={[
        styles.screen,
        {
          backgroundColor: colors.card,
          paddingTop: insets.top + spacing.md,
          paddingBottom: insets.bottom + spacing.lg,
          paddingLeft: insets.left + spacing.lg,
          paddingRight: insets.right + spacing.lg,
        },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.segments}>
        {PROMOTION_SLIDES.map(({ title }, slideIndex) => (
          <View key={title} style={styles.flexible}>
            <ProgressBar
              fraction={elapsedSlideCount - slideIndex}
              color={colors.onCard}
              trackColor={colors.onCardMuted}
            />
          </View>
        ))}
      </View>
      <View style={styles.header}>
        <View style={styles.flexible}>
          <Text variant="rowTitle" tone="onCard">
            Lanyard Pro
          </Text>
          <Text variant="caption" tone="onCardSecondary">
            Ad · No tracking
          </Text>
        </View>
        <IconButton
          variant="onCard"
          icon={X}
          label="Close ad"
          onPress={() => onComplete('dismissed')}
        />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {slide && <PromotionSlideView key={slide.title} slide={slide} />}
      </ScrollView>
      <View role="timer" style={[styles.countdown, { backgroundColor: colors.onCardMuted }]}>
        <Text weight="semiBold" tone="onCard" align="center" style={styles.countdownText}>
          {`Planner unlocks in ${formatCount(remainingSeconds, 'second')}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.md },
  segments: { flexDirection: 'row', gap: spacing.xs },
  flexible: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm },
  countdown: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.pill,
  },
  countdownText: { fontVariant: ['tabular-nums'] },
});
