import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { normalizeText } from '../../../domain/text/normalizeText';
import { EmptyState } from '../EmptyState';
import { GroupedRow } from '../GroupedRow';
import { SearchField } from '../SearchField';
import { spacing } from '../theme';
import type { SelectableOption } from './useOverlay';

interface Props<Value> {
  options: readonly SelectableOption<Value>[];
  renderOption(option: SelectableOption<Value>): ReactElement;
}

export function SearchableOptionList<Value>({ options, renderOption }: Props<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const entries = useMemo(
    () =>
      options.map((option) => ({
        option,
        searchText: normalizeText(`${option.label} ${option.description ?? ''}`),
      })),
    [options],
  );
  const matches = useMemo(() => {
    const normalizedQuery = normalizeText(query);
    return entries.filter((entry) => entry.searchText.includes(normalizedQuery));
  }, [entries, query]);

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder="Search" />
      <FlashList
        data={matches}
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
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderOption(item.option)}
          </GroupedRow>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ listContent: { paddingBottom: spacing.lg } });
