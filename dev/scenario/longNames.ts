import type { CalendarDate } from '../../src/domain/date/types';
import type { Records } from '../../src/domain/record/types';
import { buildRecords } from '../sample/buildRecords';
import { createPhotoSample } from './sampleCard';
import { createPeriodSample, getSampleEntryTime } from './sampleDates';

const TEMPLATE_NAME =
  'Regional high-voltage transmission and substation maintenance subcontractors';
const TITLE =
  'Commercial general liability and umbrella excess coverage with additional insured endorsement';

/** Pro records with text near each length limit, and names in other scripts. */
export function buildLongNamesScenario(currentDate: CalendarDate): Records {
  const credential = {
    title: TITLE,
    category: 'insurance' as const,
    issuer: 'International Association of Mutual Underwriters for Electrical Contractors',
    identifier: 'POLICY-2026-000184-NORTHWEST-REGION-7731905',
    ...createPeriodSample(currentDate, 12),
    evidence: [createPhotoSample('Certificate of insurance, with all endorsements and schedules')],
  };
  return buildRecords({
    isPro: true,
    now: getSampleEntryTime(currentDate),
    templates: [{ name: TEMPLATE_NAME, versions: [[{ title: TITLE, category: 'insurance' }]] }],
    holders: [
      {
        name: 'Alexandria Montgomery-Wolfeschlegelsteinhausen Electrical Services Incorporated',
        roleLabel: 'Principal subcontractor for overhead lines and underground distribution',
        templateName: TEMPLATE_NAME,
        credentials: [credential],
      },
      { name: '王芳', credentials: [{ title: '电工证', ...createPeriodSample(currentDate, -3) }] },
      {
        name: 'ليلى',
        credentials: [{ title: 'رخصة قيادة', ...createPeriodSample(currentDate, 60) }],
      },
    ],
  });
}
