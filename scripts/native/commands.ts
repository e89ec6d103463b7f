import {spawnSync} from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');
export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

const REACT_NATIVE_CLI = path.join(
  REPOSITORY_ROOT,
  'node_modules/react-native/cli.js',
);

/** Returns stdout and passes stderr through. */
export function runCommand(executable: string, args: string[]): string {
  const {error, status, stdout} = spawnSync(executable, args, {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    const command = [executable, ...args].join(' ');
    throw error ?? new Error(`${command} exited with status ${status}`);
  }
  return stdout;
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, [REACT_NATIVE_CLI, ...args]);
}

/** Prints each problem, and makes the process exit with status 1 if there is one. */
export function reportProblems(platform: Platform, problems: string[]): void {
  for (const problem of problems) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
