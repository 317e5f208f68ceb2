import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PackageId } from '../../api/Billing';
import type { PaywallReason } from '../../domain/tier/paywallReason';
import { selectIsPro } from '../../store/selectors';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ModalPage } from '../common/ModalPage';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { useToast } from '../common/toast/useToast';
import { useAppSelector } from '../hook/storeHooks';
import type { LegalPage } from '../legal/legalDocuments';
import { BillingNotice, getOutcomeTitle } from './BillingNotice';
import { HEADLINES, PRO_BENEFITS } from './paywallCopy';
import { PurchasePanel } from './PurchasePanel';
import { useBillingRequest } from './useBillingRequest';
import { usePackages } from './usePackages';

/** In points at the default font size. In a shorter window the panel scrolls with the content. */
const MIN_PINNED_PANEL_WINDOW_HEIGHT = 640;

interface Props {
  reason: PaywallReason;
  onOpenLegal(page: LegalPage): void;
  onClose(): void;
}

/** Closes itself once the user has Pro, by a purchase, a restore or a later approval. */
export function PaywallScreen({ reason, onOpenLegal, onClose }: Props): ReactElement {
  const showToast = useToast();
  const isFocused = useIsFocused();
  const isPro = useAppSelector(selectIsPro);
  const { height, fontScale } = useWindowDimensions();
  const query = usePackages();
  const request = useBillingRequest();
  const [selectedId, setSelectedId] = useState<PackageId>('monthly');

  // The form that opened the paywall stays mounted, and its field would keep the keyboard open.
  useEffect(() => Keyboard.dismiss(), []);

  const closeWithConfirmation = useEffectEvent(() => {
    onClose();
    const outcome = request.outcome === 'restored' ? 'restored' : 'purchased';
    showToast({ message: getOutcomeTitle(outcome) });
  });
  const isComplete = isPro && isFocused && request.pendingKind === null;
  useEffect(() => {
    if (isComplete) closeWithConfirmation();
  }, [isComplete]);

  const { title, subtitle } = HEADLINES[reason];
  const isPanelPinned = height / fontScale >= MIN_PINNED_PANEL_WINDOW_HEIGHT;
  const hasNotice = request.outcome !== null || request.errorMessage !== null;
  const panel = (
    <PurchasePanel
      query={query}
      request={request}
      selectedId={selectedId}
      onSelect={setSelectedId}
      onOpenLegal={onOpenLegal}
    />
  );
  return (
    <ModalPage
      accessibilityLabel="Lanyard Pro"
      onClose={onClose}
      actions={
        <Button
          variant="text"
          label="Restore"
          isLoading={request.pendingKind === 'restore'}
          disabled={request.pendingKind === 'purchase'}
          onPress={request.startRestore}
          style={styles.restoreButton}
        />
      }
      footer={
        (isPanelPinned || hasNotice) && (
          <>
            <BillingNotice request={request} />
            {isPanelPinned && panel}
          </>
        )
      }
    >
      <View style={styles.headline}>
        <Badge tone="card" label="Lanyard Pro" style={styles.badge} />
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="secondary">{subtitle}</Text>
      </View>
      <View style={styles.benefits}>
        {PRO_BENEFITS.map(({ icon, label }) => (
          <View key={label} style={styles.benefit}>
            <IconTile icon={icon} tone="accent" size={32} />
            <Text weight="medium" style={styles.benefitLabel}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {!isPanelPinned && panel}
    </ModalPage>
  );
}

const styles = StyleSheet.create({
  restoreButton: { marginRight: -spacing.sm },
  headline: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  badge: { marginBottom: spacing.xs },
  benefits: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitLabel: { flex: 1 },
});
