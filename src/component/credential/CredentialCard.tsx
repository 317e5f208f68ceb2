import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import { maskIdentifier } from '../../domain/credential/identifierMasking';
import { CATEGORY_LABELS } from '../../domain/credential/labels';
import { joinDetails } from '../../domain/text/joinDetails';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { CATEGORY_ICONS } from '../common/icons';
import { StateBadge } from '../common/StateBadge';
import { Text } from '../common/Text';
import { radius, spacing, useTheme } from '../common/theme';
import { useToast } from '../common/toast/useToast';
import type { IdentifierReveal } from '../hook/useIdentifierReveal';
import { useServices } from '../hook/useServices';
import { CardCountdown, CardPeriod } from './CardPeriod';
import { RevealButton } from './RevealButton';

const RING_RADII = [30, 50, 70, 90, 110];

interface Props {
  row: CredentialRow;
  reveal: IdentifierReveal;
  redactText(text: string): string;
}

/** The credential drawn as a badge on a lanyard. */
export function CredentialCard({ row, reveal, redactText }: Props): ReactElement {
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const showToast = useToast();
  const { category, title, issuer, identifier } = row.credential;
  const CategoryIcon = CATEGORY_ICONS[category];
  const hasIdentifier =
    identifier !== null || row.periods.some((p) => p.supersededDetails?.identifier);

  function copyIdentifier(text: string): void {
    clipboard.copyText(text);
    showToast({ message: 'Number copied' });
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <View aria-hidden style={styles.rings}>
        <Svg width={170} height={170} opacity={0.6}>
          {RING_RADII.map((ringRadius) => (
            <Circle
              key={ringRadius}
              cx={120}
              cy={45}
              r={ringRadius}
              fill="none"
              stroke={colors.onCardMuted}
            />
          ))}
        </Svg>
      </View>
      <View style={[styles.slot, { backgroundColor: colors.background }]} />
      <View style={styles.row}>
        <View style={styles.group}>
          <CategoryIcon size={16} color={colors.onCardSecondary} />
          <Text variant="caption" weight="medium" tone="onCardSecondary">
            {CATEGORY_LABELS[category]}
          </Text>
        </View>
        {row.isArchived ? (
          <Badge label="Archived" tone="neutral" />
        ) : (
          <StateBadge state={row.state} />
        )}
      </View>
      <View>
        <Text role="heading" variant="heading" tone="onCard">
          {redactText(title)}
        </Text>
        <Text tone="onCardSecondary">{redactText(joinDetails(row.holder.name, issuer))}</Text>
      </View>
      <View style={styles.row}>
        {hasIdentifier && (
          <View style={styles.group}>
            {identifier !== null && (
              <Text
                tone="onCard"
                weight="semiBold"
                maxFontSizeMultiplier={1.5}
                style={styles.identifier}
              >
                {reveal.isRevealed ? identifier : maskIdentifier(identifier)}
              </Text>
            )}
            <RevealButton variant="onCard" reveal={reveal} />
          </View>
        )}
        {/* The copy button replaces the countdown, so that revealing keeps the card's height. */}
        {reveal.isRevealed && identifier !== null ? (
          <IconButton
            variant="onCard"
            icon={Copy}
            label="Copy number"
            onPress={() => copyIdentifier(identifier)}
          />
        ) : (
          <CardCountdown period={row.currentPeriod} />
        )}
      </View>
      {row.currentPeriod && <CardPeriod period={row.currentPeriod} state={row.state} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: 18,
    paddingTop: spacing.md,
    borderRadius: radius.credentialCard,
    overflow: 'hidden',
  },
  rings: { position: 'absolute', top: 0, right: 0 },
  slot: { alignSelf: 'center', width: 56, height: 9, borderRadius: radius.pill },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  group: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  identifier: { flexShrink: 1, fontSize: 19, lineHeight: 26, letterSpacing: 1.2 },
});
