import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  isOptional?: boolean;
}

export function FieldLabel({ label, isOptional }: Props): ReactElement {
  return (
    <Text variant="label" style={styles.label}>
      {label}
      {isOptional && (
        <Text variant="caption" tone="secondary">
          {' optional'}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: 2 } });
