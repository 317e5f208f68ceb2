import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { getEvidenceTitle } from '../../domain/evidence/describeEvidence';
import { isFromBeforeRenewal, listCurrentEvidence } from '../../domain/evidence/evidenceGroups';
import { selectCredentialRow } from '../../store/selectors';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { useAppSelector } from '../hook/storeHooks';
import { createRedactor } from './createRedactor';
import { EvidenceRow } from './EvidenceRow';

interface Props {
  credentialId: string;
  isRevealed: boolean;
  onAddEvidence(): void;
  onOpenEvidence(groupId: string): void;
}

export function EvidenceSection({
  credentialId,
  isRevealed,
  onAddEvidence,
  onOpenEvidence,
}: Props): ReactElement | null {
  const row = useAppSelector((state) => selectCredentialRow(state, credentialId));
  if (!row) return null;
  const redactText = createRedactor(row, isRevealed);
  const isRequired = row.requirement?.evidenceRequired === true;

  return (
    <Section
      title="Evidence"
      actionLabel="Add"
      actionAccessibilityLabel="Add evidence"
      onAction={onAddEvidence}
    >
      <ListGroup>
        {listCurrentEvidence(row.evidence).map((evidence) => (
          <EvidenceRow
            key={evidence.groupId}
            evidence={evidence}
            title={redactText(getEvidenceTitle(evidence))}
            prefix={evidence.file || evidence.version > 1 ? `Version ${evidence.version}` : null}
            remark={isFromBeforeRenewal(evidence, row.periods) ? 'From before this renewal' : null}
            onPress={() => onOpenEvidence(evidence.groupId)}
          />
        ))}
        {row.evidence.length === 0 && (
          <ListRow
            icon={Paperclip}
            iconTone={isRequired ? 'missing' : 'neutral'}
            title={isRequired ? 'Evidence required' : 'No evidence yet'}
            subtitle={isRequired ? 'Add a photo, a PDF or a note' : 'Keep a photo, a PDF or a note'}
            onPress={onAddEvidence}
          />
        )}
      </ListGroup>
    </Section>
  );
}
