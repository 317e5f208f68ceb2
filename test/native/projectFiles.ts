import { readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath) {
  return path.join(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Returns the first capture group of each match. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

export const packageJson = JSON.parse(readProjectFile('package.json'));
