import type { ReactElement } from 'react';
import { formatNearDate, formatTime } from '../../domain/date/formatDate';
import { toLocalDate, toLocalMinute, toTimeOfDay } from '../../domain/date/localTime';
import { MAX_RECORDED_HOLDER_COUNT } from '../../domain/export/exportHistory';
import { EXPORT_FORMATS } from '../../domain/export/exportOptions';
import type { ExportRecord } from '../../domain/record/types';
import { formatCount, formatNumber } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import { selectExportRecords } from '../../store/export/exportSelectors';
import { selectCurrentDate, selectHolderIndex } from '../../store/selectors';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { useAppSelector } from '../hook/storeHooks';
import { useServices } from '../hook/useServices';
import { FORMAT_DETAILS } from './formatDetails';

export function RecentExports(): ReactElement | null {
  const { clock } = useServices();
  const exportRecords = useAppSelector(selectExportRecords);
  const holderIndex = useAppSelector(selectHolderIndex);
  const currentDate = useAppSelector(selectCurrentDate);
  if (exportRecords.length === 0) return null;

  function describeTime({ createdAt }: ExportRecord): string {
    const date = toLocalDate(createdAt, clock.getUtcOffsetMinutes);
    const time = toTimeOfDay(toLocalMinute(createdAt, clock.getUtcOffsetMinutes));
    return `${formatNearDate(date, currentDate)}, ${formatTime(time)}`;
  }

  function describeHolders({ holderIds }: ExportRecord): string {
    if (holderIds === null) return 'All holders';
    if (holderIds.length >= MAX_RECORDED_HOLDER_COUNT) {
      return `${formatNumber(MAX_RECORDED_HOLDER_COUNT)} or more holders`;
    }
    const onlyHolderId = holderIds.length === 1 ? holderIds[0] : undefined;
    const holderName = onlyHolderId && holderIndex.get(onlyHolderId)?.holder.name;
    return holderName ?? formatCount(holderIds.length, 'holder');
  }

  return (
    <Section title="Recent exports">
      <ListGroup>
        {exportRecords.map((record) => (
          <ListRow
            key={record.id}
            icon={FORMAT_DETAILS[record.type].icon}
            title={EXPORT_FORMATS[record.type].label}
            subtitle={joinDetails(
              describeTime(record),
              describeHolders(record),
              record.masked ? 'Masked' : 'Full numbers',
            )}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
