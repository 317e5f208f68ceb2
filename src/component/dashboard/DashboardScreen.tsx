import { useIsFocused } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { filterRows, NO_FILTER, type QueueFilter } from '../../domain/dashboard/filterRows';
import { selectStateCounts } from '../../store/dashboard/dashboardSelectors';
import { selectActiveRows, selectHolders, selectRankedRows } from '../../store/selectors';
import { BackupSuggestion } from '../backup/BackupSuggestion';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { spacing } from '../common/theme';
import { useAndroidBack } from '../common/useAndroidBack';
import { CredentialList } from '../credential/CredentialList';
import { useAppSelector } from '../hook/storeHooks';
import { NotificationBanners } from '../reminder/NotificationBanners';
import { DashboardHeader } from './DashboardHeader';
import { FilterChips } from './FilterChips';
import { StateTiles } from './StateTiles';
import { formatDateRange, TimelineCard } from './TimelineCard';

interface Props {
  selectedCredentialId?: string;
  onOpenCredential(credentialId: string): void;
  onAddCredential(): void;
  onImport(): void;
  onBackUp(): void;
}

export function DashboardScreen(props: Props): ReactElement {
  const rankedRows = useAppSelector(selectRankedRows);
  const hasActiveRows = useAppSelector(selectActiveRows).length > 0;
  const counts = useAppSelector(selectStateCounts);
  const holderCount = useAppSelector(selectHolders).length;
  const [filter, setFilter] = useState(NO_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  // Not deferred: FlashList changes its layout while rendering, so an interrupted render breaks it.
  const rows = useMemo(() => filterRows(rankedRows, filter), [rankedRows, filter]);

  function changeFilter(fields: Partial<QueueFilter>): void {
    setFilter((previous) => ({ ...previous, ...fields }));
  }

  function toggleSearch(): void {
    setFilter(NO_FILTER);
    setIsSearching(!isSearching);
  }

  const isFocused = useIsFocused();
  useAndroidBack(isSearching && isFocused, toggleSearch);

  const searchHeader = (
    <View style={styles.searchRow}>
      <SearchField
        autoFocus
        placeholder="Search credentials"
        value={filter.query}
        onChangeText={(query) => changeFilter({ query })}
        style={styles.searchField}
      />
      <Button variant="text" label="Cancel" onPress={toggleSearch} />
    </View>
  );

  const overview = (
    <View style={styles.overview}>
      {hasActiveRows && (
        <>
          <NotificationBanners />
          <StateTiles
            counts={counts}
            selectedState={filter.state}
            onSelectState={(state) => changeFilter({ state })}
          />
          <TimelineCard
            selectedRange={filter.expiryRange}
            onSelectRange={(expiryRange) => changeFilter({ expiryRange })}
          />
          <BackupSuggestion onBackUp={props.onBackUp} />
        </>
      )}
      {hasActiveRows && filter.expiryRange && (
        <ChipRow>
          <Chip
            isSelected
            label={`Expires ${formatDateRange(filter.expiryRange)}`}
            trailingIcon={X}
            onPress={() => changeFilter({ expiryRange: null })}
          />
        </ChipRow>
      )}
    </View>
  );

  const emptyContent =
    hasActiveRows || isSearching ? (
      <EmptyState
        icon={SearchX}
        title="Nothing matches"
        message={
          isSearching ? 'Try other words or fewer filters.' : 'No credential fits this filter.'
        }
      >
        <Button variant="secondary" label="Clear filters" onPress={() => setFilter(NO_FILTER)} />
      </EmptyState>
    ) : (
      <EmptyState
        icon={IdCard}
        title={rankedRows.length > 0 ? 'Everything is archived' : 'Add your first credential'}
        message="Enter a license, policy or certificate, and Lanyard reminds you before it expires."
      >
        <Button label="Add a credential" onPress={props.onAddCredential} />
        <Button variant="text" label="Import a spreadsheet" onPress={props.onImport} />
      </EmptyState>
    );

  return (
    <Screen
      isScrollable={false}
      hasBottomInset={false}
      header={
        isSearching ? (
          searchHeader
        ) : (
          <DashboardHeader onSearch={toggleSearch} onAddCredential={props.onAddCredential} />
        )
      }
    >
      <CredentialList
        scrollResetKey={isSearching ? filter : null}
        rows={rows}
        header={isSearching ? <FilterChips filter={filter} onChange={changeFilter} /> : overview}
        emptyContent={emptyContent}
        isHolderShown={holderCount > 1}
        selectedCredentialId={props.selectedCredentialId}
        onOpenCredential={props.onOpenCredential}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  searchField: { flex: 1 },
});
