import type { ReactNode } from 'react';
import { ProgressView } from '../common/ProgressView';
import { Screen } from '../common/Screen';
import { useAppSelector } from '../hook/storeHooks';
import { RecoveryScreen } from './RecoveryScreen';
import { UpdateRequiredScreen } from './UpdateRequiredScreen';

/** Mounts `children` only once the records have loaded, so that nothing else can write earlier. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const status = useAppSelector((state) => state.storage.status);
  switch (status) {
    case 'ready':
      return children;
    case 'loading':
      return (
        <Screen>
          <ProgressView label="Opening your records…" fraction={null} />
        </Screen>
      );
    case 'absent':
    case 'unreadable':
      return <RecoveryScreen isStoreAbsent={status === 'absent'} />;
    case 'newerSchema':
      return <UpdateRequiredScreen />;
  }
}
