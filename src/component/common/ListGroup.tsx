import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, useTheme } from './theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with a divider between each pair of direct children. */
export function ListGroup({ children, style }: Props): ReactElement {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View
      style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    >
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.divider, { borderColor: colors.border }]}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  divider: { borderTopWidth: 1 },
});
