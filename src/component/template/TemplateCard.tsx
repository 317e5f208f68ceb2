import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Template } from '../../domain/record/types';
import { getLatestVersion, isOnOlderVersion } from '../../domain/template/templateVersions';
import { formatCount } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import { selectTemplateHolders } from '../../store/template/templateSelectors';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { spacing, useTheme } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';

interface Props {
  template: Template;
  isSelected?: boolean;
  onPress?(): void;
}

/** A template's name and counts: a list item with `onPress`, a page heading without. */
export function TemplateCard({ template, isSelected, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const holders = useAppSelector((state) => selectTemplateHolders(state, template.id));
  const { name, version, requirements } = getLatestVersion(template);
  const outdatedCount = holders.filter((holder) => isOnOlderVersion(holder, template)).length;
  return (
    <Card isSelected={isSelected} onPress={onPress} style={styles.card}>
      <IconTile icon={ClipboardList} tone="accent" size={onPress ? 40 : 52} />
      <View style={styles.text}>
        <Text role={onPress ? undefined : 'heading'} variant={onPress ? 'rowTitle' : 'heading'}>
          {name}
        </Text>
        <Text variant="caption" tone="secondary">
          {joinDetails(
            `Version ${version}`,
            formatCount(requirements.length, 'requirement'),
            formatCount(holders.length, 'holder'),
          )}
        </Text>
        {onPress && outdatedCount > 0 && (
          <Text variant="caption" weight="medium" tone="expiring">
            {formatCount(outdatedCount, 'holder')} on an older version
          </Text>
        )}
      </View>
      {onPress && <ChevronRight size={18} color={colors.textSecondary} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
