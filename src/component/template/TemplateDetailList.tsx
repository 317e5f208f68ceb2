import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Holder, Requirement, Template, TemplateVersion } from '../../domain/record/types';
import { getLatestVersion, isOnOlderVersion } from '../../domain/template/templateVersions';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { GroupedRow } from '../common/GroupedRow';
import { ListRow } from '../common/ListRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { RequirementRow } from './RequirementRow';
import { VersionRow } from './VersionRow';

type DetailView = 'requirements' | 'holders' | 'history';
type DetailItem = Requirement | Holder | TemplateVersion;

const VIEW_OPTIONS: { value: DetailView; label: string }[] = [
  { value: 'requirements', label: 'Required' },
  { value: 'holders', label: 'Holders' },
  { value: 'history', label: 'History' },
];

interface Props {
  template: Template;
  holders: readonly Holder[];
  header: ReactNode;
  onOpenHolder(holderId: string): void;
}

function getItemKey(item: DetailItem): string {
  if ('requirementKey' in item) return item.requirementKey;
  return 'id' in item ? item.id : String(item.version);
}

/** The requirements, holders or versions of a template, under a control that selects which. */
export function TemplateDetailList({ template, holders, ...props }: Props): ReactElement {
  const [view, setView] = useState<DetailView>('requirements');
  const items = useMemo((): readonly DetailItem[] => {
    if (view === 'requirements') return getLatestVersion(template).requirements;
    if (view === 'history') return [...template.versions].reverse();
    return [
      ...holders.filter((holder) => isOnOlderVersion(holder, template)),
      ...holders.filter((holder) => !isOnOlderVersion(holder, template)),
    ];
  }, [view, template, holders]);

  function renderContent(item: DetailItem): ReactElement {
    if ('requirementKey' in item) return <RequirementRow requirement={item} />;
    if ('version' in item) return <VersionRow template={template} version={item} />;
    return (
      <ListRow
        title={item.name}
        subtitle={item.roleLabel}
        leading={<Avatar name={item.name} />}
        trailing={
          isOnOlderVersion(item, template) && (
            <Badge tone="expiring" label={`On version ${item.templateVersion}`} />
          )
        }
        onPress={() => props.onOpenHolder(item.id)}
      />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      getItemType={() => view}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderContent(item)}
        </GroupedRow>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {props.header}
          <SegmentedControl label="Show" options={VIEW_OPTIONS} value={view} onChange={setView} />
        </View>
      }
      ListEmptyComponent={
        <Text tone="secondary" align="center" style={styles.emptyText}>
          Nobody is on this template yet. Apply it to see what each holder is missing.
        </Text>
      }
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  content: { paddingBottom: spacing.lg },
  emptyText: { padding: spacing.xxl },
});
