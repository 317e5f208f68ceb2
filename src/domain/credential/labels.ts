import type { Category } from '../record/types';
import type { CredentialState } from './credentialState';

export const STATE_LABELS: Record<CredentialState, string> = {
  expired: 'Expired',
  missing: 'Missing',
  expiring: 'Expiring',
  ready: 'Ready',
};

export const CATEGORY_LABELS: Record<Category, string> = {
  license: 'License',
  certification: 'Certification',
  insurance: 'Insurance',
  permit: 'Permit',
  training: 'Training',
  other: 'Other',
};
