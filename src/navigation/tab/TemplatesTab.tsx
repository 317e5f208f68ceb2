import type { ReactNode } from 'react';
import { Column, Columns } from '../../component/common/Columns';
import { useLayout } from '../../component/common/useLayout';
import { useAppSelector } from '../../component/hook/storeHooks';
import { TemplateListScreen } from '../../component/template/TemplateListScreen';
import { selectTemplate, selectTemplates } from '../../store/template/templateSelectors';
import { TemplateDetailPane } from '../route/templateRoutes';
import type { TabScreenProps } from '../routeTypes';
import { useTabletSelection } from './useTabletSelection';

export function TemplatesTab({ navigation, route }: TabScreenProps<'Templates'>): ReactNode {
  const { navigate, setParams } = navigation;
  const layout = useLayout();
  const isPhone = layout === 'phone';
  const requestedId = route.params?.templateId;
  const selectedId = useTabletSelection(
    useAppSelector((state) => requestedId && selectTemplate(state, requestedId)?.id),
    useAppSelector((state) => selectTemplates(state)[0]?.id),
    (templateId) => setParams({ templateId }),
  );

  function openTemplate(templateId: string): void {
    setParams({ templateId });
    if (isPhone) navigate('TemplateDetail', { templateId });
  }

  return (
    <Columns>
      <Column flex={layout === 'tabletWide' ? 1.6 : 2.3}>
        <TemplateListScreen
          selectedTemplateId={selectedId}
          onOpenTemplate={openTemplate}
          onAddTemplate={(startingPointId) => navigate('TemplateForm', { startingPointId })}
        />
      </Column>
      {selectedId !== undefined && (
        <Column flex={2.3} hasDivider>
          <TemplateDetailPane navigate={navigate} templateId={selectedId} />
        </Column>
      )}
    </Columns>
  );
}
