import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NarrowColumnContext } from './narrowColumn';
import { Text } from './Text';
import { spacing } from './theme';

interface Props {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The large title row of a tab. Its parent supplies the gutters. */
export function TabHeader({ title, subtitle, actions }: Props): ReactElement {
  const isNarrowColumn = useContext(NarrowColumnContext);
  return (
    <View style={styles.header}>
      <View style={[styles.text, isNarrowColumn && styles.narrowText]}>
        <Text role="heading" variant={isNarrowColumn ? 'heading' : 'title'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingLeft: spacing.xs },
  narrowText: { flexBasis: 100 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
