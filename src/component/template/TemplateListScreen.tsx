import { FlashList } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STARTING_POINT_NOTE, type StartingPointId } from '../../domain/template/startingPoints';
import { formatCount } from '../../domain/text/formatCount';
import { selectActiveRows, selectIsPro } from '../../store/selectors';
import { selectTemplates } from '../../store/template/templateSelectors';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { TabHeader } from '../common/TabHeader';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';
import { useOpenPaywall, useProGate } from '../hook/usePaywall';
import { LockedTemplates } from './LockedTemplates';
import { STARTING_POINT_OPTIONS } from './startingPointOptions';
import { TemplateCard } from './TemplateCard';

interface Props {
  selectedTemplateId?: string;
  onOpenTemplate(templateId: string): void;
  onAddTemplate(startingPointId?: StartingPointId): void;
}

export function TemplateListScreen(props: Props): ReactElement {
  const templates = useAppSelector(selectTemplates);
  const isPro = useAppSelector(selectIsPro);
  const hasCredentials = useAppSelector((state) => selectActiveRows(state).length > 0);
  const openPaywall = useOpenPaywall();
  const runOnPro = useProGate();

  if (!isPro && templates.length === 0) {
    return (
      <Screen hasBottomInset={false} header={<TabHeader title="Templates" />}>
        <LockedTemplates />
      </Screen>
    );
  }

  function addTemplate(startingPointId?: StartingPointId): void {
    runOnPro('templates', () => props.onAddTemplate(startingPointId));
  }

  const header = (
    <TabHeader
      title="Templates"
      subtitle={formatCount(templates.length, 'template')}
      actions={
        <IconButton
          icon={Plus}
          label="New template"
          variant="primary"
          onPress={() => addTemplate()}
        />
      }
    />
  );

  const readOnlyBanner = (
    <View style={styles.item}>
      <Banner
        tone="neutral"
        icon={Lock}
        title="Read-only without Pro"
        message="Your holders keep their requirements. Editing and applying templates need Lanyard Pro."
        actionLabel="See Lanyard Pro"
        onAction={() => openPaywall('templates')}
      />
    </View>
  );

  const emptyContent = (
    <View style={styles.item}>
      <Card>
        <Text variant="rowTitle">List what a role needs, once</Text>
        <Text tone="secondary">
          Apply a template to a holder, and anything they lack shows as Missing.
        </Text>
        <Button variant="secondary" label="Start from scratch" onPress={() => addTemplate()} />
      </Card>
    </View>
  );

  const startingPoints = (
    <View style={styles.startingPoints}>
      <Section title="Starting points">
        <ListGroup>
          {hasCredentials && (
            <ListRow
              title="From your credentials"
              subtitle="The titles you track most"
              icon={ListChecks}
              iconTone="accent"
              onPress={() => addTemplate('commonTitles')}
            />
          )}
          {STARTING_POINT_OPTIONS.map(({ value, label, description, icon }) => (
            <ListRow
              key={value}
              title={label}
              subtitle={description}
              icon={icon}
              onPress={() => addTemplate(value)}
            />
          ))}
        </ListGroup>
        <Text variant="caption" tone="secondary" style={styles.note}>
          {STARTING_POINT_NOTE}
        </Text>
      </Section>
    </View>
  );

  return (
    <Screen isScrollable={false} hasBottomInset={false} header={header}>
      <FlashList
        data={templates}
        keyExtractor={(template) => template.id}
        renderItem={({ item: template }) => (
          <View style={styles.item}>
            <TemplateCard
              template={template}
              isSelected={template.id === props.selectedTemplateId}
              onPress={() => props.onOpenTemplate(template.id)}
            />
          </View>
        )}
        ListHeaderComponent={isPro ? null : readOnlyBanner}
        ListEmptyComponent={emptyContent}
        ListFooterComponent={startingPoints}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
  startingPoints: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  note: { paddingHorizontal: spacing.xs },
});
