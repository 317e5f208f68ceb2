import { MINUTES_PER_DAY } from '../date/localTime';
import { MAX_EXPIRING_WINDOW_DAYS, MIN_EXPIRING_WINDOW_DAYS } from '../record/limits';
import {
  CATEGORIES,
  EVIDENCE_MIME_TYPES,
  EXPORT_TYPES,
  PLANNER_STEP_KINDS,
  REMINDER_OFFSETS,
  type Credential,
  type Evidence,
  type EvidenceFile,
  type ExportRecord,
  type Holder,
  type Period,
  type ReminderSchedule,
  type Requirement,
  type Settings,
  type Template,
  type TemplateVersion,
} from '../record/types';
import {
  allowNull,
  createChoiceParser,
  createIntegerParser,
  createListParser,
  createObjectParser,
  parseBoolean,
  parseDate,
  parseFileName,
  parseId,
  parseInstant,
  parseKey,
  parseObject,
  parseText,
  parseTimeOfDay,
  rejectField,
  type Parser,
} from './valueParsers';

// These accept everything that the app can store. Form rules, such as text lengths, are not
// repeated here: tightening one must not make an existing backup unreadable.

const parseOptionalText = allowNull(parseText);
const parseOptionalDate = allowNull(parseDate);
const parseCategory = createChoiceParser(CATEGORIES);
const parseOffset = createChoiceParser(REMINDER_OFFSETS);
const parseVersion = createIntegerParser(1);

function createUniqueListParser<Item extends { id: string }>(
  parseItem: Parser<Item>,
): Parser<Item[]> {
  const parseList = createListParser(parseItem);
  return (value, fieldName) => {
    const items = parseList(value, fieldName);
    const isUnique = items.length < 2 || new Set(items.map(({ id }) => id)).size === items.length;
    return isUnique ? items : rejectField(fieldName);
  };
}

function parseCompletedSteps(value: unknown, fieldName: string): Period['completedPlannerSteps'] {
  const source = parseObject(value, fieldName);
  const kinds = PLANNER_STEP_KINDS.filter((kind) => source[kind] !== undefined);
  return Object.fromEntries(kinds.map((kind) => [kind, parseDate(source[kind], kind)]));
}

function parseRetainedTimes(value: unknown, fieldName: string): ReminderSchedule['retainedTimes'] {
  return Object.fromEntries(
    Object.entries(parseObject(value, fieldName)).map(([date, time]) => [
      parseDate(date, fieldName),
      parseTimeOfDay(time, fieldName),
    ]),
  );
}

export const parseSettings = createObjectParser<Settings>({
  expiringWindowDays: createIntegerParser(MIN_EXPIRING_WINDOW_DAYS, MAX_EXPIRING_WINDOW_DAYS),
  reminderTime: parseTimeOfDay,
});

export const parseHolder = createObjectParser<Holder>({
  id: parseId,
  name: parseText,
  roleLabel: parseOptionalText,
  templateId: allowNull(parseId),
  templateVersion: allowNull(parseVersion),
  archived: parseBoolean,
  createdAt: parseInstant,
});

export const parseCredential = createObjectParser<Credential>({
  id: parseId,
  holderId: parseId,
  title: parseText,
  category: parseCategory,
  issuer: parseOptionalText,
  identifier: parseOptionalText,
  revertedIdentifiers: allowNull(createListParser(parseText)),
  notes: parseOptionalText,
  requirementKey: allowNull(parseKey),
  archived: parseBoolean,
  reminderSchedule: createObjectParser<ReminderSchedule>({
    enabledOffsets: createListParser(parseOffset),
    freeOffset: parseOffset,
    freeOffsetChosenAt: allowNull(parseInstant),
    time: allowNull(parseTimeOfDay),
    retainedTimes: allowNull(parseRetainedTimes),
    changedAtMinute: createIntegerParser(-MINUTES_PER_DAY),
  }),
  createdAt: parseInstant,
  updatedAt: parseInstant,
});

export const parsePeriods = createUniqueListParser(
  createObjectParser<Period>({
    id: parseId,
    issueDate: parseOptionalDate,
    expiryDate: parseOptionalDate,
    recordedAt: parseInstant,
    supersededDetails: allowNull(
      createObjectParser({ issuer: parseOptionalText, identifier: parseOptionalText }),
    ),
    completedPlannerSteps: allowNull(parseCompletedSteps),
  }),
);

const parseEvidenceFile = createObjectParser<EvidenceFile>({
  relativePath: parseFileName,
  fileName: parseOptionalText,
  mimeType: createChoiceParser(EVIDENCE_MIME_TYPES),
  sizeBytes: createIntegerParser(0),
});

export const parseEvidenceList = createUniqueListParser(
  createObjectParser<Evidence>({
    id: parseId,
    groupId: parseId,
    version: parseVersion,
    lastIssuedVersion: parseVersion,
    label: parseOptionalText,
    file: allowNull(parseEvidenceFile),
    reference: parseOptionalText,
    note: parseOptionalText,
    seenOn: parseOptionalDate,
    createdAt: parseInstant,
  }),
);

const parseRequirement = createObjectParser<Requirement>({
  requirementKey: parseKey,
  title: parseText,
  category: parseCategory,
  evidenceRequired: parseBoolean,
  validityMonths: allowNull(createIntegerParser(1, 12_000)),
});

const parseVersionList = createListParser(
  createObjectParser<TemplateVersion>({
    version: parseVersion,
    name: parseText,
    requirements: createListParser(parseRequirement),
    createdAt: parseInstant,
  }),
);

function parseTemplateVersions(value: unknown, fieldName: string): TemplateVersion[] {
  const versions = parseVersionList(value, fieldName);
  const isConsecutive = versions.every(({ version }, index) => version === index + 1);
  return versions.length > 0 && isConsecutive ? versions : rejectField(fieldName);
}

export const parseTemplate = createObjectParser<Template>({
  id: parseId,
  versions: parseTemplateVersions,
  deleted: parseBoolean,
});

export const parseExportRecord = createObjectParser<ExportRecord>({
  id: parseId,
  type: createChoiceParser(EXPORT_TYPES),
  masked: parseBoolean,
  holderIds: allowNull(createListParser(parseId)),
  createdAt: parseInstant,
});
