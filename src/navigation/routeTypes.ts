import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { BackupRouteParams } from './route/backupRoutes';
import type { CredentialRouteParams } from './route/credentialRoutes';
import type { EvidenceRouteParams } from './route/evidenceRoutes';
import type { ExportRouteParams } from './route/exportRoutes';
import type { HolderRouteParams } from './route/holderRoutes';
import type { ImportRouteParams } from './route/importRoutes';
import type { ReminderRouteParams } from './route/reminderRoutes';
import type { TemplateRouteParams } from './route/templateRoutes';
import type { TierRouteParams } from './route/tierRoutes';

export type TabParams = {
  /** On a tablet, the parameter of a tab is its selection. */
  Dashboard: { credentialId?: string } | undefined;
  Holders: { holderId?: string } | undefined;
  Templates: { templateId?: string } | undefined;
  Settings: undefined;
};

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & BackupRouteParams &
  CredentialRouteParams &
  EvidenceRouteParams &
  ExportRouteParams &
  HolderRouteParams &
  ImportRouteParams &
  ReminderRouteParams &
  TemplateRouteParams &
  TierRouteParams;

export type RootNavigation = NativeStackNavigationProp<RootParams>;
export type Navigate = RootNavigation['navigate'];
export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;
export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  RootScreenProps<keyof RootParams>
>;
