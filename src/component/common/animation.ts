import { useLayoutEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const DURATION_MILLISECONDS = 220;

/** Moves `value` to `toValue`, at once when Reduce Motion is on. */
export async function animateValue(
  value: Animated.Value,
  toValue: number,
  signal?: AbortSignal,
): Promise<void> {
  const isReduceMotionEnabled = await AccessibilityInfo.isReduceMotionEnabled();
  if (signal?.aborted) return;
  Animated.timing(value, {
    toValue,
    duration: isReduceMotionEnabled ? 0 : DURATION_MILLISECONDS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Returns a value that starts at `initialValue` and animates to each `targetValue`. */
export function useTransitionValue(initialValue: number, targetValue: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  useLayoutEffect(() => {
    // Starting a native animation on a view that has just unmounted throws.
    const controller = new AbortController();
    void animateValue(value, targetValue, controller.signal);
    return () => controller.abort();
  }, [value, targetValue]);
  return value;
}
