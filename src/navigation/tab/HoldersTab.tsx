import { useCallback, useState, type ReactNode } from 'react';
import { Column, Columns } from '../../component/common/Columns';
import { useLayout } from '../../component/common/useLayout';
import { TeamGridScreen } from '../../component/grid/TeamGridScreen';
import { HolderListScreen } from '../../component/holder/HolderListScreen';
import { HoldersHeader, type HoldersView } from '../../component/holder/HoldersHeader';
import { useAppSelector } from '../../component/hook/storeHooks';
import { useOpenPaywall } from '../../component/hook/usePaywall';
import { selectActiveHolders, selectHolder, selectIsPro } from '../../store/selectors';
import { HolderDetailPane } from '../route/holderRoutes';
import type { TabScreenProps } from '../routeTypes';
import { useAddHolder } from './useAddHolder';
import { useTabletSelection } from './useTabletSelection';

export function HoldersTab({ navigation, route }: TabScreenProps<'Holders'>): ReactNode {
  const { navigate, setParams } = navigation;
  const layout = useLayout();
  const isPhone = layout === 'phone';
  const isPro = useAppSelector(selectIsPro);
  const openPaywall = useOpenPaywall();
  const addHolder = useAddHolder(navigate, true);
  const [chosenView, setChosenView] = useState<HoldersView>('list');
  const view = isPro ? chosenView : 'list';
  const requestedId = route.params?.holderId;
  const selectedId = useTabletSelection(
    useAppSelector((state) => requestedId && selectHolder(state, requestedId)?.id),
    useAppSelector((state) => selectActiveHolders(state)[0]?.id),
    (holderId) => setParams({ holderId }),
  );

  const openHolder = useCallback(
    (holderId: string) => {
      setParams({ holderId });
      if (isPhone) navigate('HolderDetail', { holderId });
    },
    [isPhone, navigate, setParams],
  );

  function changeView(nextView: HoldersView): void {
    // Stored on the free tier too, so that the grid is showing after a purchase.
    setChosenView(nextView);
    if (nextView === 'grid' && !isPro) openPaywall('grid');
  }

  function renderHeader(subtitle: string, onExport = (): void => navigate('Export')): ReactNode {
    return (
      <HoldersHeader
        subtitle={subtitle}
        view={view}
        onChangeView={changeView}
        onImport={() => navigate('Import')}
        onExport={onExport}
        onAddHolder={addHolder}
      />
    );
  }

  if (view === 'grid') {
    return (
      <TeamGridScreen
        renderHeader={renderHeader}
        onOpenCredential={(credentialId) => navigate('CredentialDetail', { credentialId })}
        onFillCredential={(credentialId) => navigate('CredentialForm', { credentialId })}
        onOpenHolder={(holderId) => navigate('HolderDetail', { holderId })}
        onAddHolder={addHolder}
        onOpenTemplates={() => navigate('Templates')}
        onExport={(asOfDate, holderIds) => navigate('Export', { asOfDate, holderIds })}
      />
    );
  }

  return (
    <Columns>
      <Column flex={layout === 'tabletWide' ? 1.6 : 2.3}>
        <HolderListScreen
          selectedHolderId={selectedId}
          renderHeader={renderHeader}
          onOpenHolder={openHolder}
          onAddHolder={addHolder}
        />
      </Column>
      {selectedId !== undefined && (
        <Column flex={2.3} hasDivider>
          <HolderDetailPane navigate={navigate} holderId={selectedId} />
        </Column>
      )}
    </Columns>
  );
}
