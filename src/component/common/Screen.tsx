import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FrameContent, type FrameContentProps } from './FrameContent';
import { spacing, useTheme } from './theme';

interface Props extends FrameContentProps {
  /** False above the tab bar, which covers the bottom safe area itself. */
  hasBottomInset?: boolean;
}

/** A page or a tablet pane. Its top edge must be the top of the window. */
export function Screen({ hasBottomInset = true, ...contentProps }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = hasBottomInset ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView
      // Android needs this too: an edge-to-edge window is not resized for the keyboard.
      behavior="padding"
      // The keyboard covers the bottom safe area, so that part of the padding goes under it.
      keyboardVerticalOffset={-Math.max(bottomInset - spacing.lg, 0)}
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: Math.max(insets.top, spacing.sm),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <FrameContent {...contentProps} bottomInset={bottomInset} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
