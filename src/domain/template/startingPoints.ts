import type { Category } from '../record/types';
import type { RequirementInput, TemplateInput } from './templateSchemas';

export const STARTING_POINT_IDS = [
  'nurse',
  'electrician',
  'driver',
  'subcontractor',
  'childcare',
  'trainer',
] as const;
export type StartingPointId = (typeof STARTING_POINT_IDS)[number];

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

export const STARTING_POINTS: Record<StartingPointId, TemplateInput> = {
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
