import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { formatCount, formatNumber } from '../../domain/text/formatCount';
import { selectUndoableImport } from '../../store/import/importActions';
import type { CompletedImport } from '../../store/import/lastImportSlice';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { useAppSelector } from '../hook/storeHooks';
import { ImportPage } from './ImportPage';
import { CHANGE_DISPLAYS } from './outcomes';

interface Props {
  completed: CompletedImport;
  errorCount: number;
  onBack(): void;
  onUndo(): void;
}

export function FinishedStep({ completed, errorCount, onBack, onUndo }: Props): ReactElement {
  const canUndo = useAppSelector(selectUndoableImport) === completed;
  const { outcomeCounts, newHolderCount } = completed;
  return (
    <ImportPage onBack={onBack} footer={<Button label="Done" onPress={onBack} />}>
      <EmptyState
        icon={CircleCheck}
        iconTone="ready"
        title="Import finished"
        message="Import this file again whenever it changes. Only what is new comes in."
      >
        <ListGroup>
          {newHolderCount > 0 && (
            <ListRow
              icon={Users}
              iconTone="accent"
              title={formatCount(newHolderCount, 'new holder')}
            />
          )}
          {CHANGE_DISPLAYS.filter(({ outcome }) => outcomeCounts[outcome] > 0).map(
            ({ outcome, icon, tone, formatTitle }) => (
              <ListRow
                key={outcome}
                icon={icon}
                iconTone={tone}
                title={formatTitle(outcomeCounts[outcome])}
              />
            ),
          )}
          {errorCount > 0 && (
            <ListRow
              icon={TriangleAlert}
              iconTone="expired"
              title={`${formatNumber(errorCount)} left out`}
              subtitle="Fix the file and import it again"
            />
          )}
        </ListGroup>
        {canUndo && <Button variant="text" label="Undo this import" onPress={onUndo} />}
      </EmptyState>
    </ImportPage>
  );
}
