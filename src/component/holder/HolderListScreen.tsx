import { FlashList } from '@shopify/flash-list';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isHolderReady } from '../../domain/holder/holderSummary';
import { formatCount } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import { normalizeText } from '../../domain/text/normalizeText';
import {
  selectActiveHolders,
  selectActiveRows,
  selectHolders,
  selectRowsByHolder,
} from '../../store/selectors';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { spacing } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';
import { FreeTierBanner } from './FreeTierBanner';
import { HolderCard } from './HolderCard';

const MIN_SEARCHABLE_HOLDER_COUNT = 8;
const MIN_SEARCH_FIELD_WIDTH = 170;

interface Props {
  selectedHolderId?: string;
  renderHeader(subtitle: string): ReactNode;
  onOpenHolder(holderId: string): void;
  onAddHolder(): void;
}

export function HolderListScreen(props: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const allHolders = useAppSelector(selectHolders);
  const activeCount = useAppSelector(selectActiveHolders).length;
  const credentialCount = useAppSelector(selectActiveRows).length;
  const rowsByHolder = useAppSelector(selectRowsByHolder);
  const [typedQuery, setTypedQuery] = useState('');
  const [isArchivedSelected, setIsArchivedSelected] = useState(false);
  const [isNotReadySelected, setIsNotReadySelected] = useState(false);
  const hasArchived = activeCount < allHolders.length;
  const isSearchable = allHolders.length >= MIN_SEARCHABLE_HOLDER_COUNT;
  const isArchived = hasArchived && isArchivedSelected;
  const isNotReadyOnly = isSearchable && isNotReadySelected;
  const query = isSearchable ? normalizeText(typedQuery) : '';

  const holders = useMemo(
    () =>
      allHolders.filter(
        ({ id, archived, name, roleLabel }) =>
          archived === isArchived &&
          !(isNotReadyOnly && isHolderReady(rowsByHolder.get(id) ?? [])) &&
          (query === '' || normalizeText(joinDetails(name, roleLabel)).includes(query)),
      ),
    [allHolders, rowsByHolder, isArchived, isNotReadyOnly, query],
  );

  function renderEmptyState(): ReactElement {
    if (query !== '') {
      return (
        <EmptyState icon={SearchX} title="Nobody matches" message="Try another name or role." />
      );
    }
    if (isNotReadyOnly) {
      return (
        <EmptyState
          icon={CircleCheck}
          iconTone="ready"
          title="No problems"
          message="Nobody here has anything expired, missing or expiring."
        >
          <Button
            variant="secondary"
            label="Show everyone"
            onPress={() => setIsNotReadySelected(false)}
          />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon={Users}
        title={hasArchived ? 'Everyone is archived' : 'No holders yet'}
        message="A holder is a person or company whose credentials you track."
      >
        <Button label="Add a holder" onPress={props.onAddHolder} />
      </EmptyState>
    );
  }

  return (
    <Screen
      isScrollable={false}
      hasBottomInset={false}
      header={props.renderHeader(
        joinDetails(formatCount(activeCount, 'holder'), formatCount(credentialCount, 'credential')),
      )}
    >
      <View style={styles.content}>
        {(isSearchable || hasArchived) && (
          <View style={styles.filters}>
            {isSearchable && (
              <SearchField
                placeholder="Search holders"
                value={typedQuery}
                onChangeText={setTypedQuery}
                style={[styles.searchField, { flexBasis: MIN_SEARCH_FIELD_WIDTH * fontScale }]}
              />
            )}
            {isSearchable && (
              <Chip
                label="Not ready"
                isSelected={isNotReadyOnly}
                onPress={() => setIsNotReadySelected(!isNotReadyOnly)}
              />
            )}
            {hasArchived && (
              <Chip
                label="Archived"
                icon={Archive}
                isSelected={isArchived}
                onPress={() => setIsArchivedSelected(!isArchived)}
              />
            )}
          </View>
        )}
        <FlashList
          data={holders}
          keyExtractor={(holder) => holder.id}
          renderItem={({ item: holder }) => (
            <View style={styles.item}>
              <HolderCard
                holder={holder}
                isSelected={holder.id === props.selectedHolderId}
                onPress={props.onOpenHolder}
              />
            </View>
          )}
          ListHeaderComponent={FreeTierBanner}
          ListEmptyComponent={renderEmptyState()}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          showsVerticalScrollIndicator={false}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm },
  filters: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  searchField: { flexGrow: 1 },
  item: { paddingBottom: spacing.sm },
});
