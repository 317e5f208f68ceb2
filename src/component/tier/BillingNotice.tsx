import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Banner } from '../common/Banner';
import { ErrorBanner } from '../common/ErrorBanner';
import type { Tone } from '../common/theme';
import { useAnnouncement } from '../common/useAnnouncement';
import { STORE_NAME } from './storeName';
import type { BillingOutcome, BillingRequest } from './useBillingRequest';

interface Notice {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
}

const NOTICES: Record<BillingOutcome, Notice> = {
  purchased: { tone: 'ready', icon: CircleCheck, title: 'Welcome to Lanyard Pro' },
  restored: { tone: 'ready', icon: CircleCheck, title: 'Lanyard Pro restored' },
  pending: {
    tone: 'expiring',
    icon: Clock,
    title: 'Waiting for approval',
    message: 'Once the payment is approved, open Lanyard and Pro will start.',
  },
  cancelled: {
    tone: 'neutral',
    icon: Info,
    title: 'Purchase cancelled',
    message: 'You have not been charged.',
  },
  refused: {
    tone: 'expired',
    icon: CircleAlert,
    title: 'The purchase was declined',
    message: `Check your payment method in ${STORE_NAME}, then try again.`,
  },
  nothingToRestore: {
    tone: 'neutral',
    icon: Info,
    title: 'Nothing to restore',
    message: `The account you use with ${STORE_NAME} has no active subscription.`,
  },
};

export function getOutcomeTitle(outcome: BillingOutcome): string {
  return NOTICES[outcome].title;
}

/** The result of the last purchase or restore. */
export function BillingNotice({ request }: { request: BillingRequest }): ReactElement {
  const notice = request.outcome && NOTICES[request.outcome];
  // `Banner` announces the error tone itself.
  useAnnouncement(notice?.tone === 'expired' ? null : notice?.title);
  return notice ? <Banner {...notice} /> : <ErrorBanner message={request.errorMessage} />;
}
