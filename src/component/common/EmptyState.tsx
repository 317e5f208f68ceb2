import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { spacing, type Tone } from './theme';

interface Props {
  icon?: LucideIcon;
  iconTone?: Tone;
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  iconTone = 'accent',
  illustration,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      {icon && <IconTile icon={icon} tone={iconTone} size={64} />}
      <View style={styles.text}>
        <Text role="heading" variant={illustration ? 'title' : 'heading'} align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
  },
  text: { width: '100%', maxWidth: 310, gap: spacing.sm },
  message: { fontSize: 16, lineHeight: 23 },
  actions: { width: '100%', maxWidth: 400, gap: spacing.sm },
});
