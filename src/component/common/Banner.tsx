import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { radius, spacing, useTheme, type Tone } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  /** `expired` is the error tone: screen readers announce the text. */
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  actionLabel?: string;
  onAction?(): void;
  onDismiss?(): void;
  children?: ReactNode;
}

export function Banner({
  tone,
  icon: Icon,
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
  children,
}: Props): ReactElement {
  const { text: color, background } = useTheme().colors.tone[tone];
  const isError = tone === 'expired';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <View style={[styles.row, onDismiss && styles.dismissibleRow]}>
        {Icon && (
          <View style={styles.icon}>
            <Icon size={18} color={color} />
          </View>
        )}
        <View accessible role={isError ? 'alert' : undefined} style={styles.text}>
          {title !== undefined && (
            <Text variant="rowTitle" tone={tone === 'neutral' ? undefined : tone}>
              {title}
            </Text>
          )}
          {message !== undefined && <Text>{message}</Text>}
        </View>
      </View>
      {children}
      {actionLabel !== undefined && onAction && (
        <ChipRow style={Icon && styles.indentedAction}>
          <Chip label={actionLabel} onPress={onAction} />
        </ChipRow>
      )}
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton variant="plain" icon={X} label="Dismiss" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, padding: 14, borderRadius: radius.card },
  row: { flexDirection: 'row', gap: spacing.sm },
  dismissibleRow: { paddingRight: spacing.xxl },
  icon: { paddingTop: 1 },
  text: { flex: 1, gap: 2 },
  indentedAction: { paddingLeft: 26 },
  dismissButton: { position: 'absolute', top: 2, right: 2 },
});
