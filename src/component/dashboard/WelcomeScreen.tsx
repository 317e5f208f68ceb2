import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { LanyardIllustration } from '../common/LanyardIllustration';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { spacing, useTheme } from '../common/theme';

interface Props {
  onAddHolder(): void;
  onImport(): void;
  onRestore(): void;
}

export function WelcomeScreen({ onAddHolder, onImport, onRestore }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Screen hasBottomInset={false}>
      <EmptyState
        illustration={<LanyardIllustration />}
        title="Know what expires, before it does"
        message="Keep licenses, insurance and training in one place. Start with yourself or someone on your team."
      >
        <Button label="Add your first holder" onPress={onAddHolder} />
        <View style={styles.row}>
          <Button variant="text" label="Import a spreadsheet" onPress={onImport} />
          <Button variant="text" label="Restore a backup" onPress={onRestore} />
        </View>
        <View style={[styles.row, styles.privacyNote]}>
          <Lock size={14} color={colors.textSecondary} />
          <Text variant="caption" tone="secondary" align="center">
            No account, no tracking. Works offline.
          </Text>
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  privacyNote: { gap: 6, marginTop: spacing.sm },
});
