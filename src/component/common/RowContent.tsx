import type { LucideIcon } from 'lucide-react-native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconTile } from './IconTile';
import { NarrowColumnContext } from './narrowColumn';
import { Text } from './Text';
import { spacing, type Tone } from './theme';

const MAX_INLINE_FONT_SCALE = 1.4;

/** True when the font size or a narrow column moves a row's trailing content under its title. */
export function useIsRowStacked(): boolean {
  const isNarrowColumn = useContext(NarrowColumnContext);
  return useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE || isNarrowColumn;
}

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Moves under the title at large font sizes. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

interface Props extends RowContentProps {
  /** A chevron, switch or check mark. It stays at the end of the row. */
  indicator?: ReactNode;
}

/** The layout that every kind of list row shares. */
export function RowContent({
  title,
  subtitle,
  icon,
  iconTone = 'neutral',
  leading,
  trailing,
  isDestructive,
  indicator,
}: Props): ReactElement {
  const isStacked = useIsRowStacked();
  return (
    <View style={styles.row}>
      {leading}
      {icon && <IconTile icon={icon} tone={isDestructive ? 'expired' : iconTone} />}
      <View style={isStacked ? styles.stackedBody : styles.inlineBody}>
        <View style={isStacked ? styles.stackedText : styles.inlineText}>
          <Text variant="rowTitle" tone={isDestructive ? 'expired' : undefined}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? <View style={!isStacked && styles.inlineTrailing}>{trailing}</View> : null}
      </View>
      {indicator}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  inlineBody: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  stackedText: { alignSelf: 'stretch' },
  inlineText: { flex: 1 },
  inlineTrailing: { maxWidth: '55%' },
});
