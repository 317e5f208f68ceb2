import { getShard, listEntries } from '../../domain/record/shardedCollection';
import type { Records } from '../../domain/record/types';

function assertValid(isValid: boolean, collectionName: string, key: string): void {
  if (!isValid) throw new Error(`Invalid record in collection=${collectionName}, key=${key}.`);
}

/**
 * Detects values that parse as JSON but are not Lanyard's records, and shards that were lost. It
 * runs at each launch, so it checks links and a few types instead of every field.
 */
export function assertRecordStructure(records: Records): void {
  const { expiringWindowDays, reminderTime } = records.settings;
  assertValid(Number.isInteger(expiringWindowDays), 'settings', 'expiringWindowDays');
  assertValid(typeof reminderTime === 'string', 'settings', 'reminderTime');

  for (const template of listEntries(records.templates)) {
    assertValid(Array.isArray(template.versions), 'templates', template.id);
  }

  const holderIds = new Set<string>();
  for (const holder of listEntries(records.holders)) {
    assertValid(typeof holder.name === 'string', 'holders', holder.id);
    holderIds.add(holder.id);
  }

  records.credentials.forEach((credentialShard, shardIndex) => {
    for (const credential of Object.values(credentialShard)) {
      const isValid = typeof credential.title === 'string' && holderIds.has(credential.holderId);
      assertValid(isValid, 'credentials', credential.id);
    }
    for (const name of ['periods', 'evidence'] as const) {
      const shard = getShard<unknown>(records[name], shardIndex);
      for (const key of Object.keys(shard)) {
        assertValid(key in credentialShard && Array.isArray(shard[key]), name, key);
      }
    }
  });
}
