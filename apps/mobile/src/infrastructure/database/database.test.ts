import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { createDatabase } from './database';
import { findDayEntry, insertDayEntries } from './day-repository';
import { NewerSchemaError } from './migrate';
import { MIGRATIONS } from './migrations';
import { queryCount } from './query-count';
import { buildDay } from '../../../test/builders';
import { openNodeSqlConnection } from '../../../test/node-sql-connection';
import { createTemporaryPath } from '../../../test/temporary-path';
import { createSeededDatabase, createTestDatabase } from '../../../test/test-database';
import { listDates } from '../../domain/dates/local-date';

const DATE = '2027-01-12';

const insertDay = (sql, date = DATE) => insertDayEntries(sql, [buildDay(date)]);
const countDays = (sql) => queryCount(sql, 'SELECT count(*) AS count FROM days');

describe('a write', () => {
  test('is applied once when its first commit fails', async () => {
    const database = await createSeededDatabase();
    database.failNextCommits(1);
    await database.write(insertDay);

    expect(await database.read(countDays)).toBe(1);
  });

  test('is rejected and rolled back after a second failure', async () => {
    const database = await createSeededDatabase();
    database.failNextCommits(2);

    await expect(database.write(insertDay)).rejects.toThrow('database is locked');
    expect(await database.read(countDays)).toBe(0);
  });

  test('is rolled back whole when a later statement fails', async () => {
    const database = await createSeededDatabase();
    const failedWrite = database.write(async (sql) => {
      await insertDay(sql);
      await insertDayEntries(sql, [buildDay('2027-01-13', { valueId: 'missing' })]);
    });

    await expect(failedWrite).rejects.toThrow('FOREIGN KEY');
    expect(await database.read(countDays)).toBe(0);
  });

  test('that fails does not stop the 20 queued behind it', async () => {
    const database = await createSeededDatabase();
    const dates = listDates({ start: '2027-01-01', end: '2027-01-21' });
    database.failNextCommits(2);
    await Promise.allSettled(dates.map((date) => database.write((sql) => insertDay(sql, date))));

    expect(await database.read(countDays)).toBe(20);
  });

  test('is retried before a read that was queued behind it', async () => {
    const database = await createSeededDatabase();
    database.failNextCommits(1);
    const [, dayCount] = await Promise.all([database.write(insertDay), database.read(countDays)]);

    expect(dayCount).toBe(1);
  });
});

describe('after a checkpoint', () => {
  test('a copy of the main file alone holds every commit', async () => {
    const filePath = createTemporaryPath('journal.db');
    const backupPath = createTemporaryPath('backup.db');
    const database = createTestDatabase(filePath);
    await database.write(insertDay);
    await database.checkpoint();
    copyFileSync(filePath, backupPath);

    expect(await createTestDatabase(backupPath).read((sql) => findDayEntry(sql, DATE))).toEqual(
      buildDay(DATE),
    );
  });

  test('deleted text is in neither the main file nor the WAL', async () => {
    const filePath = createTemporaryPath('journal.db');
    const database = createTestDatabase(filePath);
    await database.write(insertDay);
    await database.checkpoint();
    await database.write((sql) => sql.run('DELETE FROM days'));
    await database.checkpoint();

    expect(readFileSync(filePath).includes(buildDay(DATE).outcome)).toBe(false);
    expect(readFileSync(`${filePath}-wal`)).toHaveLength(0);
  });
});

describe('opening', () => {
  test.each(['WAL', 'DELETE'])(
    'leaves a newer schema in journal mode %s byte for byte untouched',
    async (journalMode) => {
      const filePath = createTemporaryPath('journal.db');
      const connection = await openNodeSqlConnection(filePath);
      await connection.runScript(
        `PRAGMA journal_mode = ${journalMode};
       CREATE TABLE later_feature (text TEXT);
       PRAGMA user_version = ${MIGRATIONS.length + 1}`,
      );
      await connection.close();
      const originalBytes = readFileSync(filePath);

      await expect(createTestDatabase(filePath).write(insertDay)).rejects.toThrow(NewerSchemaError);
      expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
    },
  );

  test.each([
    ['a damaged header', (bytes) => bytes.fill('x', 0, 100)],
    ['a missing second half', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ])('never overwrites a file with %s', async (_case, corruptBytes) => {
    const intactPath = createTemporaryPath('intact.db');
    await createTestDatabase(intactPath).checkpoint();
    const filePath = createTemporaryPath('journal.db');
    const originalBytes = corruptBytes(readFileSync(intactPath));
    writeFileSync(filePath, originalBytes);

    await expect(createTestDatabase(filePath).write(insertDay)).rejects.toThrow(
      /not a database|malformed/,
    );
    expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
  });

  test('happens once for concurrent tasks', async () => {
    const openConnection = jest.fn(openNodeSqlConnection);
    const database = createDatabase(openConnection);
    await Promise.all([database.read(countDays), database.write(insertDay)]);

    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  test('is tried again by the task after a failure', async () => {
    const database = createDatabase(
      jest.fn(openNodeSqlConnection).mockRejectedValueOnce(new Error('disk I/O error')),
    );

    await expect(database.read(countDays)).rejects.toThrow('disk I/O error');
    await expect(database.read(countDays)).resolves.toBe(0);
  });

  test('reports its own error when closing the connection fails too', async () => {
    const connection = await openNodeSqlConnection();
    await connection.runScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    jest.spyOn(connection, 'close').mockRejectedValue(new Error('unable to close'));

    await expect(createDatabase(async () => connection).read(countDays)).rejects.toThrow(
      NewerSchemaError,
    );
  });
});
