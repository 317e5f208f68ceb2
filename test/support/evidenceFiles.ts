import type { FakeServices } from '../../dev/createFakeServices';
import { getEvidenceDirectory, getTemporaryDirectory } from '../../src/api/filePaths';

export function toBytes(latin1Text: string) {
  return Uint8Array.from(latin1Text, (character) => character.charCodeAt(0));
}

export function createPdfBytes(content = '') {
  return toBytes(`%PDF-1.7\n${content}`);
}

export function createJpegBytes(content = '') {
  return toBytes(`\xFF\xD8\xFF\xE0${content}`);
}

function listPathsInside({ fileStore }: FakeServices, directory: string) {
  return [...fileStore.files.keys()].filter((path) => path.startsWith(`${directory}/`));
}

export function listEvidencePaths(services: FakeServices) {
  return listPathsInside(services, getEvidenceDirectory(services.fileStore));
}

export function listTemporaryPaths(services: FakeServices) {
  return listPathsInside(services, getTemporaryDirectory(services.fileStore));
}
