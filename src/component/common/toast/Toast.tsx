import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTransitionValue } from '../animation';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, spacing, useTheme } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import { useLayout } from '../useLayout';
import type { ToastRequest } from './useToast';

/** Taller than the tab bar and than a footer with one button. A compact tablet shows both. */
const BOTTOM_CLEARANCES = { phone: 84, tabletCompact: 140, tabletWide: 84 };

interface Props extends ToastRequest {
  onHide(): void;
}

/** Only the action takes touches, so a toast never blocks the controls under it. */
export function Toast({ message, tone, action, onHide }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const layout = useLayout();
  const translateY = useTransitionValue(spacing.lg, 0);
  useAnnouncement(message);

  const isError = tone === 'error';
  const Icon = isError ? TriangleAlert : CircleCheck;
  const backgroundColor = isError ? colors.tone.expired.text : colors.text;
  const color = colors.background;

  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_CLEARANCES[layout] }]}>
      <Animated.View style={[styles.toast, { backgroundColor, transform: [{ translateY }] }]}>
        <View accessible role={isError ? 'alert' : 'status'} style={styles.content}>
          <Icon size={18} color={color} />
          <Text weight="medium" style={[styles.message, { color }]}>
            {message}
          </Text>
        </View>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              onHide();
              action.onPress();
            }}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Text weight="bold" style={{ color }}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    flexDirection: 'row',
    borderRadius: radius.button,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
  pressed: { opacity: PRESSED_OPACITY },
});
