import type { ColumnRole } from './types';

const EXCLUDED_ROLES: Partial<Record<ColumnRole, readonly ColumnRole[]>> = {
  holder: ['firstName', 'lastName'],
  firstName: ['holder'],
  lastName: ['holder'],
  title: ['credential'],
  expiryDate: ['credential'],
  credential: ['title', 'expiryDate'],
};

/** In a sheet with a column per credential, each credential can have its own such column. */
const PER_CREDENTIAL_ROLES: readonly ColumnRole[] = ['credential', 'identifier', 'issueDate'];

/** Gives `role` to the column at `columnIndex`, and takes it from the columns that contradict it. */
export function assignColumnRole(
  roles: readonly ColumnRole[],
  columnIndex: number,
  role: ColumnRole,
): ColumnRole[] {
  const isRepeatable = roles.includes('credential') && PER_CREDENTIAL_ROLES.includes(role);
  const excludedRoles = [...(EXCLUDED_ROLES[role] ?? []), ...(isRepeatable ? [] : [role])];
  return roles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return excludedRoles.includes(currentRole) ? 'ignored' : currentRole;
  });
}
