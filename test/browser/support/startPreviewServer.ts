import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const configFile = path.resolve(__dirname, '../../../dev/vite.config.mts');

/**
 * Playwright's global setup. Builds the preview into a temporary directory and serves it on a free
 * loopback port, so that concurrent runs and edits to the source do not affect a run.
 * Returns the teardown.
 */
export default async function startPreviewServer(): Promise<() => Promise<void>> {
  // React reports invalid props and keys only in its development build. Benchmarks set the mode.
  const mode = process.env.PREVIEW_MODE ?? 'development';
  process.env.NODE_ENV = mode;
  const { build, preview } = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lanyard-preview-'));
  const config = {
    configFile,
    mode,
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: mode === 'production', reportCompressedSize: false },
    preview: { port: 0 },
  } as const;

  await build(config);
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];

  return async () => {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
