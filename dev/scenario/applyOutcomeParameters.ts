import { createPromotionAdGate } from '../../src/api/promotionAdGate';
import { SCHEMA_VERSION, SCHEMA_VERSION_KEY } from '../../src/api/repository/storageKeys';
import type { FakeServices } from '../createFakeServices';

type Outcomes = Record<string, (services: FakeServices) => unknown>;

/** Each URL parameter, with its values and their effect on the fakes. */
const OUTCOMES: Record<string, Outcomes> = {
  billing: {
    pro: ({ billing }) => (billing.isPro = true),
    expired: ({ billing }) => Object.assign(billing, { isPro: false, isTrialEligible: false }),
    noTrial: ({ billing }) => (billing.isTrialEligible = false),
    offline: ({ billing }) => (billing.connection = 'offline'),
    unresponsive: ({ billing }) => (billing.connection = 'unresponsive'),
    pending: ({ billing }) => (billing.purchaseOutcome = 'pending'),
    cancelled: ({ billing }) => (billing.purchaseOutcome = 'cancelled'),
    refused: ({ billing }) => (billing.purchaseOutcome = 'refused'),
  },
  ad: {
    earned: ({ adGate }) => (adGate.outcome = 'earned'),
    dismissed: ({ adGate }) => (adGate.outcome = 'dismissed'),
    failsToLoad: ({ adGate }) => (adGate.outcome = 'failsToLoad'),
    neverLoads: ({ adGate }) => (adGate.outcome = 'neverLoads'),
  },
  permission: {
    denied: ({ notifier }) => (notifier.permission = 'denied'),
    undetermined: ({ notifier }) => (notifier.permission = 'undetermined'),
    channelBlocked: ({ notifier }) => (notifier.permission = 'channelBlocked'),
    hibernation: ({ notifier }) => (notifier.canHibernate = true),
  },
  storage: {
    readFailure: ({ keyValueStore }) => (keyValueStore.shouldFailReads = true),
    writeFailure: ({ keyValueStore }) => (keyValueStore.shouldFailWrites = true),
    full: ({ keyValueStore }) => (keyValueStore.isFull = true),
    corrupt: ({ keyValueStore }) => keyValueStore.values.set('credentials/0', '{"'),
    newerSchema: ({ keyValueStore }) =>
      keyValueStore.values.set(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION + 1)),
  },
};

export function applyOutcomeParameters(services: FakeServices, parameters: URLSearchParams): void {
  // Without `ad`, the preview shows the promotion that the release shows.
  if (!parameters.has('ad')) Object.assign(services, { adGate: createPromotionAdGate() });

  for (const [name, outcomes] of Object.entries(OUTCOMES)) {
    const value = parameters.get(name);
    if (value === null) continue;
    const applyOutcome = outcomes[value];
    if (!applyOutcome) {
      throw new Error(`Unknown ${name}=${value}. Expected ${Object.keys(outcomes).join(', ')}.`);
    }
    applyOutcome(services);
  }
}
