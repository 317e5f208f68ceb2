import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { getHolderTemplateVersion } from '../../domain/record/accessors';
import { listVersionChanges } from '../../domain/template/describeTemplate';
import { getLatestVersion, isOnOlderVersion } from '../../domain/template/templateVersions';
import { formatCount } from '../../domain/text/formatCount';
import { selectHolder, selectRecords } from '../../store/selectors';
import { selectTemplate } from '../../store/template/templateSelectors';
import { Banner } from '../common/Banner';
import { useAppSelector } from '../hook/storeHooks';
import { useProGate } from '../hook/usePaywall';

interface Props {
  holderId: string;
  onApplyTemplate(templateId: string): void;
}

/** The notice on a holder whose template has a later version. */
export function HolderTemplateSection({ holderId, onApplyTemplate }: Props): ReactNode {
  const runOnPro = useProGate();
  const holder = useAppSelector((state) => selectHolder(state, holderId));
  const template = useAppSelector((state) =>
    holder?.templateId ? selectTemplate(state, holder.templateId) : undefined,
  );
  const appliedVersion = useAppSelector(
    (state) => holder && getHolderTemplateVersion(selectRecords(state), holder),
  );
  if (!holder || !template || !appliedVersion || !isOnOlderVersion(holder, template)) return null;

  const latestVersion = getLatestVersion(template);
  const [firstChange, ...otherChanges] = listVersionChanges(appliedVersion, latestVersion);
  const remainder =
    otherChanges.length > 0 ? `, and ${formatCount(otherChanges.length, 'more change')}` : '';
  return (
    <Banner
      tone="expiring"
      icon={RefreshCw}
      title="On an older template version"
      message={
        firstChange && `Since version ${appliedVersion.version}: ${firstChange.text}${remainder}.`
      }
      actionLabel={`Update to version ${latestVersion.version}`}
      onAction={() => runOnPro('templates', () => onApplyTemplate(template.id))}
    />
  );
}
