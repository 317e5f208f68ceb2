import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EXPORT_FORMATS } from '../../domain/export/exportOptions';
import { EXPORT_TYPES, type ExportType } from '../../domain/record/types';
import { Badge } from '../common/Badge';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { FORMAT_DETAILS } from './formatDetails';

interface Props {
  onSelect(type: ExportType): void;
}

export function LockedExportFormats({ onSelect }: Props): ReactElement {
  return (
    <>
      <View style={styles.introduction}>
        <Badge tone="card" icon={Lock} label="Lanyard Pro" />
        <Text role="heading" variant="heading">
          Answer an audit in a minute
        </Text>
        <Text tone="secondary">Send dated proof of what is current, with numbers masked.</Text>
      </View>
      <ListGroup>
        {EXPORT_TYPES.map((type) => (
          <ListRow
            key={type}
            icon={FORMAT_DETAILS[type].icon}
            iconTone="accent"
            title={EXPORT_FORMATS[type].label}
            subtitle={FORMAT_DETAILS[type].description}
            onPress={() => onSelect(type)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.sm, paddingTop: spacing.sm } });
