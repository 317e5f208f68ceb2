import type { CalendarDate } from '../../src/domain/date/types';
import type { Records } from '../../src/domain/record/types';
import { buildRecords, type CredentialSample, type HolderSample } from '../sample/buildRecords';
import { createPhotoSample } from './sampleCard';
import { createPeriodSample, getSampleEntryTime } from './sampleDates';

const TEMPLATE_NAME = 'Site crew';

const REQUIREMENTS = [
  { title: 'Trade license', category: 'license', evidenceRequired: true, validityMonths: 12 },
  { title: 'General liability', category: 'insurance', evidenceRequired: true, validityMonths: 12 },
  { title: 'Workers’ compensation', category: 'insurance', evidenceRequired: true },
  { title: 'First aid and CPR', category: 'certification', validityMonths: 24 },
  { title: 'Forklift operator card', category: 'training', validityMonths: 36 },
  { title: 'Background check', category: 'other' },
] as const;

const ISSUERS = [
  'State Electrical Board',
  'Harbor Mutual',
  'Harbor Mutual',
  null,
  'Northside Safety',
];

/** A name, a role, and the days left on each dated requirement. */
const CREW: [string, string, number[]][] = [
  ['Dana Ruiz', 'Electrician', [20, 205, 205, 424, -6]],
  ['Omar Haddad', 'Subcontractor', [72, 9, 214, 41, 880]],
  ['Priya Nair', 'Apprentice', [240, 72, 72, 670, 1090]],
  ['Lena Fischer', 'Site lead', [84, 270, 270, 27, 490]],
  ['Jide Okafor', 'Electrician', [335, 180, 180, 41, 640]],
  ['Mei Chen', 'Estimator', [520, 125, 125, 580, 820]],
  ['Tomás Barros', 'Lineworker', [305, 245, 245, 340, 550]],
  ['Anya Kovač', 'Apprentice', [365, 150, 150, 640, 760]],
  ['Sam Whitlock', 'Driver', [55, 220, 220, 410, 700]],
  ['Noor Rahman', 'Safety officer', [290, 310, 310, 505, 930]],
  ['Elif Şahin', 'Electrician', [160, 135, 135, 380, 610]],
  ['Wes Tanaka', 'Subcontractor', [198, 260, 260, 455, 1010]],
];

/** Departures from a fully documented credential, by holder name and requirement title. */
function createExceptions(currentDate: CalendarDate): Record<string, Partial<CredentialSample>> {
  return {
    'Dana Ruiz/Trade license': {
      title: 'Master electrician',
      identifier: 'ME7712345',
      notes: 'Renew online. Needs 4 hours of code update training first.',
      earlierPeriods: [
        createPeriodSample(currentDate, -722),
        createPeriodSample(currentDate, -345),
      ],
      evidence: [
        createPhotoSample('License card'),
        createPhotoSample('License card'),
        { seenOn: createPeriodSample(currentDate, -342).expiryDate },
      ],
    },
    'Omar Haddad/Workers’ compensation': { evidence: undefined },
    'Priya Nair/Background check': { isPlaceholder: true, evidence: undefined },
  };
}

/** A manager on Pro with twelve holders. The last one is on an older template version. */
export function buildTeamScenario(currentDate: CalendarDate): Records {
  const exceptions = createExceptions(currentDate);
  const holders = CREW.map(([name, roleLabel, daysLeft], holderIndex): HolderSample => {
    const isOutdated = holderIndex === CREW.length - 1;
    const requirements = isOutdated ? REQUIREMENTS.slice(0, -1) : REQUIREMENTS;
    const credentials = requirements.map(({ title, category }, index): CredentialSample => {
      const dayCount = daysLeft[index];
      const termMonths = 12 * Math.max(1, Math.ceil((dayCount ?? 0) / 365));
      return {
        title,
        category,
        requirementKey: title,
        issuer: ISSUERS[index],
        identifier: ISSUERS[index] ? `HM${48_217 + holderIndex * 1_931 + index * 377}` : null,
        ...(dayCount === undefined ? {} : createPeriodSample(currentDate, dayCount, termMonths)),
        evidence: [createPhotoSample('Certificate')],
        ...exceptions[`${name}/${title}`],
      };
    });
    const templateVersion = isOutdated ? 1 : 2;
    return { name, roleLabel, templateName: TEMPLATE_NAME, templateVersion, credentials };
  });
  return buildRecords({
    isPro: true,
    now: getSampleEntryTime(currentDate),
    templates: [{ name: TEMPLATE_NAME, versions: [REQUIREMENTS.slice(0, -1), [...REQUIREMENTS]] }],
    holders,
  });
}
