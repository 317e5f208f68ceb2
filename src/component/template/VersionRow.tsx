import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../domain/date/formatDate';
import { toLocalDate } from '../../domain/date/localTime';
import type { Template, TemplateVersion } from '../../domain/record/types';
import { listVersionChanges } from '../../domain/template/describeTemplate';
import { Badge } from '../common/Badge';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { useServices } from '../hook/useServices';
import { VersionChangeList } from './VersionChangeList';

interface Props {
  template: Template;
  version: TemplateVersion;
}

export function VersionRow({ template, version }: Props): ReactElement {
  const { getUtcOffsetMinutes } = useServices().clock;
  const previous = template.versions[version.version - 2] ?? { ...version, requirements: [] };
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.text}>
          <Text variant="rowTitle">Version {version.version}</Text>
          <Text variant="caption" tone="secondary">
            {formatDate(toLocalDate(version.createdAt, getUtcOffsetMinutes))}
          </Text>
        </View>
        {version.version === template.versions.length && <Badge tone="accent" label="Current" />}
      </View>
      <VersionChangeList changes={listVersionChanges(previous, version)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
