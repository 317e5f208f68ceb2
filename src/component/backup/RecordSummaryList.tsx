import IdCard from 'lucide-react-native/icons/id-card';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import type { RecordSummary } from '../../domain/backup/recordSummary';
import { formatByteCount } from '../../domain/text/formatByteCount';
import { formatCount } from '../../domain/text/formatCount';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function RecordSummaryList({ summary }: { summary: RecordSummary }): ReactNode {
  const { holderCount, credentialCount, templateCount, fileCount, fileByteCount } = summary;
  return (
    <ListGroup>
      <ListRow
        icon={Users}
        title={formatCount(holderCount, 'holder')}
        subtitle={templateCount > 0 ? `And ${formatCount(templateCount, 'template')}` : undefined}
      />
      <ListRow icon={IdCard} title={formatCount(credentialCount, 'credential')} />
      <ListRow
        icon={Paperclip}
        title={formatCount(fileCount, 'evidence file')}
        value={fileCount > 0 ? formatByteCount(fileByteCount) : undefined}
      />
    </ListGroup>
  );
}
