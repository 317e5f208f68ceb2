import { listEntries } from '../../src/domain/record/shardedCollection';
import type { Records } from '../../src/domain/record/types';

export function findCredential(records: Records, title: string) {
  const credential = listEntries(records.credentials).find((entry) => entry.title === title);
  if (!credential) throw new Error(`No credential has title=${title}.`);
  return credential;
}

export function findHolder(records: Records, name: string) {
  const holder = listEntries(records.holders).find((entry) => entry.name === name);
  if (!holder) throw new Error(`No holder has name=${name}.`);
  return holder;
}
