import type { CalendarDate } from '../../src/domain/date/types';
import type { Records } from '../../src/domain/record/types';
import { buildRecords, type CredentialSample } from '../sample/buildRecords';
import { createPhotoSample } from './sampleCard';
import { createPeriodSample, getSampleEntryTime } from './sampleDates';

/** A nurse on the free tier, with eight credentials. */
export function buildSingleHolderScenario(currentDate: CalendarDate): Records {
  const getDates = createPeriodSample.bind(null, currentDate);
  const credentials: CredentialSample[] = [
    {
      title: 'Registered nurse license',
      issuer: 'State Board of Nursing',
      identifier: 'RN4472345',
      notes: 'Renew online. Needs 20 hours of continuing education first.',
      ...getDates(20, 24),
      earlierPeriods: [getDates(-711, 24)],
      evidence: [createPhotoSample('License card'), createPhotoSample('License card')],
    },
    { title: 'Basic life support', category: 'certification', ...getDates(-6, 24) },
    { title: 'Advanced cardiac life support', category: 'certification', ...getDates(48, 24) },
    {
      title: 'Professional liability',
      category: 'insurance',
      issuer: 'Harbor Mutual',
      identifier: 'PL-208841',
      ...getDates(74),
    },
    { title: 'TB screening', category: 'other', ...getDates(27) },
    { title: 'Patient privacy training', category: 'training', ...getDates(190) },
    { title: 'Hospital parking permit', category: 'permit', ...getDates(300) },
    { title: 'Nursing degree', category: 'other', issueDate: '2016-05-20' },
  ];
  return buildRecords({
    now: getSampleEntryTime(currentDate),
    holders: [{ name: 'Maya Lindqvist', roleLabel: 'Registered nurse', credentials }],
  });
}
