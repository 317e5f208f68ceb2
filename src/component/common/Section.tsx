import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';
import { spacing } from './theme';

interface Props extends SectionHeaderProps {
  children: ReactNode;
}

export function Section({ children, ...headerProps }: Props): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
