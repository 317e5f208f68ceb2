import type { CredentialRow } from '../credential/credentialRow';
import {
  listIdentifiers,
  listSpellings,
  redactIdentifiers,
  toSearchKey,
} from '../credential/identifierMasking';
import { cacheByText } from '../text/cacheByText';

/** Masks the identifiers in `text`, which belongs to the holder `holderId`. */
export type Redact = (text: string, holderId: string) => string;

const DIGIT = /\d/;
const MIN_DISTINCTIVE_LENGTH = 5;

/**
 * Returns `redactIdentifiers` for the identifiers of all `rows`, because people also type a number
 * into another credential or holder. A short or digitless identifier, such as `10` or `Pending`, is
 * also ordinary text, so it is masked only for its own holder. An index keeps this linear.
 */
export function createExportRedactor(rows: readonly CredentialRow[]): Redact {
  const identifiersByKey = new Map<string, string>();
  const holderIdsByAmbiguousKey = new Map<string, Set<string>>();
  const keyLengths = new Set<number>();
  const digitlessKeyLengths = new Set<number>();

  rows.forEach(({ credential, periods }) => {
    listIdentifiers(credential, periods)
      .flatMap(listSpellings)
      .forEach((identifier) => {
        const key = toSearchKey(identifier);
        const hasDigit = DIGIT.test(key);
        identifiersByKey.set(key, identifier);
        keyLengths.add(key.length);
        if (!hasDigit) digitlessKeyLengths.add(key.length);
        if (hasDigit && key.length >= MIN_DISTINCTIVE_LENGTH) return;
        const holderIds = holderIdsByAmbiguousKey.get(key) ?? new Set();
        holderIdsByAmbiguousKey.set(key, holderIds.add(credential.holderId));
      });
  });

  const findKeys = cacheByText((text) => {
    const textKey = toSearchKey(text);
    const keys: string[] = [];
    (DIGIT.test(text) ? keyLengths : digitlessKeyLengths).forEach((length) => {
      for (let index = 0; index + length <= textKey.length; index++) {
        const key = textKey.slice(index, index + length);
        if (identifiersByKey.has(key)) keys.push(key);
      }
    });
    return keys;
  });

  return (text, holderId) => {
    const keys = findKeys(text);
    if (keys.length === 0) return text;
    const identifiers = keys
      .filter((key) => holderIdsByAmbiguousKey.get(key)?.has(holderId) ?? true)
      .flatMap((key) => identifiersByKey.get(key) ?? []);
    return redactIdentifiers(text, identifiers);
  };
}
