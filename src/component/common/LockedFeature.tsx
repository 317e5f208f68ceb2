import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from './Badge';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { spacing } from './theme';

interface Props {
  title: string;
  message: string;
  benefits: readonly string[];
  onUpgrade(): void;
  /** A preview of the feature. It takes no touches and is hidden from screen readers. */
  children?: ReactNode;
}

export function LockedFeature({
  title,
  message,
  benefits,
  onUpgrade,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.group}>
        <Badge tone="card" icon={Lock} label="Lanyard Pro" />
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text tone="secondary">{message}</Text>
      </View>
      {children ? (
        <View aria-hidden style={styles.preview}>
          {children}
        </View>
      ) : null}
      <View style={styles.group}>
        {benefits.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <IconTile icon={Check} tone="accent" size={32} />
            <Text weight="medium" style={styles.benefitText}>
              {benefit}
            </Text>
          </View>
        ))}
      </View>
      <Button label="See Lanyard Pro" onPress={onUpgrade} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  group: { gap: spacing.sm },
  preview: { gap: spacing.sm, pointerEvents: 'none' },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
