import {
  addCredential,
  addRenewal,
  patchCredential,
  type PeriodDates,
} from '../../src/domain/credential/credentialChanges';
import type { Instant } from '../../src/domain/date/types';
import { addHolder, patchHolder } from '../../src/domain/holder/holderChanges';
import { EMPTY_RECORDS } from '../../src/domain/record/records';
import { RecordsDraft } from '../../src/domain/record/RecordsDraft';
import { listEntries } from '../../src/domain/record/shardedCollection';
import type { Credential, Evidence, Records, Requirement } from '../../src/domain/record/types';
import { createFakeIdGenerator } from '../createId.fake';

/** 08:00 in Chicago on 2027-01-10, where the fake clock starts. */
const DEFAULT_NOW = Date.parse('2027-01-10T14:00:00Z');
const ID_SEED = 1000;

export interface CredentialSample
  extends
    Partial<Pick<Credential, 'category' | 'issuer' | 'identifier' | 'notes' | 'archived'>>,
    Partial<PeriodDates> {
  title: string;
  isPlaceholder?: boolean;
  /** Oldest first. */
  earlierPeriods?: PeriodDates[];
  /** Entries with the same `label` are versions of one group. */
  evidence?: Partial<Evidence>[];
  /** Defaults to the requirement with the same title in the holder's template. */
  requirementKey?: string;
}

export interface HolderSample {
  name: string;
  roleLabel?: string;
  archived?: boolean;
  templateName?: string;
  /** Defaults to the latest. */
  templateVersion?: number;
  credentials?: CredentialSample[];
}

export interface TemplateSample {
  name: string;
  /** The requirements of each version. `requirementKey` defaults to the title. */
  versions: (Partial<Requirement> & { title: string })[][];
}

export interface RecordsSample {
  isPro?: boolean;
  now?: Instant;
  utcOffsetMinutes?: number;
  holders?: HolderSample[];
  templates?: TemplateSample[];
}

function addTemplateSample(draft: RecordsDraft, sample: TemplateSample): void {
  const id = draft.createId();
  const versions = sample.versions.map((requirements, index) => ({
    version: index + 1,
    name: sample.name,
    createdAt: draft.now,
    requirements: requirements.map((requirement) => ({
      requirementKey: requirement.title,
      category: 'license' as const,
      evidenceRequired: false,
      validityMonths: null,
      ...requirement,
    })),
  }));
  draft.put('templates', id, { id, versions, deleted: false });
}

function createEvidenceSamples(draft: RecordsDraft, samples: Partial<Evidence>[]): Evidence[] {
  const evidence: Evidence[] = [];
  for (const sample of samples) {
    const group = evidence.filter(({ label }) => label === (sample.label ?? null));
    evidence.push({
      id: draft.createId(),
      groupId: group[0]?.groupId ?? draft.createId(),
      version: group.length + 1,
      lastIssuedVersion: group.length + 1,
      label: null,
      file: null,
      reference: null,
      note: null,
      seenOn: null,
      createdAt: draft.now,
      ...sample,
    });
  }
  return evidence;
}

function addCredentialSample(
  draft: RecordsDraft,
  holderId: string,
  requirements: readonly Requirement[],
  sample: CredentialSample,
): void {
  const { title, category = 'license', issuer = null, identifier = null, notes = null } = sample;
  const { issueDate = null, expiryDate = null, earlierPeriods = [] } = sample;
  const [firstDates = null, ...renewals] = [...earlierPeriods, { issueDate, expiryDate }];
  const dates = sample.isPlaceholder ? null : firstDates;
  const requirementKey =
    sample.requirementKey ?? requirements.find((item) => item.title === title)?.requirementKey;
  const input = { holderId, title, category, issuer, identifier, notes, dates };
  const id = addCredential(draft, input, requirementKey);
  for (const renewal of renewals) addRenewal(draft, id, { ...renewal, issuer, identifier });
  if (sample.archived) patchCredential(draft, id, { archived: true });
  if (sample.evidence) draft.put('evidence', id, createEvidenceSamples(draft, sample.evidence));
}

function addHolderSample(draft: RecordsDraft, sample: HolderSample): void {
  const holderId = addHolder(draft, { name: sample.name, roleLabel: sample.roleLabel ?? null });
  const template = listEntries(draft.records.templates).find(
    ({ versions }) => versions[0]?.name === sample.templateName,
  );
  const version = template?.versions[(sample.templateVersion ?? template.versions.length) - 1];
  patchHolder(draft, holderId, {
    archived: sample.archived ?? false,
    templateId: template?.id ?? null,
    templateVersion: version?.version ?? null,
  });
  for (const credential of sample.credentials ?? []) {
    addCredentialSample(draft, holderId, version?.requirements ?? [], credential);
  }
}

/** Builds records through the app's own change functions. */
export function buildRecords(sample: RecordsSample): Records {
  const {
    isPro = false,
    now = DEFAULT_NOW,
    utcOffsetMinutes = -360,
    holders = [],
    templates = [],
  } = sample;
  const draft = new RecordsDraft(
    EMPTY_RECORDS,
    { now, utcOffsetMinutes },
    createFakeIdGenerator(ID_SEED),
  );
  draft.update('entitlement', { isPro, lastEntitlementCheck: now });
  for (const template of templates) addTemplateSample(draft, template);
  for (const holder of holders) addHolderSample(draft, holder);
  return draft.records;
}
