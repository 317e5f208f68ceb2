import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VersionChange } from '../../domain/template/describeTemplate';
import { Text } from '../common/Text';
import { spacing, useTheme } from '../common/theme';

const CHANGE_ICONS = { added: Plus, removed: Minus, changed: Pencil };

export function VersionChangeList({
  changes,
}: {
  changes: readonly VersionChange[];
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {changes.map(({ kind, text }) => {
        const Icon = CHANGE_ICONS[kind];
        return (
          <View key={text} style={styles.change}>
            <View style={styles.icon}>
              <Icon size={16} color={colors.textSecondary} />
            </View>
            <Text style={styles.text}>{text}</Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  change: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
