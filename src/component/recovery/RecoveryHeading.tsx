import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { spacing, type Tone } from '../common/theme';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

export function RecoveryHeading({ icon, tone, title, message }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text tone="secondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  title: { paddingTop: spacing.sm },
});
