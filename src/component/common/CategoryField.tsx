import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LABELS } from '../../domain/credential/labels';
import { CATEGORIES, type Category } from '../../domain/record/types';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { FieldLabel } from './FieldLabel';
import { CATEGORY_ICONS } from './icons';

interface Props {
  value: Category;
  onChange(value: Category): void;
}

export function CategoryField({ value, onChange }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <FieldLabel label="Category" />
      <ChipRow style={styles.row}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={CATEGORY_LABELS[category]}
            icon={CATEGORY_ICONS[category]}
            isSelected={category === value}
            onPress={() => onChange(category)}
            isStretched
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 3 },
  row: { columnGap: 6 },
});
