import type { ReactElement } from 'react';
import type { CredentialState } from '../../domain/credential/credentialState';
import { STATE_LABELS } from '../../domain/credential/labels';
import { Badge } from './Badge';
import { STATE_ICONS } from './icons';

export function StateBadge({ state }: { state: CredentialState }): ReactElement {
  return <Badge label={STATE_LABELS[state]} tone={state} icon={STATE_ICONS[state]} />;
}
