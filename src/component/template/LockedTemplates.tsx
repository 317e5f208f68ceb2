import type { ReactElement } from 'react';
import { STARTING_POINTS } from '../../domain/template/startingPoints';
import { ListGroup } from '../common/ListGroup';
import { LockedFeature } from '../common/LockedFeature';
import { useOpenPaywall } from '../hook/usePaywall';
import { RequirementRow } from './RequirementRow';

const BENEFITS = [
  'Apply one list to a whole team',
  'See who is ready in the grid',
  'Six starting points, from nurse to driver',
];
const SAMPLE_REQUIREMENTS = STARTING_POINTS.electrician.requirements.slice(0, 3);

export function LockedTemplates(): ReactElement {
  const openPaywall = useOpenPaywall();
  return (
    <LockedFeature
      title="List what a role needs, once"
      message="Apply a template to a holder, and anything they lack shows as Missing."
      benefits={BENEFITS}
      onUpgrade={() => openPaywall('templates')}
    >
      <ListGroup>
        {SAMPLE_REQUIREMENTS.map((requirement) => (
          <RequirementRow key={requirement.title} requirement={requirement} />
        ))}
      </ListGroup>
    </LockedFeature>
  );
}
