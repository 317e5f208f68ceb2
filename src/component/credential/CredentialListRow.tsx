import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import { describeRowDate, describeStateDetail } from '../../domain/credential/describeRow';
import { listIdentifiers, redactIdentifiers } from '../../domain/credential/identifierMasking';
import { CATEGORY_LABELS, STATE_LABELS } from '../../domain/credential/labels';
import type { CalendarDate } from '../../domain/date/types';
import { joinDetails } from '../../domain/text/joinDetails';
import { GroupedRow } from '../common/GroupedRow';
import { CATEGORY_ICONS } from '../common/icons';
import { ListRow } from '../common/ListRow';
import { useIsRowStacked } from '../common/RowContent';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';

interface Props {
  row: CredentialRow;
  currentDate: CalendarDate;
  isHolderShown: boolean;
  isIconShown: boolean;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress(credentialId: string): void;
}

function UnmemoizedRow({ row, currentDate, ...props }: Props): ReactElement {
  const { credential, holder, state, isArchived } = row;
  const isStacked = useIsRowStacked();
  const identifiers = listIdentifiers(credential, row.periods);
  const title = redactIdentifiers(credential.title, identifiers);
  const subtitle = joinDetails(
    props.isHolderShown
      ? redactIdentifiers(holder.name, identifiers)
      : CATEGORY_LABELS[credential.category],
    describeRowDate(row, currentDate),
  );
  const tone = isArchived ? 'neutral' : state;
  const stateLabel = isArchived ? 'Archived' : STATE_LABELS[state];
  const stateDetail = describeStateDetail(row, currentDate);
  return (
    <GroupedRow isFirst={props.isFirst} isLast={props.isLast}>
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={props.isIconShown ? CATEGORY_ICONS[credential.category] : undefined}
        iconTone={tone}
        isSelected={props.isSelected}
        accessibilityLabel={`${title}, ${subtitle}, ${stateLabel}, ${stateDetail}`}
        onPress={() => props.onPress(credential.id)}
        trailing={
          <View style={isStacked ? styles.stateLine : styles.stateColumn}>
            <Text variant="label" tone={tone}>
              {stateLabel}
            </Text>
            <Text variant="caption" tone="secondary">
              {stateDetail}
            </Text>
          </View>
        }
      />
    </GroupedRow>
  );
}

/** A save rebuilds every row of its shard, so rows are compared by their fields. */
function arePropsEqual(previous: Props, next: Props): boolean {
  const { row: previousRow, ...previousRest } = previous;
  const { row: nextRow, ...nextRest } = next;
  return shallowEqual(previousRow, nextRow) && shallowEqual(previousRest, nextRest);
}

export const CredentialListRow = memo(UnmemoizedRow, arePropsEqual);

const styles = StyleSheet.create({
  stateColumn: { alignItems: 'flex-end', gap: 1 },
  stateLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
