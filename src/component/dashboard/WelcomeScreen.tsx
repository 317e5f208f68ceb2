import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { LanyardIllustration } from '../common/LanyardIllustration';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { spacing, useTheme } from '../common/theme';

/** In points at the default font size. A shorter window would scroll the main button out of view. */
const MIN_HEIGHT_FOR_INLINE_BUTTON = 660;
const SMALL_ILLUSTRATION_SIZE = 130;

interface Props {
  onAddHolder(): void;
  onImport(): void;
  onRestore(): void;
}

export function WelcomeScreen({ onAddHolder, onImport, onRestore }: Props): ReactElement {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < MIN_HEIGHT_FOR_INLINE_BUTTON;
  const mainButton = <Button label="Add your first holder" onPress={onAddHolder} />;
  return (
    <Screen hasBottomInset={false} footer={isShort && mainButton}>
      <EmptyState
        illustration={<LanyardIllustration size={isShort ? SMALL_ILLUSTRATION_SIZE : undefined} />}
        title="Know what expires, before it does"
        message="Keep licenses, insurance and training in one place. Start with yourself or someone on your team."
      >
        {!isShort && mainButton}
        <View style={styles.row}>
          <Button variant="text" label="Import a spreadsheet" onPress={onImport} />
          <Button variant="text" label="Restore a backup" onPress={onRestore} />
        </View>
        <View style={styles.privacyNote}>
          <Lock size={14} color={colors.textSecondary} />
          <Text variant="caption" tone="secondary" style={styles.privacyText}>
            No account, no tracking. Works offline.
          </Text>
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
