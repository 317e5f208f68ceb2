import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { summarizeHolder } from '../../domain/holder/holderSummary';
import { getHolderTemplateVersion } from '../../domain/record/accessors';
import { getEntry } from '../../domain/record/shardedCollection';
import type { Holder } from '../../domain/record/types';
import { isOnOlderVersion } from '../../domain/template/templateVersions';
import { formatCount } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import { selectHolderRows, selectRecords } from '../../store/selectors';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { StateBar } from '../common/StateBar';
import { Text } from '../common/Text';
import { spacing, useTheme } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';

interface Props {
  holder: Holder;
  isSelected?: boolean;
  onPress?(holderId: string): void;
}

/** A holder's name and state counts: a list item with `onPress`, a page heading without. */
export const HolderCard = memo(function HolderCard(props: Props): ReactElement {
  const { holder, isSelected, onPress } = props;
  const { colors } = useTheme();
  const templates = useAppSelector((state) => selectRecords(state).templates);
  const rows = useAppSelector((state) => selectHolderRows(state, holder.id), shallowEqual);
  const { counts, credentialCount, archivedRequirementCount } = summarizeHolder(rows);
  const applied = getHolderTemplateVersion({ templates }, holder);
  const template = holder.templateId === null ? undefined : getEntry(templates, holder.templateId);
  const isOutdated = template !== undefined && isOnOlderVersion(holder, template);
  const subtitle = joinDetails(
    holder.roleLabel,
    applied && `${applied.name}, version ${applied.version}`,
  );
  const warning = joinDetails(
    archivedRequirementCount > 0 &&
      `${formatCount(archivedRequirementCount, 'requirement')} archived`,
    isOutdated && onPress && 'On an older template version',
  );

  return (
    <Card
      isSelected={isSelected}
      onPress={onPress && (() => onPress(holder.id))}
      style={styles.card}
    >
      <View style={styles.identity}>
        <Avatar name={holder.name} size={onPress ? undefined : 52} />
        <View style={styles.text}>
          <Text role={onPress ? undefined : 'heading'} variant={onPress ? 'rowTitle' : 'heading'}>
            {holder.name}
          </Text>
          {subtitle !== '' && (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {onPress && <ChevronRight size={18} color={colors.textSecondary} />}
      </View>
      {credentialCount > 0 ? (
        <StateBar counts={counts} />
      ) : (
        <Text variant="caption" tone="secondary">
          No credentials yet
        </Text>
      )}
      {warning !== '' && (
        <Text variant="caption" weight="medium" tone="expiring">
          {warning}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
