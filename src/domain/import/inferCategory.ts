import type { Category } from '../record/types';
import { normalizeText } from '../text/normalizeText';

/** The first match decides, so `Certificate of insurance` is insurance. */
const CATEGORY_PATTERNS: readonly (readonly [Category, RegExp])[] = [
  [
    'insurance',
    /insurance|liability|indemnity|\b(policy|bond|coverage|workers'? comp|umbrella|commercial auto)/,
  ],
  ['license', /licen[cs]|registration|\b(cdl|journeyman|master|contractor|driver)\b/],
  ['permit', /permit|\b(visa|authori[sz]ation|clearance)\b/],
  ['certification', /\bcert|accredit|diploma|\b(card|cpr|bls|acls|first aid)\b/],
  [
    'training',
    /training|course|induction|awareness|workshop|essentials|refresher|handling|safety|osha|forklift|height/,
  ],
];

const CATEGORY_NAME = /^(licen[cs]e|certificat(e|ion)|insurance|permit|training|course|other)s?$/;

/** Reads a category cell, or guesses from a title. */
export function inferCategory(text: string): Category {
  const key = normalizeText(text);
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? 'other';
}

export function isCategoryName(text: string): boolean {
  return CATEGORY_NAME.test(normalizeText(text));
}
