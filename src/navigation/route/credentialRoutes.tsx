import type { ReactNode } from 'react';
import {
  CredentialDetailScreen,
  type CredentialDetailCallbacks,
} from '../../component/credential/CredentialDetailScreen';
import { CredentialFormScreen } from '../../component/credential/CredentialFormScreen';
import { RenewalSheet } from '../../component/credential/RenewalSheet';
import { MODAL_OPTIONS, RootStack } from '../rootStack';
import type { Navigate, RootScreenProps } from '../routeTypes';

export type CredentialRouteParams = {
  CredentialDetail: { credentialId: string };
  /** Without either id, the form is the dashboard's, and the dashboard selects what it saves. */
  CredentialForm: { credentialId?: string; holderId?: string };
  Renewal: { credentialId: string };
};

export function createCredentialCallbacks(
  navigate: Navigate,
  credentialId: string,
): CredentialDetailCallbacks {
  return {
    onEdit: () => navigate('CredentialForm', { credentialId }),
    onRenew: () => navigate('Renewal', { credentialId }),
    onOpenPlanner: () => navigate('Planner', { credentialId }),
    onAddEvidence: () => navigate('EvidenceForm', { credentialId }),
    onOpenEvidence: (groupId) => navigate('EvidenceDetail', { credentialId, groupId }),
    onEditReminders: () => navigate('ReminderSchedule', { credentialId }),
    onOpenHolder: (holderId) => navigate('HolderDetail', { holderId }),
  };
}

function CredentialDetailRoute({
  navigation,
  route,
}: RootScreenProps<'CredentialDetail'>): ReactNode {
  const { credentialId } = route.params;
  return (
    <CredentialDetailScreen
      credentialId={credentialId}
      onBack={navigation.goBack}
      {...createCredentialCallbacks(navigation.navigate, credentialId)}
    />
  );
}

function CredentialFormRoute({ navigation, route }: RootScreenProps<'CredentialForm'>): ReactNode {
  function closeAfterSave(credentialId: string): void {
    if (route.params.credentialId ?? route.params.holderId) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Dashboard', params: { credentialId } });
  }
  return (
    <CredentialFormScreen {...route.params} onSaved={closeAfterSave} onClose={navigation.goBack} />
  );
}

function RenewalRoute({ navigation, route }: RootScreenProps<'Renewal'>): ReactNode {
  return <RenewalSheet credentialId={route.params.credentialId} onClose={navigation.goBack} />;
}

export function renderCredentialRoutes(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="CredentialDetail" component={CredentialDetailRoute} />
      <RootStack.Screen
        name="CredentialForm"
        component={CredentialFormRoute}
        options={MODAL_OPTIONS}
      />
      <RootStack.Screen name="Renewal" component={RenewalRoute} options={MODAL_OPTIONS} />
    </RootStack.Group>
  );
}
