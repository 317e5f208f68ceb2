import { addDays, addMonths } from '../../src/domain/date/calendarDate';
import type { CalendarDate } from '../../src/domain/date/types';
import type { Category, Records } from '../../src/domain/record/types';
import { buildRecords, type CredentialSample, type HolderSample } from './buildRecords';
import { createSeededRandom, type SeededRandom } from './seededRandom';

const FIRST_NAMES = 'Ana Ben Chloé Dev Émile Fay Gus Hana Ivan José Kim Leo Mira Noor Olu Søren';
const LAST_NAMES = 'Adams Brandt Costa Diaz Evans Ito Jensen Khan Müller Novak Şahin Tran Walsh';
const ROLES = ['Electrician', 'Subcontractor', 'Apprentice', 'Site lead', 'Driver'];
const ISSUERS = ['State Electrical Board', 'Harbor Mutual', 'Northside Safety', 'City of Lakeview'];
const TEMPLATE_NAME = 'Site crew';
const REQUIREMENTS: { title: string; category: Category }[] = [
  { title: 'Trade license', category: 'license' },
  { title: 'General liability', category: 'insurance' },
  { title: 'Workers’ compensation', category: 'insurance' },
  { title: 'First aid and CPR', category: 'certification' },
  { title: 'Forklift operator card', category: 'training' },
  { title: 'Background check', category: 'other' },
  { title: 'Hot work permit', category: 'permit' },
  { title: 'Fall protection', category: 'training' },
];

interface GeneratorOptions {
  credentialCount: number;
  seed: number;
  currentDate?: CalendarDate;
}

function generateCredential(
  random: SeededRandom,
  requirement: (typeof REQUIREMENTS)[number],
  currentDate: CalendarDate,
): CredentialSample {
  const expiryDate = addDays(currentDate, random.getInteger(-30, 700));
  const issueDate = addMonths(expiryDate, -24);
  const hasNotes = random.getInteger(1, 5) === 1;
  return {
    ...requirement,
    issuer: random.pickItem(ISSUERS),
    identifier: `LN${random.getInteger(1_000_000, 9_999_999)}`,
    notes: hasNotes ? `Renew online, or call extension ${random.getInteger(100, 999)}.` : null,
    issueDate,
    expiryDate,
    earlierPeriods: [{ issueDate: addMonths(issueDate, -24), expiryDate: issueDate }],
    evidence: [{ seenOn: issueDate }],
  };
}

/** Pro records: eight credentials per holder, each with two periods and one evidence record. */
export function generateRecords(options: GeneratorOptions): Records {
  const { credentialCount, seed, currentDate = '2027-01-10' } = options;
  const random = createSeededRandom(seed);
  const holders: HolderSample[] = [];
  for (let count = 0; count < credentialCount; count += REQUIREMENTS.length) {
    const firstName = random.pickItem(FIRST_NAMES.split(' '));
    holders.push({
      name: `${firstName} ${random.pickItem(LAST_NAMES.split(' '))} ${holders.length + 1}`,
      roleLabel: random.pickItem(ROLES),
      templateName: TEMPLATE_NAME,
      credentials: REQUIREMENTS.slice(0, credentialCount - count).map((requirement) =>
        generateCredential(random, requirement, currentDate),
      ),
    });
  }
  return buildRecords({
    isPro: true,
    now: Date.parse(currentDate),
    templates: [{ name: TEMPLATE_NAME, versions: [REQUIREMENTS] }],
    holders,
  });
}
