import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { getEvidencePath } from '../../api/filePaths';
import { describeContent } from '../../domain/evidence/describeEvidence';
import type { Evidence } from '../../domain/record/types';
import { joinDetails } from '../../domain/text/joinDetails';
import { selectCurrentDate } from '../../store/selectors';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { useAppSelector } from '../hook/storeHooks';
import { useServices } from '../hook/useServices';
import { FileThumbnail } from './FileThumbnail';
import { useIsFileMissing } from './useIsFileMissing';

interface Props {
  evidence: Evidence;
  title: string;
  /** Starts the subtitle. */
  prefix: string | null;
  /** A second line of the subtitle. */
  remark?: string | null;
  onPress(): void;
}

export function EvidenceRow({ evidence, title, prefix, remark, onPress }: Props): ReactElement {
  const { fileStore } = useServices();
  const currentDate = useAppSelector(selectCurrentDate);
  const { file } = evidence;
  const isFileMissing = useIsFileMissing(file);
  const summary = joinDetails(
    prefix,
    isFileMissing ? 'File missing' : describeContent(evidence, currentDate),
  );

  function renderThumbnail(): ReactElement {
    if (file === null) return <IconTile icon={FileCheck} />;
    if (isFileMissing) return <IconTile icon={FileX} tone="expired" />;
    const path = getEvidencePath(fileStore, file.relativePath);
    return <FileThumbnail path={path} mimeType={file.mimeType} />;
  }

  return (
    <ListRow
      leading={renderThumbnail()}
      title={title}
      subtitle={remark ? `${summary}\n${remark}` : summary}
      onPress={onPress}
    />
  );
}
