import type { ReactNode } from 'react';
import { TemplateApplyScreen } from '../../component/template/TemplateApplyScreen';
import { TemplateDetailScreen } from '../../component/template/TemplateDetailScreen';
import { TemplateFormScreen } from '../../component/template/TemplateFormScreen';
import type { StartingPointId } from '../../domain/template/startingPoints';
import { MODAL_OPTIONS, RootStack } from '../rootStack';
import type { Navigate, RootScreenProps } from '../routeTypes';

export type TemplateRouteParams = {
  TemplateDetail: { templateId: string };
  TemplateForm: { templateId?: string; startingPointId?: StartingPointId };
  TemplateApply: { templateId: string; holderIds?: string[] };
};

interface TemplateDetailPaneProps {
  navigate: Navigate;
  templateId: string;
  onBack?(): void;
}

export function TemplateDetailPane(props: TemplateDetailPaneProps): ReactNode {
  const { navigate, templateId, onBack } = props;
  return (
    <TemplateDetailScreen
      templateId={templateId}
      onEdit={() => navigate('TemplateForm', { templateId })}
      onApply={(holderIds) => navigate('TemplateApply', { templateId, holderIds })}
      onOpenHolder={(holderId) => navigate('HolderDetail', { holderId })}
      onBack={onBack}
    />
  );
}

function TemplateDetailRoute({ navigation, route }: RootScreenProps<'TemplateDetail'>): ReactNode {
  return (
    <TemplateDetailPane
      navigate={navigation.navigate}
      templateId={route.params.templateId}
      onBack={navigation.goBack}
    />
  );
}

function TemplateFormRoute({ navigation, route }: RootScreenProps<'TemplateForm'>): ReactNode {
  return (
    <TemplateFormScreen
      {...route.params}
      onCreated={(templateId) =>
        navigation.popTo('Tabs', { screen: 'Templates', params: { templateId } })
      }
      onClose={navigation.goBack}
    />
  );
}

function TemplateApplyRoute({ navigation, route }: RootScreenProps<'TemplateApply'>): ReactNode {
  return (
    <TemplateApplyScreen
      {...route.params}
      onAddHolder={() => navigation.navigate('HolderForm', {})}
      onClose={navigation.goBack}
    />
  );
}

export function renderTemplateRoutes(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="TemplateDetail" component={TemplateDetailRoute} />
      <RootStack.Screen name="TemplateForm" component={TemplateFormRoute} options={MODAL_OPTIONS} />
      <RootStack.Screen
        name="TemplateApply"
        component={TemplateApplyRoute}
        options={MODAL_OPTIONS}
      />
    </RootStack.Group>
  );
}
