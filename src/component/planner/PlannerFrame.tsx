import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import { getRedactedTitle } from '../../domain/credential/identifierMasking';
import { formatDate } from '../../domain/date/formatDate';
import type { CalendarDate } from '../../domain/date/types';
import { joinDetails } from '../../domain/text/joinDetails';
import { NavigationBar } from '../common/NavigationBar';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';

export interface PlannerProps {
  row: CredentialRow;
  expiryDate: CalendarDate;
  currentDate: CalendarDate;
  onBack(): void;
}

interface Props extends PlannerProps {
  statusText: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The page and heading that the locked and the unlocked planner share. */
export function PlannerFrame({ row, expiryDate, currentDate, ...props }: Props): ReactElement {
  const expiryText = `${expiryDate < currentDate ? 'Expired' : 'Expires'} ${formatDate(expiryDate)}`;
  return (
    <Screen
      header={<NavigationBar title="Renewal planner" onBack={props.onBack} />}
      footer={props.footer}
    >
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {getRedactedTitle(row.credential, row.periods)}
        </Text>
        <Text tone="secondary">{joinDetails(expiryText, props.statusText)}</Text>
      </View>
      {props.children}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: spacing.xs } });
