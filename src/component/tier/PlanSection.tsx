import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { selectIsPro } from '../../store/selectors';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { useAppSelector } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';
import { useServices } from '../hook/useServices';
import { BillingNotice } from './BillingNotice';
import { FreePlanCard, ProPlanCard } from './PlanCards';
import { STORE_NAME } from './storeName';
import { useBillingRequest } from './useBillingRequest';

export function PlanSection(): ReactElement {
  const { billing } = useServices();
  const isPro = useAppSelector(selectIsPro);
  const request = useBillingRequest();
  const runAction = useToastAction();
  // Settings stays mounted, so the tier can change after the restore that the notice describes.
  const isNoticeOutdated = request.outcome === (isPro ? 'nothingToRestore' : 'restored');

  function openManagement(): void {
    void runAction(
      () => billing.openSubscriptionManagement(),
      `Your subscriptions could not be opened. You can find them in ${STORE_NAME}.`,
    );
  }

  // Management is offered on the free tier too: a subscription on hold is repaired there.
  return (
    <Section title="Plan">
      {isPro ? <ProPlanCard /> : <FreePlanCard />}
      <ListGroup>
        <ListRow
          icon={RotateCcw}
          title="Restore purchases"
          value={request.pendingKind === 'restore' ? 'Checking…' : undefined}
          hasChevron={false}
          onPress={request.startRestore}
        />
        <ListRow
          icon={CreditCard}
          title="Manage subscription"
          subtitle={`Opens ${STORE_NAME}`}
          onPress={openManagement}
        />
      </ListGroup>
      {!isNoticeOutdated && <BillingNotice request={request} />}
    </Section>
  );
}
