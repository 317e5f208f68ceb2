import type { Credential, Period } from '../record/types';

export const MASK_PREFIX = '••••';
const VISIBLE_CHARACTER_COUNT = 4;

// People retype a number with other separators: `AB-123 45` and `ab12345` are the same number.
const IDENTIFIER_SEPARATORS = /[\s\-‐-―._/]/g;
const DIGIT = /\d/;
const PREFIXED_NUMBER = /^\D+(\d.{4,})$/;
const OPTIONAL_SEPARATORS = `${IDENTIFIER_SEPARATORS.source}*`;

export function maskIdentifier(identifier: string): string {
  const isFullyHidden = identifier.length <= VISIBLE_CHARACTER_COUNT;
  return isFullyHidden ? MASK_PREFIX : MASK_PREFIX + identifier.slice(-VISIBLE_CHARACTER_COUNT);
}

/** Returns the current and earlier identifiers of `credential`. */
export function listIdentifiers(credential: Credential, periods: readonly Period[]): string[] {
  const identifiers = credential.identifier === null ? [] : [credential.identifier];
  if (credential.revertedIdentifiers) identifiers.push(...credential.revertedIdentifiers);
  for (const period of periods) {
    const identifier = period.supersededDetails?.identifier;
    if (identifier && !identifiers.includes(identifier)) identifiers.push(identifier);
  }
  return identifiers;
}

/** People also write `RN 48213377` without its prefix. */
export function listSpellings(identifier: string): string[] {
  const numberPart = PREFIXED_NUMBER.exec(identifier)?.[1];
  return numberPart === undefined ? [identifier] : [identifier, numberPart];
}

/** Drops the case and the separators, which do not distinguish two numbers. */
export function toSearchKey(text: string): string {
  return text.replace(IDENTIFIER_SEPARATORS, '').toLowerCase();
}

function redactIdentifier(text: string, identifier: string): string {
  // Compiling a pattern per credential is slow, so it is done only for text that has the number.
  const searchKey = toSearchKey(identifier);
  if (searchKey === '' || !toSearchKey(text).includes(searchKey)) return text;

  const characters = [...identifier.replace(IDENTIFIER_SEPARATORS, '')];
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
  // Most titles have no digit, which rules out most identifiers.
  const spellings = DIGIT.test(text)
    ? identifiers.flatMap(listSpellings)
    : identifiers.filter((identifier) => !DIGIT.test(identifier));
  // Longest first, because one spelling can contain another.
  return spellings.sort((left, right) => right.length - left.length).reduce(redactIdentifier, text);
}

export function getRedactedTitle(credential: Credential, periods: readonly Period[]): string {
  return redactIdentifiers(credential.title, listIdentifiers(credential, periods));
}
