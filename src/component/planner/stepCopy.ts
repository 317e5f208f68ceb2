import type { PlannerStepKind } from '../../domain/record/types';

export const STEP_COPY: Record<PlannerStepKind, { title: string; description: string }> = {
  check: {
    title: 'Check the renewal process',
    description: 'Look up fees, forms and training hours.',
  },
  gather: { title: 'Gather your documents', description: 'Collect what the issuer asks for.' },
  followUp: { title: 'Follow up', description: 'Ask the issuer whether it went through.' },
};
