import { existsSync } from 'node:fs';
import {
  EVIDENCE_DIRECTORY_NAME,
  SNAPSHOT_DIRECTORY_NAME,
} from '../../src/domain/record/directoryNames';
import { findCaptures, packageJson, readProjectFile, resolveProjectPath } from './projectFiles';

const buildScript = readProjectFile('android/app/build.gradle');

function listReleasePermissions() {
  const libraryManifestPaths = Object.keys(packageJson.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(resolveProjectPath(manifestPath)));
  const manifests = [
    'android/app/src/main/AndroidManifest.xml',
    'android/app/src/release/AndroidManifest.xml',
    ...libraryManifestPaths,
  ]
    .map(readProjectFile)
    .join('');
  const declaredNames = findCaptures(manifests, /<uses-permission[^>]*name="[\w.]+\.(\w+)"/g);
  const removedNames = findCaptures(
    manifests,
    /<uses-permission[^>]*\.(\w+)" tools:node="remove"/g,
  );
  return [...new Set(declaredNames)].filter((name) => !removedNames.includes(name)).sort();
}

function listBackupPaths(sectionName) {
  const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
  const [section] = findCaptures(rules, new RegExp(`<${sectionName}(.*)</${sectionName}>`, 'gs'));
  return findCaptures(section, /<include domain="file" path="(\w+)"/g);
}

test('the app and its npm packages request only the expected permissions in a release', () => {
  expect(listReleasePermissions()).toEqual([
    'ACCESS_NETWORK_STATE',
    'BILLING',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('the cloud backup contains only the snapshot', () => {
  expect(listBackupPaths('cloud-backup')).toEqual([SNAPSHOT_DIRECTORY_NAME]);
});

test('a device transfer contains the snapshot and the evidence', () => {
  expect(listBackupPaths('device-transfer')).toEqual([
    SNAPSHOT_DIRECTORY_NAME,
    EVIDENCE_DIRECTORY_NAME,
  ]);
});

test('the release build type uses only the release signing config', () => {
  const [releaseBlock] = findCaptures(buildScript, /buildTypes \{.*?release \{(.*?)\}/gs);
  expect(findCaptures(releaseBlock, /signingConfigs\.(\w+)/g)).toEqual(['release']);
});

test('versionName equals the package version', () => {
  expect(findCaptures(buildScript, /versionName "(.+)"/g)).toEqual([packageJson.version]);
});
