import type { Requirement } from '../record/types';
import { listVersionChanges } from './describeTemplate';

const license: Requirement = {
  requirementKey: 'license',
  title: 'License',
  category: 'license',
  evidenceRequired: false,
  validityMonths: 12,
};
const cpr = { ...license, requirementKey: 'cpr', title: 'CPR' };
const previous = { name: 'Crew', requirements: [license, cpr] };

test.each<[string, Partial<typeof previous>]>([
  ['Renamed the template from “Crew”', { name: 'Team' }],
  ['Removed License', { requirements: [cpr] }],
  ['Added CPR', { requirements: [license, { ...cpr, requirementKey: 'new' }, cpr] }],
  ['Changed the order', { requirements: [cpr, license] }],
  ['Renamed “CPR” to “BLS”', { requirements: [license, { ...cpr, title: 'BLS' }] }],
  ['CPR is now under Training', { requirements: [license, { ...cpr, category: 'training' }] }],
  ['CPR now needs evidence', { requirements: [license, { ...cpr, evidenceRequired: true }] }],
  ['CPR is now valid for 2 years', { requirements: [license, { ...cpr, validityMonths: 24 }] }],
  ['CPR no longer has a usual term', { requirements: [license, { ...cpr, validityMonths: null }] }],
])('lists the change: %s', (text, edit) => {
  expect(listVersionChanges(previous, { ...previous, ...edit })).toMatchObject([{ text }]);
});
