import { useCallback, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Columns } from '../../component/common/Columns';
import { NarrowColumnContext } from '../../component/common/narrowColumn';
import { useLayout } from '../../component/common/useLayout';
import { CredentialDetailScreen } from '../../component/credential/CredentialDetailScreen';
import { DashboardScreen } from '../../component/dashboard/DashboardScreen';
import { WelcomeScreen } from '../../component/dashboard/WelcomeScreen';
import { useAppSelector } from '../../component/hook/storeHooks';
import {
  selectActiveHolders,
  selectActiveRows,
  selectCredentialRow,
  selectHolders,
} from '../../store/selectors';
import { createCredentialCallbacks } from '../route/credentialRoutes';
import type { TabScreenProps } from '../routeTypes';
import { useAddHolder } from './useAddHolder';
import { useTabletSelection } from './useTabletSelection';

const MIN_REGULAR_WORKSPACE_WIDTH = 800;

/** The risk queue, and on a tablet the workspace: queue, detail, and evidence with reminders. */
export function DashboardTab({ navigation, route }: TabScreenProps<'Dashboard'>): ReactNode {
  const { navigate, setParams } = navigation;
  const layout = useLayout();
  const isPhone = layout === 'phone';
  const { width } = useWindowDimensions();
  const hasHolders = useAppSelector((state) => selectHolders(state).length > 0);
  const hasActiveHolders = useAppSelector((state) => selectActiveHolders(state).length > 0);
  const addHolder = useAddHolder(navigate, false);
  const requestedId = route.params?.credentialId;
  const selectedId = useTabletSelection(
    useAppSelector(
      (state) => requestedId && selectCredentialRow(state, requestedId)?.credential.id,
    ),
    useAppSelector((state) => selectActiveRows(state)[0]?.credential.id),
    (credentialId) => setParams({ credentialId }),
  );

  const openCredential = useCallback(
    (credentialId: string) => {
      setParams({ credentialId });
      if (isPhone) navigate('CredentialDetail', { credentialId });
    },
    [isPhone, navigate, setParams],
  );

  if (!hasHolders) {
    return (
      <WelcomeScreen
        onAddHolder={addHolder}
        onImport={() => navigate('Import')}
        onRestore={() => navigate('Restore')}
      />
    );
  }

  return (
    <NarrowColumnContext value={!isPhone && width < MIN_REGULAR_WORKSPACE_WIDTH}>
      <Columns>
        <Column flex={layout === 'tabletWide' ? 1.3 : 1.2} label="Risk queue">
          <DashboardScreen
            selectedCredentialId={selectedId}
            onOpenCredential={openCredential}
            onAddCredential={hasActiveHolders ? () => navigate('CredentialForm', {}) : addHolder}
            onImport={() => navigate('Import')}
            onBackUp={() => navigate('Backup')}
          />
        </Column>
        {selectedId !== undefined && (
          <Column flex={2.3} hasDivider>
            <CredentialDetailScreen
              credentialId={selectedId}
              {...createCredentialCallbacks(navigate, selectedId)}
              onOpenHolder={(holderId) => navigate('Holders', { holderId })}
            />
          </Column>
        )}
      </Columns>
    </NarrowColumnContext>
  );
}
