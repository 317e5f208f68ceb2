import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { NarrowColumnContext } from './narrowColumn';
import { RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { spacing, useTheme } from './theme';

interface Props extends RowContentProps {
  /** Text shown in place of `trailing`. */
  value?: string;
  onPress?(): void;
  /** Defaults to true for a pressable row with no `trailing` or `action` that is not destructive. */
  hasChevron?: boolean;
  /** A separate control at the end of the row, outside the row's own touch target. */
  action?: ReactNode;
  /** Replaces the chevron. */
  indicator?: ReactNode;
  isSelected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  value,
  onPress,
  hasChevron,
  action,
  indicator,
  isSelected,
  disabled,
  accessibilityLabel,
  trailing,
  ...contentProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const isNarrowColumn = useContext(NarrowColumnContext);
  const isChevronVisible =
    !isNarrowColumn &&
    (hasChevron ?? Boolean(onPress && !trailing && !action && !contentProps.isDestructive));
  const valueText = value !== undefined && (
    <Text weight="medium" align="right" tone={onPress ? 'accent' : 'secondary'}>
      {value}
    </Text>
  );
  const content = (
    <RowContent
      {...contentProps}
      trailing={valueText || trailing}
      indicator={
        indicator ?? (isChevronVisible && <ChevronRight size={18} color={colors.textSecondary} />)
      }
    />
  );
  return (
    <View style={[styles.row, isSelected && { backgroundColor: colors.accentBackground }]}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          aria-selected={isSelected}
          disabled={disabled}
          onPress={() => onPress()}
          style={({ pressed }) => [
            styles.content,
            pressed && { backgroundColor: colors.surfaceMuted },
            disabled && styles.disabled,
          ]}
        >
          {content}
        </Pressable>
      ) : (
        // A control in `trailing` is unreachable for VoiceOver inside an accessible parent.
        <View
          role="group"
          accessible={!trailing || accessibilityLabel !== undefined}
          aria-label={accessibilityLabel}
          style={styles.content}
        >
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  disabled: { opacity: 0.5 },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
});
