import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

import type {RealServer} from '../realServer';
import {createManagerClient} from './managerClient';
import {SAMPLE_PROPERTIES} from './properties';
import {SAMPLE_STORE} from './stores';

const PYTHON_EXECUTABLE = path.join(__dirname, '../../server/.venv/bin/python');
const SQL_RUNNER =
  'import sqlite3, sys; sqlite3.connect(sys.argv[1]).executescript(sys.argv[2])';

/** The API stamps a save with the current time, so an older time is written to the database. */
async function backdateGateCodes(
  server: RealServer,
  ageMsByPropertyId: Map<string, number>,
): Promise<void> {
  const statements = [...ageMsByPropertyId].map(
    ([propertyId, ageMs]) =>
      `UPDATE gate_codes SET updated_at = datetime('now', '-${ageMs / 1000} seconds') WHERE property_id = '${propertyId.replaceAll('-', '')}';`,
  );
  await promisify(execFile)(PYTHON_EXECUTABLE, [
    '-c',
    SQL_RUNNER,
    path.join(server.dataDirectory, 'gatebook.sqlite3'),
    statements.join('\n'),
  ]);
}

export async function seedSampleStore(
  server: RealServer,
  store = SAMPLE_STORE,
  properties = SAMPLE_PROPERTIES,
): Promise<void> {
  await server.createStore(store);
  const manager = await createManagerClient(server.url, store);
  const ageMsByPropertyId = new Map<string, number>();
  for (const sample of properties) {
    const {id} = await manager.addProperty(sample);
    ageMsByPropertyId.set(id, sample.gateCode?.ageMs ?? 0);
  }
  await backdateGateCodes(server, ageMsByPropertyId);
}
