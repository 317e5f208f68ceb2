import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScrollView } from './FormScrollView';
import { spacing } from './theme';
import { useKeyboardTop } from './useKeyboardTop';

const MAX_READABLE_WIDTH = 680;
/** A header, one field and a footer. A phone in landscape has less above its keyboard. */
const MIN_HEIGHT_WITH_PINNED_FOOTER = 260;

export interface FrameContentProps {
  header?: ReactNode;
  /** Pinned under the content and above the keyboard, unless it would hide the focused field. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves, as a virtualized list does. */
  isScrollable?: boolean;
  /** Removes the maximum readable width. */
  isFullWidth?: boolean;
  children?: ReactNode;
}

interface Props extends FrameContentProps {
  /** The safe area under the frame, in points. */
  bottomInset: number;
}

/** The header, content and footer column that `Screen`, `ModalPage` and `Sheet` share. */
export function FrameContent({
  header,
  footer,
  isScrollable = true,
  isFullWidth = false,
  bottomInset,
  children,
}: Props): ReactElement {
  const columnStyle = [styles.column, !isFullWidth && styles.readableColumn];
  const visibleHeight = useKeyboardTop() ?? Infinity;
  const isFooterPinned = !isScrollable || visibleHeight >= MIN_HEIGHT_WITH_PINNED_FOOTER;
  const contentInset = footer && isFooterPinned ? 0 : bottomInset;
  return (
    <>
      {header ? <View style={[columnStyle, styles.header]}>{header}</View> : null}
      {isScrollable ? (
        <FormScrollView
          contentStyle={[columnStyle, styles.content, { paddingBottom: contentInset + spacing.lg }]}
        >
          {children}
          {!isFooterPinned && footer}
        </FormScrollView>
      ) : (
        <View
          style={[
            columnStyle,
            styles.content,
            styles.fixedContent,
            { paddingBottom: contentInset },
          ]}
        >
          {children}
        </View>
      )}
      {footer && isFooterPinned ? (
        <View
          style={[columnStyle, styles.footer, { paddingBottom: Math.max(bottomInset, spacing.lg) }]}
        >
          {footer}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  readableColumn: { maxWidth: MAX_READABLE_WIDTH },
  header: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm },
  fixedContent: { flex: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
