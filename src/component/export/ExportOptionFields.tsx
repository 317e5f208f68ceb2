import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { formatDate } from '../../domain/date/formatDate';
import {
  EXPORT_FORMATS,
  getForecastDate,
  type ExportOptions,
} from '../../domain/export/exportOptions';
import { EXPORT_TYPES } from '../../domain/record/types';
import { selectCurrentDate } from '../../store/selectors';
import { Banner } from '../common/Banner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { useOverlay } from '../common/overlay/useOverlay';
import { RadioRow } from '../common/RadioRow';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { useAppSelector } from '../hook/storeHooks';
import { ExportHoldersRow } from './ExportHoldersRow';
import { FORMAT_DETAILS } from './formatDetails';

interface Props {
  options: ExportOptions;
  onChange(changes: Partial<ExportOptions>): void;
}

export function ExportOptionFields({ options, onChange }: Props): ReactElement {
  const { pickDate } = useOverlay();
  const currentDate = useAppSelector(selectCurrentDate);
  const forecastDate = getForecastDate(options, currentDate);
  const { fixedMasking } = EXPORT_FORMATS[options.type];

  async function chooseAsOfDate(): Promise<void> {
    const value = forecastDate ?? currentDate;
    const asOfDate = await pickDate({ label: 'As of', value, minimumDate: currentDate });
    if (asOfDate !== undefined) onChange({ asOfDate });
  }

  return (
    <>
      <Section title="Format">
        <ListGroup>
          {EXPORT_TYPES.map((type) => (
            <RadioRow
              key={type}
              title={EXPORT_FORMATS[type].label}
              subtitle={FORMAT_DETAILS[type].description}
              isSelected={type === options.type}
              onPress={() => onChange({ type })}
            />
          ))}
        </ListGroup>
        {fixedMasking === false && (
          <Banner
            tone="expiring"
            icon={Eye}
            title="This package shows full numbers"
            message="Evidence cannot be masked. Send it only to someone who may see them."
          />
        )}
      </Section>
      <Section title="Contents">
        <ListGroup>
          <ExportHoldersRow
            holderIds={options.holderIds}
            onChange={(holderIds) => onChange({ holderIds })}
          />
          {options.type === 'pdf' && (
            <ListRow
              title="As of"
              subtitle={
                forecastDate
                  ? 'A forecast, if nothing is renewed'
                  : 'Choose a later day for a forecast'
              }
              value={forecastDate ? formatDate(forecastDate) : 'Today'}
              onPress={chooseAsOfDate}
            />
          )}
          {fixedMasking === null && (
            <SwitchRow
              title="Mask numbers"
              subtitle={
                options.isMasked
                  ? 'Shows only the last four characters'
                  : 'Full numbers will be in the file'
              }
              value={options.isMasked}
              onValueChange={(isMasked) => onChange({ isMasked })}
            />
          )}
          {options.type !== 'calendar' && (
            <SwitchRow
              title="Template versions"
              subtitle="Names each holder’s template"
              value={options.includesTemplateVersions}
              onValueChange={(includesTemplateVersions) => onChange({ includesTemplateVersions })}
            />
          )}
        </ListGroup>
      </Section>
    </>
  );
}
