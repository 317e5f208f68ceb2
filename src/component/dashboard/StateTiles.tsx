import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  CREDENTIAL_STATES,
  type CredentialState,
  type StateCounts,
} from '../../domain/credential/credentialState';
import { STATE_LABELS } from '../../domain/credential/labels';
import { formatNumber } from '../../domain/text/formatCount';
import { STATE_ICONS } from '../common/icons';
import { Text } from '../common/Text';
import { PRESSED_OPACITY, radius, spacing, useTheme } from '../common/theme';

const STATE_PAIRS = [CREDENTIAL_STATES.slice(0, 2), CREDENTIAL_STATES.slice(2)];
const MIN_TILE_WIDTH = 76;
const DIGIT_WIDTH = 14;
const ICON_AND_PADDING_WIDTH = 44;

interface Props {
  counts: StateCounts;
  selectedState: CredentialState | null;
  onSelectState(state: CredentialState | null): void;
}

/** The four counts, which also filter the queue. They wrap into two pairs when space is short. */
export function StateTiles({ counts, selectedState, onSelectState }: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const digitCount = formatNumber(Math.max(...Object.values(counts))).length;
  const tileWidth = Math.max(MIN_TILE_WIDTH, ICON_AND_PADDING_WIDTH + digitCount * DIGIT_WIDTH);

  function renderTile(state: CredentialState): ReactElement {
    const Icon = STATE_ICONS[state];
    const isSelected = state === selectedState;
    // A red zero would read as a problem.
    const toneName = counts[state] > 0 || isSelected ? state : 'neutral';
    const tone = colors.tone[toneName];
    return (
      <Pressable
        key={state}
        role="button"
        aria-label={`${formatNumber(counts[state])} ${STATE_LABELS[state]}`}
        aria-selected={isSelected}
        onPress={() => onSelectState(isSelected ? null : state)}
        style={({ pressed }) => [
          styles.tile,
          isSelected
            ? { backgroundColor: tone.background, borderColor: tone.text }
            : { backgroundColor: colors.surface, borderColor: colors.border },
          pressed && styles.pressed,
        ]}
      >
        <View style={styles.countRow}>
          <Text variant="heading" tone={toneName}>
            {formatNumber(counts[state])}
          </Text>
          <Icon size={16} color={tone.text} />
        </View>
        <Text variant="caption" weight="medium" tone={isSelected ? state : 'secondary'}>
          {STATE_LABELS[state]}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.tiles}>
      {STATE_PAIRS.map((states) => (
        <View key={states[0]} style={[styles.pair, { flexBasis: 2 * tileWidth * fontScale }]}>
          {states.map(renderTile)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pair: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  tile: { flex: 1, padding: 10, borderWidth: 1, borderRadius: radius.card },
  countRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  pressed: { opacity: PRESSED_OPACITY },
});
