/** `npm run dev`: seeds dev/.data once, then runs the API, Metro and the browser preview. */
import {existsSync} from 'node:fs';
import {cp} from 'node:fs/promises';
import path from 'node:path';

import concurrently from 'concurrently';

import {startRealServer} from './realServer';
import {seedSampleStore} from './sampleStore/seedSampleStore';
import {EMPTY_STORE, SAMPLE_STORE} from './sampleStore/stores';

const DATA_DIRECTORY = path.join(__dirname, '.data');
const SERVER_EXECUTABLE = 'server/.venv/bin/gatebook';
const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;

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
  printSummary(apiHost);
  const {result} = concurrently(
    [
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
    ],
    {killOthersOn: ['failure', 'success'], prefixColors: ['auto']},
  );
  await result.catch(() => {
    throw new Error('A process exited early; its output is above.');
  });
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
