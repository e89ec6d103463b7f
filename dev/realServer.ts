import {type ChildProcess, execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {type AddressInfo, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {promisify} from 'node:util';

import type {StoreSettings} from './fakeApi/FakeStore';

const GATEBOOK_EXECUTABLE = path.join(
  __dirname,
  '../server/.venv/bin/gatebook',
);
const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 45_000;
const HEALTH_POLL_INTERVAL_MS = 100;

export interface RealServer {
  /** Without a trailing slash. */
  url: string;
  dataDirectory: string;
  /** Runs a gatebook command on this server's data and resolves its output. */
  runCommand(...commandArguments: string[]): Promise<string>;
  createStore(settings: StoreSettings): Promise<void>;
  /** Stops the process, awaits whileStopped, and serves the same data on the same port. */
  restart(whileStopped?: () => Promise<unknown>): Promise<void>;
  /** Stops the process and deletes dataDirectory. */
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const probe = createServer().listen(0, HOST);
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Omits the developer's own GATEBOOK_* settings, which may name real storage or mail. */
function buildEnvironment(dataDirectory: string): NodeJS.ProcessEnv {
  const inheritedEntries = Object.entries(process.env).filter(
    ([name]) => !name.startsWith('GATEBOOK_'),
  );
  return {
    ...(Object.fromEntries(inheritedEntries) as NodeJS.ProcessEnv),
    GATEBOOK_DATA_DIRECTORY: dataDirectory,
  };
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (isRunning(child)) {
    child.kill('SIGTERM');
    await once(child, 'exit');
  }
}

async function spawnServer(
  port: number,
  env: NodeJS.ProcessEnv,
): Promise<ChildProcess> {
  const child = spawn(
    GATEBOOK_EXECUTABLE,
    ['serve', '--host', HOST, '--port', String(port)],
    {env, stdio: ['ignore', 'ignore', 'pipe']},
  );
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));
  await once(child, 'spawn');

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(`http://${HOST}:${port}/health`).catch(
      () => null,
    );
    if (response?.ok) {
      return child;
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  await stopProcess(child);
  throw new Error(`gatebook serve failed on port ${port}:\n${errorOutput}`);
}

/** Serves the API on loopback from an empty temporary directory. Needs `poetry -P server install`. */
export async function startRealServer(port?: number): Promise<RealServer> {
  const serverPort = port ?? (await findFreePort());
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'gatebook-'));
  const env = buildEnvironment(dataDirectory);
  let child = await spawnServer(serverPort, env);

  async function runCommand(...commandArguments: string[]): Promise<string> {
    const {stdout} = await promisify(execFile)(
      GATEBOOK_EXECUTABLE,
      commandArguments,
      {env},
    );
    return stdout.trim();
  }

  return {
    url: `http://${HOST}:${serverPort}`,
    dataDirectory,
    runCommand,
    async createStore({name, accessCode, managerCode, deliveryArea}) {
      await runCommand(
        'create-store',
        `--name=${name}`,
        `--latitude=${deliveryArea.lat}`,
        `--longitude=${deliveryArea.lng}`,
        `--radius-km=${deliveryArea.radiusKm}`,
        `--access-code=${accessCode}`,
        `--manager-code=${managerCode}`,
      );
    },
    async restart(whileStopped) {
      await stopProcess(child);
      await whileStopped?.();
      child = await spawnServer(serverPort, env);
    },
    async stop() {
      await stopProcess(child);
      await rm(dataDirectory, {recursive: true, force: true});
    },
  };
}
