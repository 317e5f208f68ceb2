import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { FrameContent } from '../FrameContent';
import { ModalFrame } from '../ModalFrame';
import { Text } from '../Text';
import { spacing } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import type { ConfirmAnswer, ConfirmRequest } from './useOverlay';

interface Props extends ConfirmRequest {
  onAnswer(answer: ConfirmAnswer): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  alternativeLabel,
  onAnswer,
}: Props): ReactElement {
  useAnnouncement(title);
  return (
    <ModalFrame
      presentation="dialog"
      label={title}
      onClose={() => onAnswer('cancel')}
      maxDialogWidth={380}
    >
      <FrameContent bottomInset={0}>
        <View style={styles.group}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text tone="secondary">{message}</Text>
        </View>
        <View style={styles.group}>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer('confirm')}
          />
          {alternativeLabel !== undefined && (
            <Button
              variant="secondary"
              label={alternativeLabel}
              onPress={() => onAnswer('alternative')}
            />
          )}
          <Button variant="text" label={cancelLabel} onPress={() => onAnswer('cancel')} />
        </View>
      </FrameContent>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm, paddingTop: spacing.sm } });
