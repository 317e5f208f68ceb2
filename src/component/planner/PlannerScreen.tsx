import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { canUsePlanner } from '../../domain/tier/tierPolicy';
import { selectCredentialRow, selectCurrentDate, selectRecords } from '../../store/selectors';
import { Button } from '../common/Button';
import { DeletedRecordScreen } from '../common/DeletedRecordScreen';
import { EmptyState } from '../common/EmptyState';
import { NavigationBar } from '../common/NavigationBar';
import { Screen } from '../common/Screen';
import { useAppSelector } from '../hook/storeHooks';
import { LockedPlanner } from './LockedPlanner';
import { UnlockedPlanner } from './UnlockedPlanner';

interface Props {
  credentialId: string;
  onRenew(): void;
  onBack(): void;
}

export function PlannerScreen({ credentialId, onRenew, onBack }: Props): ReactElement {
  const row = useAppSelector((state) => selectCredentialRow(state, credentialId));
  const currentDate = useAppSelector(selectCurrentDate);
  const isUnlocked = useAppSelector((state) => canUsePlanner(selectRecords(state), credentialId));
  if (!row) return <DeletedRecordScreen onBack={onBack} />;

  const expiryDate = row.currentPeriod?.expiryDate;
  if (row.isArchived || !expiryDate) {
    return (
      <Screen header={<NavigationBar title="Renewal planner" onBack={onBack} />}>
        <EmptyState
          icon={CalendarOff}
          title="No renewal to plan"
          message={
            row.isArchived
              ? 'Unarchive this credential to plan its renewal.'
              : 'Add an expiry date to this credential to plan its renewal.'
          }
        >
          <Button label="Go back" onPress={onBack} />
        </EmptyState>
      </Screen>
    );
  }

  const plannerProps = { row, expiryDate, currentDate, onBack };
  return isUnlocked ? (
    <UnlockedPlanner {...plannerProps} onRenew={onRenew} />
  ) : (
    <LockedPlanner {...plannerProps} />
  );
}
