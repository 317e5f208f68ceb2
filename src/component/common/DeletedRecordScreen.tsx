import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';

/** Stands in for a page whose record was deleted from a screen opened over it. */
export function DeletedRecordScreen({ onBack }: { onBack?(): void }): ReactElement {
  return (
    <Screen header={<NavigationBar onBack={onBack} />}>
      <EmptyState icon={SearchX} title="No longer here" message="This record has been deleted.">
        {onBack && <Button label="Go back" onPress={onBack} />}
      </EmptyState>
    </Screen>
  );
}
