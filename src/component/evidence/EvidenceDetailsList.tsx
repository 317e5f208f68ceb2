import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { maskIdentifier } from '../../domain/credential/identifierMasking';
import { formatDate } from '../../domain/date/formatDate';
import { toLocalDate } from '../../domain/date/localTime';
import { describeFile } from '../../domain/evidence/describeEvidence';
import type { Evidence } from '../../domain/record/types';
import { joinDetails } from '../../domain/text/joinDetails';
import { ListGroup } from '../common/ListGroup';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { useServices } from '../hook/useServices';
import type { Redactor } from './createRedactor';

interface Props {
  evidence: Evidence;
  isRevealed: boolean;
  redactText: Redactor;
}

export function EvidenceDetailsList({ evidence, isRevealed, redactText }: Props): ReactElement {
  const { clock } = useServices();
  const { label, file, reference, seenOn, note, createdAt } = evidence;
  // Without a label, the file name is already the title of the page.
  const fileName = label && file?.fileName && redactText(file.fileName);
  const details = [
    { name: 'File', value: file ? joinDetails(fileName, describeFile(file)) : 'No file' },
    { name: 'Reference', value: reference && (isRevealed ? reference : maskIdentifier(reference)) },
    { name: 'Original seen', value: seenOn && formatDate(seenOn) },
    { name: 'Added', value: formatDate(toLocalDate(createdAt, clock.getUtcOffsetMinutes)) },
    { name: 'Note', value: note && redactText(note) },
  ].filter(({ value }) => value);

  return (
    <ListGroup>
      {details.map(({ name, value }) => (
        <View key={name} accessible style={styles.row}>
          <Text tone="secondary">{name}</Text>
          <Text weight="medium" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  value: { flexShrink: 1 },
});
