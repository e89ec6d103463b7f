import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {XMLValidator} from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';

import {getPalette} from '@/theme/palette';

import {name as appName} from '../../app.json';
import {REPOSITORY_ROOT} from './commands';

const IOS_DIRECTORY = path.join(REPOSITORY_ROOT, 'ios');

function readFile(relativePath) {
  return fs.readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8');
}

const infoPlist = plist.parse(readFile('Gatebook/Info.plist'));

describe('the Xcode project', () => {
  const {objects} = xcode
    .project(path.join(IOS_DIRECTORY, 'Gatebook.xcodeproj/project.pbxproj'))
    .parseSync().hash.project;

  function getBuildPhasePaths(phaseType) {
    const [phase] = Object.values(objects[phaseType]);
    return phase.files.map(
      ({value}) =>
        objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path,
    );
  }

  it('defines every object that it refers to', () => {
    const definedIds = Object.values(objects).flatMap(Object.keys);
    const referencedIds = JSON.stringify(objects).match(/\b[\dA-F]{24}\b/g);

    expect(referencedIds.filter(id => !definedIds.includes(id))).toEqual([]);
  });

  it('compiles every Swift file', () => {
    const swiftPaths = fs
      .readdirSync(path.join(IOS_DIRECTORY, 'Gatebook'))
      .filter(name => name.endsWith('.swift'))
      .map(name => `Gatebook/${name}`);

    expect(getBuildPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(
      swiftPaths,
    );
  });

  it.each([
    '../src/assets/fonts',
    'Gatebook/Colors.xcassets',
    'Gatebook/Images.xcassets',
    'Gatebook/PrivacyInfo.xcprivacy',
    `Gatebook/${infoPlist.UILaunchStoryboardName}.storyboard`,
  ])('bundles %s', resourcePath => {
    expect(getBuildPhasePaths('PBXResourcesBuildPhase')).toContain(
      resourcePath,
    );
    expect(fs.existsSync(path.join(IOS_DIRECTORY, resourcePath))).toBe(true);
  });
});

describe('Info.plist', () => {
  it('registers every font', () => {
    const fontPaths = fs
      .readdirSync(path.join(REPOSITORY_ROOT, 'src/assets/fonts'))
      .filter(name => name.endsWith('.ttf'))
      .map(name => `fonts/${name}`);

    expect(infoPlist.UIAppFonts).toEqual(fontPaths);
  });

  it.each(['Camera', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'])(
    'describes the use of %s',
    resource => {
      expect(infoPlist[`NS${resource}UsageDescription`]).toMatch(/\w+/);
    },
  );

  it('discloses that Apple can process the audio', () => {
    expect(infoPlist.NSSpeechRecognitionUsageDescription).toContain(
      'Apple processes the audio',
    );
  });

  it('allows the navigation apps to be detected', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual([
      'comgooglemaps',
      'waze',
    ]);
  });

  it('names the scene delegate that starts the registered component', () => {
    const [configuration] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const className = configuration.UISceneDelegateClassName.split('.').pop();

    expect(readFile(`Gatebook/${className}.swift`)).toContain(
      `withModuleName: "${appName}"`,
    );
  });
});

it.each([
  'Gatebook/BootSplash.storyboard',
  'Gatebook/Info.plist',
  'Gatebook/PrivacyInfo.xcprivacy',
  'Gatebook.xcodeproj/xcshareddata/xcschemes/Gatebook.xcscheme',
])('%s is well-formed XML', relativePath => {
  expect(XMLValidator.validate(readFile(relativePath))).toBe(true);
});

it('declares no tracking in the privacy manifest', () => {
  const manifest = plist.parse(readFile('Gatebook/PrivacyInfo.xcprivacy'));

  expect(manifest.NSPrivacyTracking).toBe(false);
});

it("uses the palette's backgrounds for the window", () => {
  const {colors} = JSON.parse(
    readFile(
      'Gatebook/Colors.xcassets/WindowBackground.colorset/Contents.json',
    ),
  );
  const hexColors = colors.map(({color: {components}}) => {
    const {red, green, blue} = components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  });

  expect(hexColors).toEqual([
    getPalette('light').background,
    getPalette('dark').background,
  ]);
});

describe('configure-app.sh', () => {
  let directory;

  /** Runs the build phase with a plutil that succeeds and does nothing. */
  function runBuildPhase(configuration, envFileContent) {
    fs.writeFileSync(path.join(directory, '.env'), envFileContent);
    return spawnSync(path.join(IOS_DIRECTORY, 'scripts/configure-app.sh'), {
      encoding: 'utf8',
      env: {
        PATH: `${directory}:${process.env.PATH}`,
        CONFIGURATION: configuration,
        SRCROOT: path.join(directory, 'ios'),
        TARGET_BUILD_DIR: directory,
        INFOPLIST_PATH: 'Info.plist',
      },
    });
  }

  beforeEach(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'gatebook-'));
    fs.mkdirSync(path.join(directory, 'ios'));
    fs.writeFileSync(path.join(directory, 'plutil'), '#!/bin/sh\n', {
      mode: 0o755,
    });
  });

  afterEach(() => fs.rmSync(directory, {recursive: true}));

  it.each([
    ['Debug', 'API_URL='],
    ['Release', 'API_URL=https://gatebook.test'],
    ['Release', 'API_URL="https://gatebook.test"'],
    ['Release', 'API_URL=\nAPI_URL=https://gatebook.test'],
  ])('accepts a %s build with %j', (configuration, line) => {
    expect(runBuildPhase(configuration, line).status).toBe(0);
  });

  it.each([
    'API_URL=',
    'API_URL=http://gatebook.test',
    '# API_URL=https://gatebook.test',
    'API_URL=https://gatebook.test\nAPI_URL=',
  ])('fails a Release build with %j', line => {
    expect(runBuildPhase('Release', line)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('must start with https://'),
    });
  });
});
