import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { isImageType } from '../../domain/evidence/fileTypes';
import type { EvidenceMimeType } from '../../domain/record/types';
import { IconTile } from '../common/IconTile';
import { radius, useTheme } from '../common/theme';
import { useImageSource } from './useImageSource';

interface Props {
  path: string;
  mimeType: EvidenceMimeType;
}

export function FileThumbnail({ path, mimeType }: Props): ReactElement {
  const { colors } = useTheme();
  const { source, onError } = useImageSource(path, mimeType);
  if (source === null) {
    return <IconTile icon={isImageType(mimeType) ? FileImage : FileText} tone="accent" />;
  }
  return (
    <Image
      aria-hidden
      source={source}
      onError={onError}
      style={[
        styles.thumbnail,
        { backgroundColor: colors.surfaceMuted, borderColor: colors.border },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderWidth: 1, borderRadius: radius.field },
});
