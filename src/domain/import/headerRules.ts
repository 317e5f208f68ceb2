import { normalizeText } from '../text/normalizeText';
import { translateHeader } from './translateHeader';
import type { ColumnRole } from './types';

/** The roles that a header can suggest. `name` and `type` need the other columns to be resolved. */
export type HeaderRole = Exclude<ColumnRole, 'credential'> | 'name' | 'type' | 'jurisdiction';

interface HeaderMatch {
  role: HeaderRole;
  /** Of two columns with one role, the lower rank is used. */
  rank: number;
}

const MAX_HEADER_LENGTH = 200;

const PERSON =
  '(holder|employee|staff( member)?|worker|person|personnel|(team |crew )?member|driver|operative|operator|technician|learner|trainee|student|participant|attendee|candidate|licensee|practitioner|nurse|clinician|volunteer|user|individual|insured)';
const COMPANY = '(company|business|(sub ?)?contractor|vendor|supplier|owner|entity)';
const CREDENTIAL =
  '(credential|licen[cs]e|cert|certificate|certification|qualification|course|training|permit|policy|insurance|coverage|requirement|competency|accreditation|registration|ticket|card|document)s?';
const CREDENTIALS = `${CREDENTIAL}( (or |and )?${CREDENTIAL})*`;
const NUMBER = '(number|no|num|nbr|nr|id|ref|reference|code)';
const ASSIGNMENT_DATE = '(date )?(enrolled|enroll?ment|assigned)( date| on)?';

/** The first rule that matches a header gives its role, and its position gives the rank. */
const RULES: readonly (readonly [HeaderRole, string])[] = [
  [
    'validityMonths',
    '\\b(valid|validity|frequency|interval|refresh|renew)\\w* .*(month|year|yr)s?$',
  ],
  ['ignored', '\\b(days?|months?|years?) (to|until|till|left|remaining|before|overdue)\\b'],
  ['ignored', '\\b(birth|dob|birthday|hired?|joined|updated|modified|created|reminders?)\\b'],
  ['ignored', '^(timestamp|(termination|leaving)( date)?|date of (termination|leaving))$'],
  ['ignored', `^${ASSIGNMENT_DATE}$`],
  ['ignored', '\\b(fee|cost|price|amount|salary|phone|mobile number|e ?mail|url|zip|postcode)\\b'],
  ['ignored', `^(template (name|version)|latest evidence version|(${PERSON}|ni) ${NUMBER})$`],
  // A bare ID is usually the employee's. As a number it would match all of their credentials.
  ['ignored', '^id( number| no)?$'],
  ['state', `^((${CREDENTIAL}|expiry|expiration|renewal|current) )?status$`],
  ['issueDate', '\\b(last|previous) renew(al|ed)\\b|\\brenewed\\b'],
  ['issuer', '^(issuer( name)?|(issued|awarded|certified|provided) by|authority|board|agency)$'],
  ['issuer', '^(issuing|awarding|certifying|licensing|accrediting) (?!date)\\w+$'],
  ['issuer', '^((training|insurance) )?(provider|insurer|carrier)$|^insurance company$'],
  ['jurisdiction', `^((${CREDENTIAL} )?state( of issue| issued)?|province|jurisdiction)$`],
  ['expiryDate', 'expir|\\bexp\\b|\\b(valid|good) ?(until|till?|to|through|thru)\\b'],
  ['expiryDate', '\\b(renewal|renews?|due|recert\\w*)\\b|^(finished on|to|until)$'],
  ['expiryDate', `^(${CREDENTIAL} )?(ends?|end date)$`],
  [
    'issueDate',
    '\\b(issued?|issuedate|issuance|obtained|awarded|achieved|granted|eff(ective)?)\\b',
  ],
  ['issueDate', '\\b(completed|completion|passed|attended|taken|trained|earned)\\b'],
  ['issueDate', `^(valid from|from|start date|started( on)?|date certified|${CREDENTIAL} date)$`],
  ['issueDate', `^${CREDENTIAL} starts?( date)?$`],
  ['identifier', `(^| )(${CREDENTIAL}|lic|badge|membership|serial) ?${NUMBER}$|^identifier$`],
  ['identifier', `^(${NUMBER}|(ref|reference) ${NUMBER})$`],
  ['holder', `^((${CREDENTIAL} ?)?${PERSON}s?( full)? ?(name)?|name of ${PERSON}|full ?name)$`],
  ['holder', '^((last( name)?|surname) first( name)?|first( name)? (and )?last( name)?)$'],
  ['name', '^(your )?names?$'],
  ['firstName', `^(${PERSON} )?((first|given) ?name|forename|first)$`],
  ['lastName', `^(${PERSON} )?((last|family) ?name|surname|last)$`],
  ['holder', `^(${COMPANY} ?(name)?|provider name)$`],
  ['roleLabel', '^(role( label)?|(job|staff) ?(title|role)|job|position|trade|occupation)$'],
  ['title', `^(${CREDENTIALS} ?(name|title)|name of ${CREDENTIAL})$`],
  ['title', `^${CREDENTIALS}$`],
  ['title', `^(which|what) ${CREDENTIAL}\\b`],
  ['type', `^(${CREDENTIALS} ?type|type of ${CREDENTIAL})$`],
  ['title', '^(title|item)$'],
  ['type', '^(type|kind|class|classification)$'],
  ['title', '^description$'],
  ['category', `^(${CREDENTIAL} )?category$`],
  ['notes', '^(notes?|comments?|remarks?)$'],
];
const COMPILED_RULES = RULES.map(([role, source]) => ({ role, pattern: new RegExp(source) }));

/** The words of a header that name the field rather than the credential. */
const FIELD_WORDS =
  /\b(expir\w*|exp|(valid|good) (until|till?|to|through|thru|from)|next|renewal|renews?|renewed|due|end|finished|issued?|eff(ective)?|completed|completion|obtained|dates?( of)?|on|number|no|id)\b\.?|\(.*\)|#/gi;

function splitCamelCase(header: string): string {
  return header.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/_/g, ' ');
}

const CREDENTIAL_WORDS = new RegExp(` (${CREDENTIAL}|lic)\\b`, 'g');
const ASSIGNMENT_HEADER = new RegExp(`^${ASSIGNMENT_DATE}$`);

function toHeaderWords(header: string): string {
  return normalizeText(splitCamelCase(header.slice(0, MAX_HEADER_LENGTH)))
    .replace(/\((?!(in )?(months|years|yrs)\))[^)]*\)|'s\b/g, '')
    .replace(/#/g, ' no ')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** Turns `Licence_No.`, `LicenceNo` and `Licence # (optional)` into `licence no`. */
export function normalizeHeader(header: string): string {
  const words = toHeaderWords(header);
  return translateHeader(words) ?? words;
}

/** True for the date on which a learning platform assigned a course. */
export function isAssignmentHeader(header: string): boolean {
  return ASSIGNMENT_HEADER.test(normalizeHeader(header));
}

export function matchHeader(header: string): HeaderMatch | null {
  const text = normalizeHeader(header);
  if (text === '') return null;
  const rank = COMPILED_RULES.findIndex(({ pattern }) => pattern.test(text));
  const rule = COMPILED_RULES[rank];
  return rule ? { role: rule.role, rank } : null;
}

/** Returns the credential that a header names: `CPR` for `CPR expiry date`, none for `Expires`. */
export function getHeaderSubject(header: string): string {
  if (translateHeader(toHeaderWords(header)) !== null) return '';
  const role = matchHeader(header)?.role;
  if (role !== 'expiryDate' && role !== 'issueDate' && !/\b(date|number|no)\b|#/i.test(header)) {
    return header;
  }
  return splitCamelCase(header.slice(0, MAX_HEADER_LENGTH))
    .replace(FIELD_WORDS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s:*–-]+|[\s:*–-]+$/g, '');
}

/** Returns the key that `GL expiry` and `GL policy #` share, as columns of one credential. */
export function getSubjectKey(header: string): string {
  return normalizeText(getHeaderSubject(header)).replace(CREDENTIAL_WORDS, '');
}
