import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectActiveHolders, selectIsPro } from '../../store/selectors';
import { Banner } from '../common/Banner';
import { spacing } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';
import { useOpenPaywall } from '../hook/usePaywall';

/** Explains the free tier to a user who kept a team after a subscription expiry or a restore. */
export function FreeTierBanner(): ReactNode {
  const openPaywall = useOpenPaywall();
  const isPro = useAppSelector(selectIsPro);
  const hasTeam = useAppSelector((state) => selectActiveHolders(state).length > 1);
  if (isPro || !hasTeam) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="neutral"
        icon={Lock}
        title="You are on the free plan"
        message="Your holders are kept and stay editable. Each credential gets one reminder, and the grid and exports need Lanyard Pro."
        actionLabel="See Lanyard Pro"
        onAction={() => openPaywall('holderLimit')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.sm } });
