import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { assertBytecodeSize, assertNoDevelopmentSources } from './bundleChecks';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const REACT_NATIVE_CLI_PATH = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');
const HERMESC_RELATIVE_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function createOutputDirectory(name: string): string {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', name);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  return outputDirectory;
}

function runReactNativeCli(command: string, options: Record<string, string>): void {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, [REACT_NATIVE_CLI_PATH, command, ...optionArguments], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const relativePath = HERMESC_RELATIVE_PATHS[process.platform];
  if (!relativePath) throw new Error(`hermes-compiler has no binary for ${process.platform}.`);
  const hermescPath = path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', relativePath);
  // The flags of a Gradle release build. -output-source-map moves debug info out of the bytecode.
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
}

function bundlePlatform(platform: 'android' | 'ios'): void {
  const outputDirectory = createOutputDirectory(platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    // As in a native release build, where hermesc does the minifying.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
  });
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assertNoDevelopmentSources(sourceMap.sources, PROJECT_ROOT);

  compileBytecode(bundlePath, bytecodePath);
  const byteCount = statSync(bytecodePath).size;
  console.log(`${platform}: ${sourceMap.sources.length} modules, ${byteCount} bytes of bytecode`);
  assertBytecodeSize(byteCount);
}

runReactNativeCli('codegen', {
  path: PROJECT_ROOT,
  platform: 'all',
  outputPath: createOutputDirectory('codegen'),
});
bundlePlatform('android');
bundlePlatform('ios');
