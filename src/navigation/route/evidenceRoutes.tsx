import type { ReactElement, ReactNode } from 'react';
import { EvidenceDetailScreen } from '../../component/evidence/EvidenceDetailScreen';
import { EvidenceFormSheet } from '../../component/evidence/EvidenceFormSheet';
import { MODAL_OPTIONS, RootStack } from '../rootStack';
import type { RootScreenProps } from '../routeTypes';

export type EvidenceRouteParams = {
  EvidenceForm: { credentialId: string; groupId?: string };
  EvidenceDetail: { credentialId: string; groupId: string; version?: number };
};

function EvidenceFormRoute({ navigation, route }: RootScreenProps<'EvidenceForm'>): ReactElement {
  return <EvidenceFormSheet {...route.params} onClose={navigation.goBack} />;
}

function EvidenceDetailRoute({
  navigation,
  route,
}: RootScreenProps<'EvidenceDetail'>): ReactElement {
  const { credentialId, groupId } = route.params;
  return (
    <EvidenceDetailScreen
      {...route.params}
      onReplace={() => navigation.navigate('EvidenceForm', { credentialId, groupId })}
      onOpenVersion={(version) =>
        navigation.push('EvidenceDetail', { credentialId, groupId, version })
      }
      onClose={navigation.goBack}
    />
  );
}

export function renderEvidenceRoutes(): ReactNode {
  return (
    <RootStack.Group screenOptions={MODAL_OPTIONS}>
      <RootStack.Screen name="EvidenceForm" component={EvidenceFormRoute} />
      <RootStack.Screen name="EvidenceDetail" component={EvidenceDetailRoute} />
    </RootStack.Group>
  );
}
