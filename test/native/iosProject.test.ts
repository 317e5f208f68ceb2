import { existsSync, readdirSync } from 'node:fs';
import { RECOVERY_DIRECTORY_NAME } from '../../src/domain/record/directoryNames';
import { findCaptures, packageJson, readProjectFile, resolveProjectPath } from './projectFiles';

const xcodeProject = readProjectFile('ios/Lanyard.xcodeproj/project.pbxproj');
const infoPlist = readProjectFile('ios/Lanyard/Info.plist');

function listFileNames(directory, pattern) {
  return readdirSync(resolveProjectPath(directory))
    .filter((fileName) => pattern.test(fileName))
    .sort();
}

function listBuildPhaseFileNames(phaseName) {
  return findCaptures(xcodeProject, new RegExp(`/\\* (\\S+) in ${phaseName} \\*/,`, 'g')).sort();
}

test('every file that the project references exists', () => {
  const filePaths = findCaptures(xcodeProject, /path = "?(Lanyard\/[^";]+)/g);
  expect(filePaths).toContain('Lanyard/AppDelegate.swift');
  expect(filePaths.filter((path) => !existsSync(resolveProjectPath(`ios/${path}`)))).toEqual([]);
});

test('every source file is compiled', () => {
  expect(listBuildPhaseFileNames('Sources')).toEqual(listFileNames('ios/Lanyard', /\.(swift|mm)$/));
});

test('every font and its license are copied into the app', () => {
  const fileNames = listBuildPhaseFileNames('Resources').filter((name) => /^Inter-/.test(name));
  expect(fileNames).toEqual(listFileNames('assets/fonts', /^Inter-/));
});

test('Info.plist registers every font', () => {
  const fileNames = findCaptures(infoPlist, /<string>(.+\.ttf)</g).sort();
  expect(fileNames).toEqual(listFileNames('assets/fonts', /\.ttf$/));
});

test.each(Object.entries(packageJson.codegenConfig.ios.modulesProvider))(
  'module %s is implemented by %s',
  (moduleName, className) => {
    const source = readProjectFile(`ios/Lanyard/${className}.mm`);
    expect(source).toContain(`@implementation ${className}`);
    expect(source).toContain(`return @"${moduleName}";`);
  },
);

test.each(['Camera', 'FaceID', 'PhotoLibrary', 'PhotoLibraryAdd'])(
  'Info.plist has a usage description for %s',
  (name) => {
    expect(infoPlist).toMatch(new RegExp(`<key>NS${name}UsageDescription</key>\\s*<string>\\w`));
  },
);

test('the backup exclusion names the recovery directory', () => {
  expect(readProjectFile('ios/Lanyard/SceneDelegate.swift')).toContain(
    `recoveryDirectoryName = "${RECOVERY_DIRECTORY_NAME}"`,
  );
});

test('MARKETING_VERSION equals the package version in both configurations', () => {
  const { version } = packageJson;
  expect(findCaptures(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
});
