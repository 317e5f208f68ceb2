import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { formatNearDate } from '../../domain/date/formatDate';
import { toLocalDate } from '../../domain/date/localTime';
import type { Evidence } from '../../domain/record/types';
import { formatCount } from '../../domain/text/formatCount';
import { selectCurrentDate, selectIsPro } from '../../store/selectors';
import { Badge } from '../common/Badge';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { useAppSelector } from '../hook/storeHooks';
import { useOpenPaywall } from '../hook/usePaywall';
import { useServices } from '../hook/useServices';
import { EvidenceRow } from './EvidenceRow';

interface Props {
  /** Newest first. */
  earlierVersions: readonly Evidence[];
  onOpenVersion(version: number): void;
}

export function EvidenceHistory({ earlierVersions, onOpenVersion }: Props): ReactElement {
  const { clock } = useServices();
  const isPro = useAppSelector(selectIsPro);
  const currentDate = useAppSelector(selectCurrentDate);
  const openPaywall = useOpenPaywall();

  function renderVersion(evidence: Evidence): ReactElement {
    const addedOn = toLocalDate(evidence.createdAt, clock.getUtcOffsetMinutes);
    return (
      <EvidenceRow
        key={evidence.id}
        evidence={evidence}
        title={`Version ${evidence.version}`}
        prefix={`Added ${formatNearDate(addedOn, currentDate)}`}
        onPress={() => onOpenVersion(evidence.version)}
      />
    );
  }

  return (
    <Section title="History">
      <ListGroup>
        {isPro ? (
          earlierVersions.map(renderVersion)
        ) : (
          <ListRow
            icon={History}
            title={`${formatCount(earlierVersions.length, 'earlier version')} kept`}
            subtitle="Open them with Lanyard Pro"
            trailing={<Badge tone="card" label="Pro" />}
            onPress={() => openPaywall('evidenceHistory')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
