import { useMemo, type ReactNode } from 'react';
import {
  HolderDetailScreen,
  type HolderDetailCallbacks,
} from '../../component/holder/HolderDetailScreen';
import { HolderFormScreen } from '../../component/holder/HolderFormScreen';
import { MODAL_OPTIONS, RootStack } from '../rootStack';
import type { Navigate, RootScreenProps } from '../routeTypes';

export type HolderRouteParams = {
  HolderDetail: { holderId: string };
  /** With `isFromHoldersTab`, that tab selects the saved holder. */
  HolderForm: { holderId?: string; isFromHoldersTab?: boolean };
};

interface HolderDetailPaneProps {
  navigate: Navigate;
  holderId: string;
  onBack?(): void;
}

export function HolderDetailPane({ navigate, holderId, onBack }: HolderDetailPaneProps): ReactNode {
  const callbacks = useMemo<HolderDetailCallbacks>(
    () => ({
      onEdit: () => navigate('HolderForm', { holderId }),
      onExport: () => navigate('Export', { holderIds: [holderId] }),
      onAddCredential: () => navigate('CredentialForm', { holderId }),
      onOpenCredential: (credentialId) => navigate('CredentialDetail', { credentialId }),
      onApplyTemplate: (templateId) =>
        navigate('TemplateApply', { templateId, holderIds: [holderId] }),
    }),
    [navigate, holderId],
  );
  return <HolderDetailScreen holderId={holderId} onBack={onBack} {...callbacks} />;
}

function HolderDetailRoute({ navigation, route }: RootScreenProps<'HolderDetail'>): ReactNode {
  return (
    <HolderDetailPane
      navigate={navigation.navigate}
      holderId={route.params.holderId}
      onBack={navigation.goBack}
    />
  );
}

function HolderFormRoute({ navigation, route }: RootScreenProps<'HolderForm'>): ReactNode {
  function closeAfterSave(holderId: string): void {
    if (!route.params.isFromHoldersTab) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Holders', params: { holderId } });
  }
  return (
    <HolderFormScreen
      holderId={route.params.holderId}
      onSaved={closeAfterSave}
      onClose={navigation.goBack}
    />
  );
}

export function renderHolderRoutes(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="HolderDetail" component={HolderDetailRoute} />
      <RootStack.Screen name="HolderForm" component={HolderFormRoute} options={MODAL_OPTIONS} />
    </RootStack.Group>
  );
}
