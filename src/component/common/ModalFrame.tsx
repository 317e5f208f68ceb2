import type { ReactElement, ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTransitionValue } from './animation';
import { KeyboardInsetView } from './KeyboardInsetView';
import { radius, spacing, useTheme } from './theme';
import { useToastDismissalOnMount } from './toast/useToast';

interface Props {
  presentation: 'page' | 'sheet' | 'dialog';
  /** The accessibility label. */
  label: string;
  /** Called for a tap on the scrim and for VoiceOver's escape gesture. */
  onClose(): void;
  /** Takes the available height, where the default is the height of the content. */
  isFullHeight?: boolean;
  maxDialogWidth: number;
  /** How far a sheet has been dragged down, in points. */
  dragOffset?: Animated.Value;
  children: ReactNode;
}

/** The scrim and the animated panel. `presentation` changes styles only, so state survives rotation. */
export function ModalFrame({
  presentation,
  label,
  onClose,
  isFullHeight = false,
  maxDialogWidth,
  dragOffset,
  children,
}: Props): ReactElement {
  useToastDismissalOnMount();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const entryProgress = useTransitionValue(0, 1);
  const isDialog = presentation === 'dialog';
  const entryOffset = entryProgress.interpolate({
    inputRange: [0, 1],
    outputRange: [isDialog ? spacing.xl : windowHeight, 0],
  });

  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const panelStyle = {
    page: [sideInsets, { paddingTop: Math.max(insets.top, spacing.sm) }],
    sheet: [styles.sheet, sideInsets, { marginTop: insets.top + spacing.md }],
    dialog: [
      styles.dialog,
      isFullHeight && styles.fullHeightDialog,
      {
        maxWidth: maxDialogWidth,
        marginTop: insets.top + spacing.lg,
        marginBottom: insets.bottom + spacing.lg,
      },
    ],
  }[presentation];

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity: entryProgress }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardInsetView
        bottomInset={insets.bottom}
        style={[styles.container, isDialog && styles.dialogContainer]}
      >
        <Animated.View
          style={[
            styles.panel,
            isFullHeight && styles.fullHeightPanel,
            panelStyle,
            {
              backgroundColor: colors.background,
              borderColor: colors.border,
              transform: [{ translateY: entryOffset }, { translateY: dragOffset ?? 0 }],
            },
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardInsetView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  dialogContainer: { justifyContent: 'center', paddingHorizontal: spacing.xl },
  panel: { width: '100%', flexShrink: 1, overflow: 'hidden' },
  fullHeightPanel: { flex: 1 },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  dialog: { padding: spacing.xs, borderWidth: 1, borderRadius: radius.sheet },
  fullHeightDialog: { maxHeight: 860 },
});
