import fs from 'node:fs';
import path from 'node:path';

import {XMLParser, XMLValidator} from 'fast-xml-parser';

import {getPalette} from '@/theme/palette';

import {name as appName} from '../../app.json';
import {dependencies} from '../../package.json';
import {REPOSITORY_ROOT} from './commands';

const MAIN_DIRECTORY = path.join(REPOSITORY_ROOT, 'android/app/src/main');

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'uses-permission',
});

function readFile(filePath) {
  return fs.readFileSync(path.resolve(MAIN_DIRECTORY, filePath), 'utf8');
}

function readPermissions(manifestPath) {
  return parser.parse(readFile(manifestPath)).manifest['uses-permission'] ?? [];
}

function readColors(directoryName) {
  const {resources} = parser.parse(readFile(`res/${directoryName}/colors.xml`));
  return Object.fromEntries(
    resources.color.map(color => [color.name, color['#text']]),
  );
}

const {manifest} = parser.parse(readFile('AndroidManifest.xml'));
const filePaths = fs.readdirSync(MAIN_DIRECTORY, {recursive: true});
const xmlPaths = filePaths.filter(filePath => filePath.endsWith('.xml'));

it.each(xmlPaths)('%s is well-formed XML', xmlPath => {
  expect(XMLValidator.validate(readFile(xmlPath))).toBe(true);
});

it('defines every resource that it refers to', () => {
  const xml = xmlPaths.map(readFile).join('');
  const undefinedResources = [
    ...xml.matchAll(/@(color|drawable|mipmap|string|style|xml)\/(\w+)/g),
  ]
    // AppCompat defines the abc_ resources.
    .filter(([, , name]) => !name.startsWith('abc_'))
    .filter(([, type, name]) => !xml.includes(`<${type} name="${name}"`))
    .filter(([, type, name]) =>
      filePaths.every(file => !file.match(`^res/${type}[^/]*/${name}\\.`)),
    );

  expect(undefinedResources.map(([reference]) => reference)).toEqual([]);
});

it('requests only the permissions that the app uses', () => {
  const requestedNames = manifest['uses-permission']
    .filter(permission => permission.node !== 'remove')
    .map(permission => permission.name.replace('android.permission.', ''));

  expect(requestedNames).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'RECORD_AUDIO',
    'WRITE_EXTERNAL_STORAGE',
    'READ_EXTERNAL_STORAGE',
  ]);
});

it('lists or removes every permission that a package declares', () => {
  const packagePermissionNames = Object.keys(dependencies)
    .map(name =>
      path.join(
        REPOSITORY_ROOT,
        `node_modules/${name}/android/src/main/AndroidManifest.xml`,
      ),
    )
    .filter(manifestPath => fs.existsSync(manifestPath))
    .flatMap(readPermissions)
    .map(permission => permission.name);

  expect(manifest['uses-permission'].map(({name}) => name)).toEqual(
    expect.arrayContaining(packagePermissionNames),
  );
});

it('allows the speech service and the navigation apps to be detected', () => {
  expect(
    manifest.queries.intent.map(
      ({action, data}) => data?.scheme ?? action.name,
    ),
  ).toEqual([
    'android.speech.RecognitionService',
    'geo',
    'google.navigation',
    'waze',
  ]);
});

it('disables backups', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

it('starts the registered component', () => {
  expect(readFile('java/app/gatebook/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

it.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('uses the %s palette in %s', (colorScheme, directoryName) => {
  expect(readColors(directoryName)).toMatchObject({
    accent: getPalette(colorScheme).primary,
    window_background: getPalette(colorScheme).background,
  });
});

it("uses the palette's navy for the launch screen", () => {
  expect(readColors('values').bootsplash_background).toBe(
    getPalette('light').codeSurface,
  );
});
