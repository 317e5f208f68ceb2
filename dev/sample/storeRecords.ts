import { saveRecords } from '../../src/api/repository/saveRecords';
import { EMPTY_RECORDS } from '../../src/domain/record/records';
import type { Records } from '../../src/domain/record/types';
import type { FakeServices } from '../createFakeServices';

/** Writes `records` as an earlier launch would have, and makes the fake store agree on the tier. */
export async function storeRecords(services: FakeServices, records: Records): Promise<void> {
  await saveRecords(services.keyValueStore, EMPTY_RECORDS, records);
  if (records.entitlement.isPro) services.billing.isPro = true;
}
