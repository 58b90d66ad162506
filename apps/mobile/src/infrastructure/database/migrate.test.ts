import { copyFileSync } from 'node:fs';

import { applyMigrations, NewerSchemaError } from './migrate';
import { openNodeSqlConnection } from '../../../test/node-sql-connection';
import { createTemporaryPath } from '../../../test/temporary-path';

const FIRST_SCRIPT = 'CREATE TABLE first (text TEXT)';
const SECOND_SCRIPT = 'CREATE TABLE second (text TEXT); CREATE TABLE third (text TEXT)';
const FIRST_SCHEMA = { version: 1, tableNames: ['first'] };
const SECOND_SCHEMA = { version: 2, tableNames: ['first', 'second', 'third'] };

async function readSchema(connection) {
  const { user_version: version } = await connection.getFirst('PRAGMA user_version');
  const tables = await connection.getAll('SELECT name FROM sqlite_schema ORDER BY name');
  return { version, tableNames: tables.map(({ name }) => name) };
}

test('a new database receives every migration', async () => {
  const connection = await openNodeSqlConnection();
  await applyMigrations(connection, [FIRST_SCRIPT, SECOND_SCRIPT]);

  expect(await readSchema(connection)).toEqual(SECOND_SCHEMA);
});

test('an older database receives only the migrations that it lacks', async () => {
  const connection = await openNodeSqlConnection();
  await applyMigrations(connection, [FIRST_SCRIPT]);
  await applyMigrations(connection, [FIRST_SCRIPT, SECOND_SCRIPT]);

  expect(await readSchema(connection)).toEqual(SECOND_SCHEMA);
});

test('a migration that fails halfway leaves the previous schema', async () => {
  const connection = await openNodeSqlConnection();
  const failingScript = `${SECOND_SCRIPT}; DROP TABLE missing`;

  await expect(applyMigrations(connection, [FIRST_SCRIPT, failingScript])).rejects.toThrow(
    'no such table',
  );
  expect(await readSchema(connection)).toEqual(FIRST_SCHEMA);
});

test('a migration runs again whole when the process ended before its commit', async () => {
  const filePath = createTemporaryPath('journal.db');
  const interruptedPath = createTemporaryPath('interrupted.db');
  const connection = await openNodeSqlConnection(filePath);
  await connection.runScript('PRAGMA journal_mode = WAL');
  // The copies are the files as a process killed right after SECOND_SCRIPT would leave them.
  async function runScript(script) {
    await connection.runScript(script);
    if (script !== SECOND_SCRIPT) return;
    copyFileSync(filePath, interruptedPath);
    copyFileSync(`${filePath}-wal`, `${interruptedPath}-wal`);
  }
  await applyMigrations({ ...connection, runScript }, [FIRST_SCRIPT, SECOND_SCRIPT]);
  const reopenedConnection = await openNodeSqlConnection(interruptedPath);
  expect(await readSchema(reopenedConnection)).toEqual(FIRST_SCHEMA);

  await applyMigrations(reopenedConnection, [FIRST_SCRIPT, SECOND_SCRIPT]);

  expect(await readSchema(reopenedConnection)).toEqual(SECOND_SCHEMA);
});

test('a newer schema is refused', async () => {
  const connection = await openNodeSqlConnection();
  await applyMigrations(connection, [FIRST_SCRIPT, SECOND_SCRIPT]);

  await expect(applyMigrations(connection, [FIRST_SCRIPT])).rejects.toThrow(NewerSchemaError);
});
