import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FrameContent, type FrameContentProps } from './FrameContent';
import { KeyboardInsetView } from './KeyboardInsetView';
import { spacing, useTheme } from './theme';
import { useLayout } from './useLayout';

interface Props extends FrameContentProps {
  /** False inside a tab, where the tab bar covers the bottom safe area unless it is a side rail. */
  hasBottomInset?: boolean;
}

/** A page or a tablet pane. Its top edge must be the top of the window. */
export function Screen({ hasBottomInset = true, ...contentProps }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasSideRail = useLayout() === 'tabletWide';
  const bottomInset = hasBottomInset || hasSideRail ? insets.bottom : 0;
  return (
    <KeyboardInsetView
      bottomInset={bottomInset}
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
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
