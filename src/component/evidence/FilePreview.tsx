import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { getEvidencePath } from '../../api/filePaths';
import { isImageType } from '../../domain/evidence/fileTypes';
import type { EvidenceFile } from '../../domain/record/types';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { useOverlay } from '../common/overlay/useOverlay';
import { Text } from '../common/Text';
import { PRESSED_OPACITY, radius, spacing, useTheme } from '../common/theme';
import { useServices } from '../hook/useServices';
import { ImageViewer } from './ImageViewer';
import { useImageSource } from './useImageSource';

interface Props {
  file: EvidenceFile;
  /** Redacted, because the full-screen viewer does not render again when identifiers are masked. */
  viewerTitle: string;
  onOpenInSystemViewer(): void;
}

export function FilePreview({ file, viewerTitle, onOpenInSystemViewer }: Props): ReactElement {
  const { colors } = useTheme();
  const { fileStore } = useServices();
  const { open } = useOverlay();
  const path = getEvidencePath(fileStore, file.relativePath);
  const { source, onError } = useImageSource(path, file.mimeType);

  if (source === null) {
    const isImage = isImageType(file.mimeType);
    return (
      <Card style={styles.documentCard}>
        <IconTile icon={isImage ? ImageOff : FileText} tone="accent" size={64} />
        {isImage && (
          <Text tone="secondary" align="center">
            This photo cannot be shown here.
          </Text>
        )}
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={isImage ? 'Open photo' : 'Open PDF'}
          onPress={onOpenInSystemViewer}
        />
      </Card>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label="View full screen"
      onPress={() =>
        open((close) => <ImageViewer source={source} title={viewerTitle} onClose={() => close()} />)
      }
      style={({ pressed }) => [
        styles.imageFrame,
        { backgroundColor: colors.surfaceMuted, borderColor: colors.border },
        pressed && styles.pressed,
      ]}
    >
      <Image
        aria-hidden
        testID="evidence-preview"
        source={source}
        resizeMode="contain"
        onError={onError}
        style={styles.image}
      />
      <View style={styles.zoomHint}>
        <Badge tone="card" icon={Maximize2} label="Zoom" />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  documentCard: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  imageFrame: { height: 230, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
  zoomHint: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  pressed: { opacity: PRESSED_OPACITY },
});
