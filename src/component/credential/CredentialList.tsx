import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import { formatNumber } from '../../domain/text/formatCount';
import { selectCurrentDate } from '../../store/selectors';
import { SectionHeader } from '../common/SectionHeader';
import { spacing } from '../common/theme';
import { useLayout } from '../common/useLayout';
import { useAppSelector } from '../hook/storeHooks';
import { CredentialListRow } from './CredentialListRow';

/** In points at the default font size. */
/** Points of rows kept mounted beyond each edge of the window. */
const DRAW_DISTANCE = 250;
const MIN_WIDTH_WITH_ICONS = 350;

interface Props {
  /** Ranked by risk, with archived rows after the others. */
  rows: readonly CredentialRow[];
  header: ReactElement;
  emptyContent: ReactElement;
  isHolderShown: boolean;
  selectedCredentialId?: string;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: unknown;
  /** Must keep its identity between renders, or every row renders again. */
  onOpenCredential(credentialId: string): void;
}

function getSectionTitle(row: CredentialRow): string {
  if (row.isArchived) return 'Archived';
  return row.state === 'ready' ? 'Ready' : 'Needs attention';
}

function countRowsBySection(rows: readonly CredentialRow[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const row of rows) {
    const title = getSectionTitle(row);
    counts[title] = (counts[title] ?? 0) + 1;
  }
  return counts;
}

/** The virtualized risk queue, under the headings Needs attention, Ready and Archived. */
export function CredentialList({ rows, header, emptyContent, ...props }: Props): ReactElement {
  const currentDate = useAppSelector(selectCurrentDate);
  const isCompact = useLayout() === 'tabletCompact';
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_WITH_ICONS;
  const sectionCounts = useMemo(() => countRowsBySection(rows), [rows]);
  const listRef = useRef<FlashListRef<CredentialRow>>(null);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [props.scrollResetKey]);

  function renderRow({ item: row, index }: ListRenderItemInfo<CredentialRow>): ReactElement {
    const title = getSectionTitle(row);
    const isInSection = (other?: CredentialRow): boolean =>
      other !== undefined && getSectionTitle(other) === title;
    const isFirst = !isInSection(rows[index - 1]);
    return (
      <View style={isFirst && styles.sectionStart}>
        {isFirst && (
          <SectionHeader title={title} trailingText={formatNumber(sectionCounts[title] ?? 0)} />
        )}
        <CredentialListRow
          row={row}
          currentDate={currentDate}
          isHolderShown={props.isHolderShown}
          isIconShown={!isCompact && !isNarrow}
          isSelected={row.credential.id === props.selectedCredentialId}
          isFirst={isFirst}
          isLast={!isInSection(rows[index + 1])}
          onPress={props.onOpenCredential}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      drawDistance={DRAW_DISTANCE}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.credential.id}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      // Anchoring to a row would scroll the list when a filter or a renewal moves that row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  sectionStart: { paddingTop: spacing.lg },
});
