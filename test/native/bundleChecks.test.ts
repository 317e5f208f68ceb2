import { assertBytecodeSize, assertNoDevelopmentSources } from '../../scripts/bundleChecks';

test.each(['/project/dev/billing.fake.ts', '/project/test/support/render.tsx', 'dev/main.tsx'])(
  'rejects a bundle that contains %s',
  (source) => {
    expect(() => assertNoDevelopmentSources([source], '/project')).toThrow('development code');
  },
);

test('accepts a dev directory above the project or inside a package', () => {
  const sources = ['/dev/project/src/App.tsx', '/dev/project/node_modules/example/dev/index.js'];
  expect(() => assertNoDevelopmentSources(sources, '/dev/project')).not.toThrow();
});

test('limits the bytecode to 5 MB', () => {
  expect(() => assertBytecodeSize(5_000_000)).not.toThrow();
  expect(() => assertBytecodeSize(5_000_001)).toThrow('5000001 bytes');
});
