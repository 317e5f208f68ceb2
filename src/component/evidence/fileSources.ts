import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { MAX_EVIDENCE_BYTE_COUNT } from '../../domain/evidence/fileTypes';
import { formatByteCount } from '../../domain/text/formatByteCount';
import type { FileSource } from '../../store/evidence/pickEvidenceFile';
import type { SelectableOption } from '../common/overlay/useOverlay';

export const FILE_SOURCE_OPTIONS: readonly SelectableOption<FileSource>[] = [
  { value: 'camera', label: 'Take a photo', description: 'Kept only in Lanyard', icon: Camera },
  {
    value: 'library',
    label: 'Choose a photo',
    description: 'From your photo library',
    icon: Images,
  },
  {
    value: 'document',
    label: 'Choose a document',
    description: `PDF, JPEG, PNG or HEIC, up to ${formatByteCount(MAX_EVIDENCE_BYTE_COUNT)}`,
    icon: FileUp,
  },
];

export const PICK_FAILED_MESSAGE = 'That file could not be read. Try again, or choose another one.';
