import type { ReactElement } from 'react';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import { maskIdentifier } from '../../domain/credential/identifierMasking';
import { countUncoveredDays } from '../../domain/credential/periodRules';
import { formatDate } from '../../domain/date/formatDate';
import { toLocalDate } from '../../domain/date/localTime';
import type { Period } from '../../domain/record/types';
import { formatCount } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import { Badge } from '../common/Badge';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { useServices } from '../hook/useServices';

interface Props {
  row: CredentialRow;
  isRevealed: boolean;
  redactText(text: string): string;
}

function formatPeriod({ issueDate, expiryDate }: Period): string {
  if (expiryDate === null) return issueDate ? `From ${formatDate(issueDate)}` : 'No expiry';
  const endText = formatDate(expiryDate);
  return issueDate ? `${formatDate(issueDate)} – ${endText}` : `Until ${endText}`;
}

export function RenewalHistory({ row, isRevealed, redactText }: Props): ReactElement | null {
  const { clock } = useServices();
  if (row.periods.length === 0) return null;

  function renderPeriod(period: Period, index: number): ReactElement {
    const nextPeriod = row.periods[index + 1];
    const uncoveredDays = nextPeriod ? countUncoveredDays(period, nextPeriod) : 0;
    const { issuer = null, identifier = null } = period.supersededDetails ?? {};
    const subtitle = joinDetails(
      uncoveredDays > 0
        ? `Then ${formatCount(uncoveredDays, 'day')} not covered`
        : `Recorded ${formatDate(toLocalDate(period.recordedAt, clock.getUtcOffsetMinutes))}`,
      issuer !== null && issuer !== row.credential.issuer && redactText(issuer),
      identifier !== null &&
        identifier !== row.credential.identifier &&
        (isRevealed ? identifier : maskIdentifier(identifier)),
    );
    return (
      <ListRow
        key={period.id}
        title={formatPeriod(period)}
        subtitle={subtitle}
        trailing={!nextPeriod && <Badge label="Current" tone="accent" />}
      />
    );
  }

  return (
    <Section title="Renewal history">
      <ListGroup>{row.periods.map(renderPeriod).reverse()}</ListGroup>
    </Section>
  );
}
