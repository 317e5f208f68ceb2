import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatNumber } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import { normalizeText } from '../../domain/text/normalizeText';
import { selectHolders } from '../../store/selectors';
import { Button } from '../common/Button';
import { CheckRow } from '../common/CheckRow';
import { EmptyState } from '../common/EmptyState';
import { GroupedRow } from '../common/GroupedRow';
import { SearchField } from '../common/SearchField';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { spacing } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';

interface Props {
  initialHolderIds: readonly string[];
  /** Receives no `holderIds` when the sheet is dismissed. */
  onClose(holderIds?: string[]): void;
}

export function ExportHolderSheet({ initialHolderIds, onClose }: Props): ReactElement {
  const holders = useAppSelector(selectHolders);
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialHolderIds));
  const [query, setQuery] = useState('');
  const entries = useMemo(() => {
    const initialIds = new Set(initialHolderIds);
    return holders
      .filter((holder) => !holder.archived || initialIds.has(holder.id))
      .map((holder) => ({
        holder,
        searchText: normalizeText(`${holder.name} ${holder.roleLabel ?? ''}`),
      }));
  }, [holders, initialHolderIds]);
  const matches = useMemo(() => {
    const normalizedQuery = normalizeText(query);
    return entries.flatMap((entry) =>
      entry.searchText.includes(normalizedQuery) ? entry.holder : [],
    );
  }, [entries, query]);
  const isEveryMatchSelected = matches.every((holder) => selectedIds.has(holder.id));
  const bulkActionLabel = isEveryMatchSelected ? 'Deselect all' : 'Select all';

  function setSelected(holderIds: readonly string[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    holderIds.forEach((id) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
    setSelectedIds(nextIds);
  }

  const footer = (
    <Button
      label={
        selectedIds.size === 0
          ? 'Choose a holder'
          : `Include ${formatCount(selectedIds.size, 'holder')}`
      }
      disabled={selectedIds.size === 0}
      onPress={() => onClose([...selectedIds])}
    />
  );
  return (
    <Sheet title="Holders" isScrollable={false} footer={footer} onClose={() => onClose()}>
      <SearchField value={query} onChangeText={setQuery} placeholder="Search holders" />
      <View style={styles.list}>
        <SectionHeader
          title={`${formatNumber(selectedIds.size)} of ${formatNumber(entries.length)} selected`}
          actionLabel={matches.length > 0 ? bulkActionLabel : undefined}
          onAction={() =>
            setSelected(
              matches.map(({ id }) => id),
              !isEveryMatchSelected,
            )
          }
        />
        <FlashList
          data={matches}
          extraData={selectedIds}
          keyExtractor={(holder) => holder.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.listContent}
          ListEmptyComponent={
            <EmptyState
              icon={Search}
              title="No matches"
              message="Check the spelling, or try fewer letters."
            />
          }
          renderItem={({ item: holder, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
              <CheckRow
                title={holder.name}
                subtitle={joinDetails(holder.archived && 'Archived', holder.roleLabel)}
                value={selectedIds.has(holder.id)}
                onValueChange={(isSelected) => setSelected([holder.id], isSelected)}
              />
            </GroupedRow>
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  listContent: { paddingBottom: spacing.lg },
});
