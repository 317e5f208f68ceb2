import type { Credential, Period } from '../record/types';

export const MASK_PREFIX = '••••';
const VISIBLE_CHARACTER_COUNT = 4;

// People retype a number with other separators: `AB-123 45` and `ab12345` are the same number.
export const IDENTIFIER_SEPARATORS = /[\s\-‐-―._/]/g;
const OPTIONAL_SEPARATORS = `${IDENTIFIER_SEPARATORS.source}*`;

export function maskIdentifier(identifier: string): string {
  const isFullyHidden = identifier.length <= VISIBLE_CHARACTER_COUNT;
  return isFullyHidden ? MASK_PREFIX : MASK_PREFIX + identifier.slice(-VISIBLE_CHARACTER_COUNT);
}

/** Returns the current and earlier identifiers of `credential`. */
export function listIdentifiers(credential: Credential, periods: readonly Period[]): string[] {
  const identifiers = credential.identifier === null ? [] : [credential.identifier];
  for (const period of periods) {
    const identifier = period.supersededDetails?.identifier;
    if (identifier && !identifiers.includes(identifier)) identifiers.push(identifier);
  }
  return identifiers;
}

function redactIdentifier(text: string, identifier: string): string {
  // Most titles have no digit, and compiling a pattern per credential is slow.
  if (!/\d/.test(text) && /\d/.test(identifier)) return text;

  const characters = [...identifier.replace(IDENTIFIER_SEPARATORS, '')];
  if (characters.length === 0) return text;
  const pattern = characters
    .map((character) => character.replace(/[\\^$*+?()[\]{}|]/, '\\$&'))
    .join(OPTIONAL_SEPARATORS);
  if (characters.length > VISIBLE_CHARACTER_COUNT) {
    return text.replace(new RegExp(pattern, 'gi'), () => maskIdentifier(identifier));
  }
  // A short identifier also occurs inside unrelated words, so only a whole word matches.
  return text.replace(new RegExp(`(?<![a-z\\d])${pattern}(?![a-z\\d])`, 'gi'), MASK_PREFIX);
}

/** Masks each of `identifiers` where it occurs in `text`, such as a title, note or file name. */
export function redactIdentifiers(text: string, identifiers: readonly string[]): string {
  // Longest first, because one identifier can contain another.
  const orderedIdentifiers =
    identifiers.length > 1 ? [...identifiers].sort((a, b) => b.length - a.length) : identifiers;
  return orderedIdentifiers.reduce(redactIdentifier, text);
}

export function getRedactedTitle(credential: Credential, periods: readonly Period[]): string {
  return redactIdentifiers(credential.title, listIdentifiers(credential, periods));
}
