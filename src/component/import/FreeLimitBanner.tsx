import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { ImportPlan } from '../../domain/import/planImport';
import { countEntries } from '../../domain/record/shardedCollection';
import { formatCount } from '../../domain/text/formatCount';
import {
  FREE_CREDENTIAL_LIMIT,
  FREE_HOLDER_LIMIT,
  hasProFeatures,
} from '../../domain/tier/tierPolicy';
import { selectRecords } from '../../store/selectors';
import { Banner } from '../common/Banner';
import { useAppSelector } from '../hook/storeHooks';

/** Says in advance that confirming will open the paywall. */
export function FreeLimitBanner({ plan }: { plan: ImportPlan }): ReactElement | null {
  const records = useAppSelector(selectRecords);
  if (hasProFeatures(records) || plan.outcomeCounts.new === 0) return null;
  const credentialCount = countEntries(records.credentials) + plan.outcomeCounts.new;
  const holderCount = countEntries(records.holders) + plan.newHolderCount;
  const isPastHolderLimit = plan.newHolderCount > 0 && holderCount > FREE_HOLDER_LIMIT;
  if (!isPastHolderLimit && credentialCount <= FREE_CREDENTIAL_LIMIT) return null;
  return (
    <Banner
      tone="accent"
      icon={Lock}
      title="This import needs Lanyard Pro"
      message={`The free plan holds ${formatCount(FREE_HOLDER_LIMIT, 'holder')} and ${FREE_CREDENTIAL_LIMIT} credentials. You would have ${formatCount(holderCount, 'holder')} and ${formatCount(credentialCount, 'credential')}.`}
    />
  );
}
