import type { CredentialRow } from '../../domain/credential/credentialRow';
import { listIdentifiers, redactIdentifiers } from '../../domain/credential/identifierMasking';

export type Redactor = (text: string) => string;

/** Returns a function that masks the identifiers of `row` in a text, unless `isRevealed`. */
export function createRedactor(row: CredentialRow, isRevealed = false): Redactor {
  const identifiers = isRevealed ? [] : listIdentifiers(row.credential, row.periods);
  return (text) => redactIdentifiers(text, identifiers);
}
