import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns the minutes east of UTC at `instant` (epoch milliseconds) in the current time zone. */
  getUtcOffsetMinutes(instant: number): number;
  /** Returns the IANA name of the current time zone. */
  getTimeZoneName(): string;
  /** Resolves with true when Android may hibernate the app. Always false on iOS. */
  isHibernationEnabled(): Promise<boolean>;
  /** Opens the system screen that exempts the app from hibernation. Does nothing on iOS. */
  openHibernationSettings(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LanyardDevice');
