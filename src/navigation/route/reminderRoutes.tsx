import type { ReactElement } from 'react';
import { ReminderScheduleSheet } from '../../component/reminder/ReminderScheduleSheet';
import { MODAL_OPTIONS, RootStack } from '../rootStack';
import type { RootScreenProps } from '../routeTypes';

export type ReminderRouteParams = { ReminderSchedule: { credentialId: string } };

function ReminderScheduleRoute({
  navigation,
  route,
}: RootScreenProps<'ReminderSchedule'>): ReactElement {
  return (
    <ReminderScheduleSheet credentialId={route.params.credentialId} onClose={navigation.goBack} />
  );
}

export function renderReminderRoutes(): ReactElement {
  return (
    <RootStack.Group screenOptions={MODAL_OPTIONS}>
      <RootStack.Screen name="ReminderSchedule" component={ReminderScheduleRoute} />
    </RootStack.Group>
  );
}
