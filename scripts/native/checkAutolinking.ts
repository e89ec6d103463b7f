/** Runs autolinking and codegen, the steps of a native build that need no platform SDK. */
import fs from 'node:fs';
import path from 'node:path';

import {dependencies} from '../../package.json';
import {
  PLATFORMS,
  reportProblems,
  REPOSITORY_ROOT,
  runReactNativeCli,
  type Platform,
} from './commands';

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

interface CodegenConfig {
  name?: string;
  libraries?: {name: string}[];
  includesGeneratedCode?: boolean;
}

function getPackagePath(packageName: string, fileName: string): string {
  return path.join(REPOSITORY_ROOT, 'node_modules', packageName, fileName);
}

function isLinkingExpected(packageName: string, platform: Platform): boolean {
  if (platform === 'ios' && packageName.startsWith('@react-native-firebase/')) {
    return fs.existsSync(
      path.join(REPOSITORY_ROOT, 'ios/GoogleService-Info.plist'),
    );
  }
  return fs.existsSync(getPackagePath(packageName, 'android/build.gradle'));
}

function getSpecNames(packageName: string): string[] {
  const {codegenConfig = {}}: {codegenConfig?: CodegenConfig} = JSON.parse(
    fs.readFileSync(getPackagePath(packageName, 'package.json'), 'utf8'),
  );
  if (codegenConfig.includesGeneratedCode) {
    return [];
  }
  return (codegenConfig.libraries ?? [codegenConfig]).flatMap(
    library => library.name ?? [],
  );
}

/** Returns the paths of the generated files, relative to the output directory. */
function runCodegen(platform: Platform): string[] {
  const outputDirectory = path.join(REPOSITORY_ROOT, 'build/codegen', platform);
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return fs.readdirSync(outputDirectory, {encoding: 'utf8', recursive: true});
}

const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));

for (const platform of PLATFORMS) {
  const nativePackages = Object.keys(dependencies).filter(packageName =>
    isLinkingExpected(packageName, platform),
  );
  const specNames = nativePackages.flatMap(getSpecNames);
  const generatedPaths = runCodegen(platform);

  console.log(
    `${platform}: checking ${nativePackages.length} native packages and ${specNames.length} codegen specs`,
  );
  reportProblems(platform, [
    ...nativePackages
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not autolinked`),
    ...specNames
      .filter(name => !generatedPaths.some(file => file.includes(name)))
      .map(name => `codegen wrote no file for ${name}`),
  ]);
}
