import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { FileSource } from '../../store/evidence/pickEvidenceFile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { useTheme } from '../common/theme';
import { FILE_SOURCE_OPTIONS } from './fileSources';

interface Props {
  /** The source whose picker is open or whose file is being read. */
  pendingSource: FileSource | null;
  onSelectFileSource(source: FileSource): void;
  onSelectNoFile(): void;
}

export function EvidenceSourceList({
  pendingSource,
  onSelectFileSource,
  onSelectNoFile,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isPending = pendingSource !== null;
  return (
    <>
      <ListGroup>
        {FILE_SOURCE_OPTIONS.map(({ value, label, description, icon }) => (
          <ListRow
            key={value}
            icon={icon}
            iconTone="accent"
            title={label}
            subtitle={description}
            disabled={isPending}
            trailing={
              value === pendingSource && (
                <ActivityIndicator aria-label="Getting the file" color={colors.accent} />
              )
            }
            onPress={() => onSelectFileSource(value)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={FileCheck}
          title="Details only"
          subtitle="A reference, date or note, with no file"
          disabled={isPending}
          onPress={onSelectNoFile}
        />
      </ListGroup>
    </>
  );
}
