import type { ZipArchive } from '../src/api/ZipArchive';
import { createCoreFakeServices, type CoreFakeServices } from './createCoreFakeServices';
import { createFakeZipArchive } from './zipArchive.fake';

export interface FakeServices extends CoreFakeServices {
  zipArchive: ZipArchive;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const services = createCoreFakeServices(overrides);
  return { zipArchive: createFakeZipArchive(services.fileStore), ...services };
}
