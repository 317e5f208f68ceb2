import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FrameContent, type FrameContentProps } from './FrameContent';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';
import { useDragToClose } from './useDragToClose';
import { useLayout } from './useLayout';

interface Props extends Omit<FrameContentProps, 'header' | 'isFullWidth'> {
  title: string;
  subtitle?: string;
  onClose(): void;
}

/**
 * A bottom sheet on a phone, and a centred dialog on a tablet. It is as tall as its content,
 * or takes the available height when `isScrollable` is false.
 */
export function Sheet({ title, subtitle, onClose, ...contentProps }: Props): ReactElement {
  const { colors } = useTheme();
  const isPhone = useLayout() === 'phone';
  const insets = useSafeAreaInsets();
  const { dragOffset, dragHandlers } = useDragToClose(onClose);

  const header = (
    <View {...(isPhone && dragHandlers)} style={styles.header}>
      {isPhone && <View style={[styles.handle, { backgroundColor: colors.border }]} />}
      <View style={styles.titleRow}>
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text tone="secondary" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
    </View>
  );

  return (
    <ModalFrame
      presentation={isPhone ? 'sheet' : 'dialog'}
      label={title}
      onClose={onClose}
      isFullHeight={contentProps.isScrollable === false}
      maxDialogWidth={480}
      dragOffset={dragOffset}
    >
      <FrameContent {...contentProps} header={header} bottomInset={isPhone ? insets.bottom : 0} />
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  handle: { width: 38, height: 5, alignSelf: 'center', borderRadius: radius.pill },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.md },
  text: { flex: 1 },
});
