import { getEvidencePath } from '../../src/api/filePaths';
import type { CalendarDate } from '../../src/domain/date/types';
import { listEntries } from '../../src/domain/record/shardedCollection';
import type { Records } from '../../src/domain/record/types';
import { readTime } from '../../src/store/timeSlice';
import type { FakeServices } from '../createFakeServices';
import { generateRecords } from '../sample/generateRecords';
import { storeRecords } from '../sample/storeRecords';
import { buildLongNamesScenario } from './longNames';
import { drawSampleCard } from './sampleCard';
import { buildSingleHolderScenario } from './singleHolder';
import { buildTeamScenario } from './team';

type BuildScenario = (currentDate: CalendarDate, parameters: URLSearchParams) => Records;

const SCENARIOS: Record<string, BuildScenario> = {
  'single-holder': buildSingleHolderScenario,
  team: buildTeamScenario,
  'long-names': buildLongNamesScenario,
  large: (currentDate, parameters) => {
    const credentialCount = Number(parameters.get('credentialCount') ?? 5000);
    return generateRecords({ credentialCount, seed: 1, currentDate });
  },
};

export async function loadScenario(
  services: FakeServices,
  name: string,
  parameters: URLSearchParams,
): Promise<void> {
  const buildScenario = SCENARIOS[name];
  if (!buildScenario) {
    throw new Error(`Unknown scenario=${name}. Expected ${Object.keys(SCENARIOS).join(', ')}.`);
  }
  const records = buildScenario(readTime(services.clock).currentDate, parameters);
  const entitlement = { ...records.entitlement, lastEntitlementCheck: services.clock.getNow() };
  await storeRecords(services, { ...records, entitlement });

  for (const { file } of listEntries(records.evidence).flat()) {
    if (!file) continue;
    const path = getEvidencePath(services.fileStore, file.relativePath);
    services.fileStore.writeBytes(path, drawSampleCard());
  }
}
