import { CATEGORIES, type Category } from '../record/types';
import type { CommonTitle } from './commonTitles';
import type { RequirementInput, TemplateInput } from './templateSchemas';

export const STARTING_POINT_IDS = [
  'nurse',
  'electrician',
  'driver',
  'subcontractor',
  'childcare',
  'trainer',
] as const;
export type BuiltInStartingPointId = (typeof STARTING_POINT_IDS)[number];
/** `commonTitles` starts from the user's own credentials. */
export type StartingPointId = BuiltInStartingPointId | 'commonTitles';

export const STARTING_POINT_NOTE =
  'General suggestions to edit. Check what your issuer, clients and local rules require.';

/** Terms differ by issuer and region, so no suggestion carries `validityMonths`. */
function createSuggestion(
  title: string,
  category: Category,
  evidenceRequired = false,
): RequirementInput {
  return { requirementKey: null, title, category, evidenceRequired, validityMonths: null };
}

/** Orders by category, and omits a title less than half as frequent as the first of `commonTitles`. */
export function suggestRequirements(commonTitles: readonly CommonTitle[]): RequirementInput[] {
  const minCredentialCount = (commonTitles[0]?.credentialCount ?? 0) / 2;
  return commonTitles
    .filter(({ credentialCount }) => credentialCount >= minCredentialCount)
    .sort((left, right) => CATEGORIES.indexOf(left.category) - CATEGORIES.indexOf(right.category))
    .map(({ title, category }) => createSuggestion(title, category));
}

export const STARTING_POINTS: Record<BuiltInStartingPointId, TemplateInput> = {
  nurse: {
    name: 'Nurse',
    requirements: [
      createSuggestion('Nursing license', 'license', true),
      createSuggestion('Basic life support', 'certification', true),
      createSuggestion('Professional liability', 'insurance'),
      createSuggestion('Continuing education', 'training'),
      createSuggestion('Health screening', 'other'),
    ],
  },
  electrician: {
    name: 'Electrician',
    requirements: [
      createSuggestion('Electrical license', 'license', true),
      createSuggestion('General liability', 'insurance', true),
      createSuggestion('Electrical safety training', 'training'),
      createSuggestion('First aid and CPR', 'certification'),
    ],
  },
  driver: {
    name: 'Commercial driver',
    requirements: [
      createSuggestion('Commercial driver’s license', 'license', true),
      createSuggestion('Medical certificate', 'certification', true),
      createSuggestion('Vehicle insurance', 'insurance', true),
      createSuggestion('Driving record check', 'other'),
    ],
  },
  subcontractor: {
    name: 'Subcontractor’s insurance',
    requirements: [
      createSuggestion('General liability', 'insurance', true),
      createSuggestion('Workers’ compensation', 'insurance', true),
      createSuggestion('Commercial auto', 'insurance', true),
      createSuggestion('Umbrella liability', 'insurance', true),
    ],
  },
  childcare: {
    name: 'Childcare worker',
    requirements: [
      createSuggestion('Background check', 'other', true),
      createSuggestion('Pediatric first aid and CPR', 'certification', true),
      createSuggestion('Childcare qualification', 'certification'),
      createSuggestion('Child protection training', 'training'),
      createSuggestion('Food safety training', 'training'),
    ],
  },
  trainer: {
    name: 'Personal trainer',
    requirements: [
      createSuggestion('Trainer certification', 'certification', true),
      createSuggestion('First aid and CPR', 'certification', true),
      createSuggestion('Professional liability', 'insurance', true),
      createSuggestion('Continuing education', 'training'),
    ],
  },
};
