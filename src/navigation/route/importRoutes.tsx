import type { ReactElement, ReactNode } from 'react';
import { ImportScreen } from '../../component/import/ImportScreen';
import { RootStack } from '../rootStack';
import type { RootScreenProps } from '../routeTypes';

export type ImportRouteParams = { Import: undefined };

function ImportRoute({ navigation }: RootScreenProps<'Import'>): ReactElement {
  return <ImportScreen onBack={navigation.goBack} />;
}

export function renderImportRoutes(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Import" component={ImportRoute} />
    </RootStack.Group>
  );
}
