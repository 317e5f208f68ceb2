import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { EXPORT_FORMATS } from '../../domain/export/exportOptions';
import { MISSING_FILE_LIST_NAME } from '../../domain/export/packageFiles';
import { formatByteCount } from '../../domain/text/formatByteCount';
import { formatCount } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import type { CreatedExport } from '../../store/export/createExport';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { useAnnouncement } from '../common/useAnnouncement';
import { FORMAT_DETAILS } from './formatDetails';

interface Props {
  result: CreatedExport;
}

export function ExportResult({ result }: Props): ReactElement {
  const { type, fileName, sizeBytes, isMasked, missingFileCount } = result;
  const title = `Your ${EXPORT_FORMATS[type].noun} is ready`;
  const details = joinDetails(
    formatByteCount(sizeBytes),
    isMasked ? 'Numbers masked' : 'Full numbers',
  );
  useAnnouncement(title);
  return (
    <EmptyState
      icon={FORMAT_DETAILS[type].icon}
      iconTone={missingFileCount > 0 ? 'expiring' : 'ready'}
      title={title}
      message={`${fileName}\n${details}`}
    >
      {missingFileCount > 0 && (
        <Banner
          tone="expiring"
          icon={TriangleAlert}
          title={`${formatCount(missingFileCount, 'evidence file is', 'evidence files are')} not on this device`}
          message={`The report and “${MISSING_FILE_LIST_NAME}” in the package say which. Attach the evidence again for a complete package.`}
        />
      )}
    </EmptyState>
  );
}
