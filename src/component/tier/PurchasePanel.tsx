import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PackageId } from '../../api/Billing';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { spacing, useTheme } from '../common/theme';
import type { LegalPage } from '../legal/legalDocuments';
import { PackageOptions } from './PackageOptions';
import { STORE_NAME } from './storeName';
import type { BillingRequest } from './useBillingRequest';
import type { PackagesQuery } from './usePackages';

interface Props {
  query: PackagesQuery;
  request: BillingRequest;
  selectedId: PackageId;
  onSelect(packageId: PackageId): void;
  onOpenLegal(page: LegalPage): void;
}

export function PurchasePanel({ query, onOpenLegal, ...optionProps }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.panel}>
      {query.status === 'loading' && (
        <Card style={styles.loadingCard}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text tone="secondary">Loading plans…</Text>
        </Card>
      )}
      {query.status === 'failed' && (
        <>
          <Banner
            tone="expiring"
            icon={WifiOff}
            title="The plans could not be loaded"
            message={`Prices come from ${STORE_NAME}. Check your connection and try again.`}
          />
          <Button label="Try again" onPress={query.reloadPackages} />
        </>
      )}
      {query.status === 'loaded' && <PackageOptions packages={query.packages} {...optionProps} />}
      <View style={styles.links}>
        <Button variant="text" label="Terms" onPress={() => onOpenLegal('terms')} />
        <Button variant="text" label="Privacy" onPress={() => onOpenLegal('privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  loadingCard: { minHeight: 240, alignItems: 'center', justifyContent: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});
