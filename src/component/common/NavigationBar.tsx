import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing } from './theme';

interface Props {
  title?: string;
  onBack?(): void;
  onClose?(): void;
  leading?: ReactNode;
  actions?: ReactNode;
}

/** The top row of a pushed or modal page. Its parent supplies the gutters. */
export function NavigationBar({ title, onBack, onClose, leading, actions }: Props): ReactElement {
  const hasTitle = title !== undefined;
  return (
    <View style={styles.bar}>
      <View style={[styles.side, hasTitle && !leading ? styles.balancedSide : styles.flexibleSide]}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
        {leading}
      </View>
      {hasTitle && (
        <Text
          role="heading"
          variant="rowTitle"
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.actions, hasTitle && !actions && styles.balancedSide]}>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  balancedSide: { width: MIN_TOUCH_SIZE },
  flexibleSide: { flex: 1 },
  actions: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});
