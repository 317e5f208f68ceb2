import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from './theme';

const MIN_FIELD_WIDTH = 160;

/** Puts fields side by side, and stacks them when the width or the font size requires it. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const fields = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {fields.map((field) => (
        <View key={field.key} style={[styles.cell, { flexBasis }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});
