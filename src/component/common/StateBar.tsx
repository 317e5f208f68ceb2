import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CREDENTIAL_STATES, type StateCounts } from '../../domain/credential/credentialState';
import { STATE_LABELS } from '../../domain/credential/labels';
import { formatNumber } from '../../domain/text/formatCount';
import { STATE_ICONS } from './icons';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';

/** A bar split by state, above a legend. Renders nothing when every count is 0. */
export function StateBar({ counts }: { counts: StateCounts }): ReactElement | null {
  const { colors } = useTheme();
  const states = CREDENTIAL_STATES.filter((state) => counts[state] > 0);
  if (states.length === 0) return null;
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        {states.map((state) => (
          <View
            key={state}
            style={[
              styles.segment,
              { flexGrow: counts[state], backgroundColor: colors.tone[state].chart },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {states.map((state) => {
          const Icon = STATE_ICONS[state];
          return (
            <View key={state} style={styles.legendItem}>
              <Icon size={14} color={colors.tone[state].text} />
              <Text variant="label" tone={state}>
                {`${formatNumber(counts[state])} ${STATE_LABELS[state].toLowerCase()}`}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 6, height: 6, borderRadius: radius.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
