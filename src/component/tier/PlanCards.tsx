import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countEntries } from '../../domain/record/shardedCollection';
import { formatNumber } from '../../domain/text/formatCount';
import { FREE_CREDENTIAL_LIMIT, FREE_HOLDER_LIMIT } from '../../domain/tier/tierPolicy';
import { selectRecords } from '../../store/selectors';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { spacing, useTheme } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';
import { useOpenPaywall } from '../hook/usePaywall';

interface UsageProps {
  label: string;
  count: number;
  limit: number;
}

function UsageMeter({ label, count, limit }: UsageProps): ReactElement {
  const { colors } = useTheme();
  const isOverLimit = count > limit;
  const usage = isOverLimit ? `${formatNumber(count)} (limit ${limit})` : `${count} of ${limit}`;
  return (
    <View accessible style={styles.meter}>
      <View style={styles.meterLabels}>
        <Text>{label}</Text>
        <Text weight="semiBold">{usage}</Text>
      </View>
      <ProgressBar
        fraction={count / limit}
        color={isOverLimit ? colors.tone.expiring.chart : colors.accent}
      />
    </View>
  );
}

export function FreePlanCard(): ReactElement {
  const openPaywall = useOpenPaywall();
  const holderCount = useAppSelector((state) => countEntries(selectRecords(state).holders));
  const credentialCount = useAppSelector((state) => countEntries(selectRecords(state).credentials));
  const isOverLimit = holderCount > FREE_HOLDER_LIMIT || credentialCount > FREE_CREDENTIAL_LIMIT;
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="rowTitle">Lanyard Free</Text>
        <Text variant="caption" tone="secondary">
          {isOverLimit
            ? 'Everything you saved stays here and can be edited. Adding more needs Pro.'
            : 'Archived and missing credentials count too.'}
        </Text>
      </View>
      <UsageMeter label="Holders" count={holderCount} limit={FREE_HOLDER_LIMIT} />
      <UsageMeter label="Credentials" count={credentialCount} limit={FREE_CREDENTIAL_LIMIT} />
      <Button label="See Lanyard Pro" onPress={() => openPaywall('upgrade')} />
    </Card>
  );
}

export function ProPlanCard(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={[styles.proCard, { backgroundColor: colors.card, borderColor: colors.card }]}>
      <BadgeCheck size={32} color={colors.onCard} />
      <View style={styles.proText}>
        <Text variant="heading" tone="onCard">
          Lanyard Pro
        </Text>
        <Text tone="onCardSecondary">Every feature is unlocked.</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  meter: { gap: spacing.xs },
  meterLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  proCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  proText: { flex: 1 },
});
