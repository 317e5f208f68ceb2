import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FrameContent, type FrameContentProps } from './FrameContent';
import { ModalFrame } from './ModalFrame';
import { NavigationBar } from './NavigationBar';
import { useLayout } from './useLayout';

interface Props extends Omit<FrameContentProps, 'header' | 'isFullWidth'> {
  title?: string;
  /** Names a page that shows no `title`. */
  accessibilityLabel?: string;
  onClose(): void;
  actions?: ReactNode;
}

/** Full screen on a phone, and a centred dialog on a tablet. */
export function ModalPage({
  title,
  accessibilityLabel,
  onClose,
  actions,
  ...contentProps
}: Props): ReactElement {
  const isPhone = useLayout() === 'phone';
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame
      presentation={isPhone ? 'page' : 'dialog'}
      label={accessibilityLabel ?? title ?? 'Lanyard'}
      onClose={onClose}
      isFullHeight={isPhone || contentProps.isScrollable === false}
      maxDialogWidth={560}
    >
      <FrameContent
        {...contentProps}
        header={<NavigationBar title={title} onClose={onClose} actions={actions} />}
        bottomInset={isPhone ? insets.bottom : 0}
      />
    </ModalFrame>
  );
}
