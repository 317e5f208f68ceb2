import type { ReactNode } from 'react';
import { ExportScreen } from '../../component/export/ExportScreen';
import type { CalendarDate } from '../../domain/date/types';
import { RootStack } from '../rootStack';
import type { RootScreenProps } from '../routeTypes';

export type ExportRouteParams = {
  Export: { holderIds?: string[]; asOfDate?: CalendarDate } | undefined;
};

function ExportRoute({ navigation, route }: RootScreenProps<'Export'>): ReactNode {
  return (
    <ExportScreen
      initialHolderIds={route.params?.holderIds}
      initialAsOfDate={route.params?.asOfDate}
      onBack={navigation.goBack}
      onAddHolder={() => navigation.navigate('HolderForm', {})}
    />
  );
}

export function renderExportRoutes(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Export" component={ExportRoute} />
    </RootStack.Group>
  );
}
