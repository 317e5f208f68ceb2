import type { ReactNode } from 'react';
import type { LegalPage } from '../../component/legal/legalDocuments';
import { LegalScreen } from '../../component/legal/LegalScreen';
import { PlannerScreen } from '../../component/planner/PlannerScreen';
import { PaywallScreen } from '../../component/tier/PaywallScreen';
import type { PaywallReason } from '../../domain/tier/paywallReason';
import { MODAL_OPTIONS, RootStack } from '../rootStack';
import type { RootScreenProps } from '../routeTypes';

export type TierRouteParams = {
  Paywall: { reason: PaywallReason };
  Legal: { page: LegalPage };
  Planner: { credentialId: string };
};

function PaywallRoute({ navigation, route }: RootScreenProps<'Paywall'>): ReactNode {
  return (
    <PaywallScreen
      reason={route.params.reason}
      onOpenLegal={(page) => navigation.navigate('Legal', { page })}
      onClose={navigation.goBack}
    />
  );
}

function LegalRoute({ navigation, route }: RootScreenProps<'Legal'>): ReactNode {
  return <LegalScreen page={route.params.page} onClose={navigation.goBack} />;
}

function PlannerRoute({ navigation, route }: RootScreenProps<'Planner'>): ReactNode {
  const { credentialId } = route.params;
  return (
    <PlannerScreen
      credentialId={credentialId}
      onRenew={() => navigation.navigate('Renewal', { credentialId })}
      onBack={navigation.goBack}
    />
  );
}

export function renderTierRoutes(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Paywall" component={PaywallRoute} options={MODAL_OPTIONS} />
      <RootStack.Screen name="Legal" component={LegalRoute} options={MODAL_OPTIONS} />
      <RootStack.Screen name="Planner" component={PlannerRoute} />
    </RootStack.Group>
  );
}
