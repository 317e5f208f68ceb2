import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Holder } from '../../domain/record/types';
import { formatNumber } from '../../domain/text/formatCount';
import { normalizeText } from '../../domain/text/normalizeText';
import { CheckRow } from '../common/CheckRow';
import { EmptyState } from '../common/EmptyState';
import { GroupedRow } from '../common/GroupedRow';
import { SearchField } from '../common/SearchField';
import { SectionHeader } from '../common/SectionHeader';
import { spacing } from '../common/theme';

interface Props {
  holders: readonly Holder[];
  selectedIds: ReadonlySet<string>;
  /** Returns a row's subtitle, which the search also covers. It must be memoized. */
  describeHolder(holder: Holder): string;
  onChange(selectedIds: Set<string>): void;
}

/** A searchable, virtualized multiple choice. "Select all" acts on the search results. */
export function HolderChecklist(props: Props): ReactElement {
  const { holders, selectedIds, describeHolder, onChange } = props;
  const [query, setQuery] = useState('');
  const entries = useMemo(
    () =>
      holders.map((holder) => {
        const subtitle = describeHolder(holder);
        return { holder, subtitle, searchText: normalizeText(`${holder.name} ${subtitle}`) };
      }),
    [holders, describeHolder],
  );
  const matches = useMemo(() => {
    const normalizedQuery = normalizeText(query);
    return entries.filter(({ searchText }) => searchText.includes(normalizedQuery));
  }, [entries, query]);
  const matchIds = matches.map(({ holder }) => holder.id);
  const isEveryMatchSelected = matchIds.every((id) => selectedIds.has(id));
  const bulkActionLabel = isEveryMatchSelected ? 'Deselect all' : 'Select all';

  function setSelected(holderIds: readonly string[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    holderIds.forEach((id) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
    onChange(nextIds);
  }

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder="Search holders" />
      <View style={styles.list}>
        <SectionHeader
          title={`${formatNumber(selectedIds.size)} of ${formatNumber(holders.length)} selected`}
          actionLabel={matches.length > 0 ? bulkActionLabel : undefined}
          onAction={() => setSelected(matchIds, !isEveryMatchSelected)}
        />
        <FlashList
          data={matches}
          keyExtractor={({ holder }) => holder.id}
          renderItem={({ item: { holder, subtitle }, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
              <CheckRow
                title={holder.name}
                subtitle={subtitle}
                value={selectedIds.has(holder.id)}
                onValueChange={(isSelected) => setSelected([holder.id], isSelected)}
              />
            </GroupedRow>
          )}
          ListEmptyComponent={
            <EmptyState icon={SearchX} title="Nobody matches" message="Try another name or role." />
          }
          contentContainerStyle={styles.listContent}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  listContent: { paddingBottom: spacing.lg },
});
