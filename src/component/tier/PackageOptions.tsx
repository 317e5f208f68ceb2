import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BillingPackage, PackageId } from '../../api/Billing';
import { Button } from '../common/Button';
import { RadioRow } from '../common/RadioRow';
import { Text } from '../common/Text';
import { radius, spacing, useTheme } from '../common/theme';
import { describePackage } from './describePackage';
import type { BillingRequest } from './useBillingRequest';

const DISPLAY_ORDER: PackageId[] = ['annual', 'monthly'];

interface Props {
  packages: BillingPackage[];
  request: BillingRequest;
  selectedId: PackageId;
  onSelect(packageId: PackageId): void;
}

/** The plans, the purchase button and the terms of the selected plan. */
export function PackageOptions({
  packages,
  request,
  selectedId,
  onSelect,
}: Props): ReactElement | null {
  const { colors } = useTheme();
  const selectedPackage = packages.find(({ id }) => id === selectedId) ?? packages[0];
  if (!selectedPackage) return null;

  const orderedPackages = DISPLAY_ORDER.flatMap((id) => packages.filter((item) => item.id === id));
  const { actionLabel, terms } = describePackage(selectedPackage);
  const isPurchasing = request.pendingKind === 'purchase';
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.options}>
        {orderedPackages.map((billingPackage) => {
          const { name, summary, price } = describePackage(billingPackage);
          const isSelected = billingPackage === selectedPackage;
          return (
            <View
              key={billingPackage.id}
              style={[
                styles.option,
                { backgroundColor: colors.surface, borderColor: colors.border },
                isSelected && [styles.selectedOption, { borderColor: colors.accent }],
              ]}
            >
              <RadioRow
                title={name}
                subtitle={summary}
                trailing={<Text variant="rowTitle">{price}</Text>}
                isSelected={isSelected}
                disabled={isPurchasing && !isSelected}
                onPress={() => onSelect(billingPackage.id)}
              />
            </View>
          );
        })}
      </View>
      <Button
        label={isPurchasing ? 'Waiting for the store' : actionLabel}
        isLoading={isPurchasing}
        disabled={request.pendingKind === 'restore'}
        onPress={() => request.startPurchase(selectedPackage.id)}
      />
      <Text variant="caption" tone="secondary" align="center">
        {terms}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, marginBottom: spacing.xs },
  // The padding offsets the wider border of the selected option, so the content stays in position.
  option: { padding: 1, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  selectedOption: { padding: 0, borderWidth: 2 },
});
