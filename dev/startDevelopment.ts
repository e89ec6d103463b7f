/** `npm run dev`: seeds dev/.data once, then runs the API, Metro and the browser preview. */
import {existsSync} from 'node:fs';
import {cp} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import {
  createConcurrently,
  KillOnSignal,
  KillOthers,
  LogError,
  LogExit,
  Logger,
  LogOutput,
} from 'concurrently';
import treeKill from 'tree-kill';

import {startRealServer} from './realServer';
import {seedSampleStore} from './sampleStore/seedSampleStore';
import {EMPTY_STORE, SAMPLE_STORE} from './sampleStore/stores';

const DATA_DIRECTORY = path.join(__dirname, '.data');
const SERVER_EXECUTABLE = 'server/.venv/bin/gatebook';
const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;
const READY_POLL_INTERVAL_MS = 250;

/** Seeds a temporary server and copies its data, so an interrupted run leaves no partial store. */
async function seedDataDirectory(): Promise<void> {
  console.log('Creating the sample stores in dev/.data ...');
  const server = await startRealServer();
  try {
    await seedSampleStore(server);
    await server.createStore(EMPTY_STORE);
    await server.restart(() =>
      cp(server.dataDirectory, DATA_DIRECTORY, {recursive: true}),
    );
  } finally {
    await server.stop();
  }
}

/** Settles when all have exited. One process exiting, or a signal, stops the others. */
function runProcesses(apiHost: string): Promise<unknown> {
  const commands = [
    {
      name: 'api',
      command: `${SERVER_EXECUTABLE} serve --host ${apiHost} --port ${API_PORT}`,
      env: {GATEBOOK_DATA_DIRECTORY: DATA_DIRECTORY},
    },
    {
      name: 'metro',
      command: `react-native start --port ${METRO_PORT} --no-interactive`,
    },
    {
      name: 'preview',
      command: `vite --config dev/preview/vite.config.mts --port ${PREVIEW_PORT} --strictPort --clearScreen false`,
    },
  ];
  const logger = new Logger({});
  return createConcurrently(commands, {
    logger,
    outputStream: process.stdout,
    prefixColors: ['auto'],
    controllers: [
      new LogError({logger}),
      new LogOutput({logger}),
      new LogExit({logger}),
      new KillOnSignal({process}),
      new KillOthers({
        logger,
        conditions: ['failure', 'success'],
        killSignal: 'SIGTERM',
      }),
    ],
    // Always SIGTERM: Ctrl-C already reaches the API, and a second SIGINT aborts its shutdown.
    kill: pid => treeKill(pid, 'SIGTERM'),
  }).result;
}

async function waitUntilServing(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    // An unreferenced timer lets this process exit when its children have.
    await sleep(READY_POLL_INTERVAL_MS, undefined, {ref: false});
  }
}

function printSummary(apiHost: string): void {
  console.log(`
Preview  http://127.0.0.1:${PREVIEW_PORT}
API      http://${apiHost}:${API_PORT}
Metro    http://localhost:${METRO_PORT}

Test logins
  Sample store: access code ${SAMPLE_STORE.accessCode}, manager code ${SAMPLE_STORE.managerCode}
  Empty store:  access code ${EMPTY_STORE.accessCode}, manager code ${EMPTY_STORE.managerCode}

Ctrl-C stops everything. Delete dev/.data to reset the stores.
`);
}

async function startDevelopment(): Promise<void> {
  if (!existsSync(SERVER_EXECUTABLE)) {
    throw new Error(
      "The server's packages are not installed. Run `poetry -P server install` first.",
    );
  }
  if (!existsSync(DATA_DIRECTORY)) {
    await seedDataDirectory();
  }

  const apiHost = process.env.GATEBOOK_DEV_HOST ?? '127.0.0.1';
  const processesExited = runProcesses(apiHost);
  // Printed last, so that the start-up output does not scroll it away.
  Promise.all([
    waitUntilServing(`http://${apiHost}:${API_PORT}/health`),
    waitUntilServing(`http://localhost:${METRO_PORT}/status`),
    waitUntilServing(`http://127.0.0.1:${PREVIEW_PORT}`),
  ]).then(() => printSummary(apiHost));

  await processesExited.catch(() => {
    throw new Error(
      'The development servers have stopped; their output is above.',
    );
  });
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
