import path from 'node:path';

const MAX_BYTECODE_BYTE_COUNT = 5_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];

/** Throws if `sources`, the module list of a source map, contains development or test code. */
export function assertNoDevelopmentSources(sources: string[], projectRoot: string): void {
  const developmentSources = sources
    .map((source) => path.relative(projectRoot, path.resolve(projectRoot, source)))
    .filter((source) => DEVELOPMENT_DIRECTORIES.some((name) => source.startsWith(name + path.sep)));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle contains development code: ${developmentSources.join(', ')}`);
  }
}

export function assertBytecodeSize(byteCount: number): void {
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
    throw new Error(
      `The bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}.`,
    );
  }
}
