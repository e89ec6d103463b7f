/** Builds both release bundles into build/, as Xcode and Gradle do, and checks their content. */
import fs from 'node:fs';
import path from 'node:path';

import {findBundleProblems, type ReleaseBundle} from './bundleProblems';
import {
  PLATFORMS,
  reportProblems,
  REPOSITORY_ROOT,
  runCommand,
  runReactNativeCli,
  type Platform,
} from './commands';

const HERMESC = path.join(
  REPOSITORY_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const ADDRESS_INDEX = path.join(
  REPOSITORY_ROOT,
  'src/assets/addressIndex.json',
);

/** Writes the bytecode beside javaScriptPath and returns its size in bytes. */
function compileBytecode(javaScriptPath: string): number {
  const bytecodePath = javaScriptPath.replace(/\.js$/, '.hbc');
  runCommand(HERMESC, [
    ...['-O', '-w', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath, javaScriptPath],
  ]);
  return fs.statSync(bytecodePath).size;
}

function measureAddressIndex(outputDirectory: string): number {
  const javaScriptPath = path.join(outputDirectory, 'addressIndex.js');
  const json = fs.readFileSync(ADDRESS_INDEX, 'utf8');
  fs.writeFileSync(javaScriptPath, `module.exports = ${json};`);
  return compileBytecode(javaScriptPath);
}

function readModulePaths(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source => path.relative(REPOSITORY_ROOT, source));
}

/** Returns none when dev/ has been deleted, which a release allows. */
function readTestLogins(): string[] {
  if (!fs.existsSync(path.join(REPOSITORY_ROOT, 'dev'))) {
    return [];
  }
  const stores: typeof import('../../dev/sampleStore/stores') = require('../../dev/sampleStore/stores');
  return [stores.SAMPLE_STORE, stores.EMPTY_STORE].flatMap(store => [
    store.accessCode,
    store.managerCode,
  ]);
}

function buildBundle(platform: Platform): ReleaseBundle {
  const outputDirectory = path.join(REPOSITORY_ROOT, 'build', platform);
  const javaScriptPath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${javaScriptPath}.map`;
  fs.mkdirSync(outputDirectory, {recursive: true});

  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${javaScriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return {
    javaScript: fs.readFileSync(javaScriptPath, 'utf8'),
    modulePaths: readModulePaths(sourceMapPath),
    appByteCount:
      compileBytecode(javaScriptPath) - measureAddressIndex(outputDirectory),
  };
}

for (const platform of PLATFORMS) {
  const bundle = buildBundle(platform);
  const megabytes = (bundle.appByteCount / 1_000_000).toFixed(2);
  console.log(
    `${platform}: ${bundle.modulePaths.length} modules, ${megabytes} MB of bytecode without the address index`,
  );
  reportProblems(platform, findBundleProblems(bundle, readTestLogins()));
}
