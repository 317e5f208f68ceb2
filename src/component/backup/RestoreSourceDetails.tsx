import FileArchive from 'lucide-react-native/icons/file-archive';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import { useMemo, type ReactNode } from 'react';
import { summarizeRecords } from '../../domain/backup/recordSummary';
import { exceedsFreeTier } from '../../domain/backup/restoreChanges';
import type { RestoreSource } from '../../store/backup/restoreActions';
import { selectRecords } from '../../store/selectors';
import { Banner } from '../common/Banner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { useAppSelector } from '../hook/storeHooks';
import { MissingFilesBanner } from './MissingFilesBanner';
import { RecordSummaryList } from './RecordSummaryList';
import { useInstantFormatter } from './useInstantFormatter';

export function RestoreSourceDetails({ source }: { source: RestoreSource }): ReactNode {
  const formatInstant = useInstantFormatter();
  const summary = useMemo(() => summarizeRecords(source.records), [source]);
  const records = useAppSelector(selectRecords);
  // The subscription is unknown while the store has not loaded.
  const isReady = useAppSelector((state) => state.storage.status === 'ready');
  const isBackup = source.kind === 'backup';
  return (
    <>
      <ListGroup>
        <ListRow
          icon={isBackup ? FileArchive : History}
          iconTone="accent"
          title={isBackup ? (source.fileName ?? 'Backup') : 'Automatic copy'}
          subtitle={`Saved ${formatInstant(source.createdAt)}`}
        />
      </ListGroup>
      <Section title="What it holds">
        <RecordSummaryList summary={summary} />
      </Section>
      <MissingFilesBanner
        fileCount={source.missingFileCount}
        location={isBackup ? 'backup' : 'device'}
        message="The credentials are restored all the same, and you can attach evidence again."
      />
      {isReady && exceedsFreeTier(source.records, records) && (
        <Banner
          tone="accent"
          icon={Info}
          title="More than the free plan holds"
          message="Everything is restored and stays editable. Adding more needs Lanyard Pro."
        />
      )}
    </>
  );
}
