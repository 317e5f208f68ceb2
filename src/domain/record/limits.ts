export const MAX_TEXT_LENGTHS = {
  name: 80,
  roleLabel: 120,
  title: 120,
  issuer: 120,
  identifier: 80,
  reference: 80,
  notes: 2000,
} as const;

export const MAX_CREDENTIAL_COUNT = 50_000;
export const MIN_EXPIRING_WINDOW_DAYS = 7;
export const MAX_EXPIRING_WINDOW_DAYS = 90;
