import { buildJournal } from './builders';
import { openNodeSqlConnection } from './node-sql-connection';
import { MAX_DATE, MIN_DATE } from '../src/domain/dates/local-date';
import { listActions } from '../src/infrastructure/database/action-repository';
import { createDatabase } from '../src/infrastructure/database/database';
import { replaceJournal } from '../src/infrastructure/database/journal-repository';

/** The real `Database` on SQLite for Node, with a way to make commits fail. */
export function createTestDatabase(filePath = ':memory:') {
  let remainingFailureCount = 0;

  const database = createDatabase(async () => {
    const connection = await openNodeSqlConnection(filePath);
    return {
      ...connection,
      async runScript(script) {
        if (script === 'COMMIT' && remainingFailureCount > 0) {
          remainingFailureCount -= 1;
          throw new Error('database is locked');
        }
        await connection.runScript(script);
      },
    };
  });

  return {
    ...database,
    /** A write needs two failures to be reported. Pass Infinity to fail all and 0 to stop. */
    failNextCommits(failureCount) {
      remainingFailureCount = failureCount;
    },
  };
}

export async function createSeededDatabase(journal = {}) {
  const database = createTestDatabase();
  await database.write((sql) => replaceJournal(sql, buildJournal(journal)));
  return database;
}

export function readActions(database) {
  return database.read((sql) => listActions(sql, { start: MIN_DATE, end: MAX_DATE }));
}
