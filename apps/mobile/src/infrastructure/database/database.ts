import { createSerialQueue } from '../serial-queue';
import { applyMigrations, checkSchemaVersion } from './migrate';
import { MIGRATIONS } from './migrations';
import type { SqlConnection, SqlExecutor } from './sql-connection';
import { runTransaction } from './transaction';

/** With `synchronous = FULL` a commit survives a power loss, whatever the SQLite build's default. */
export const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

const CHECKPOINT_PRAGMA = 'PRAGMA wal_checkpoint(TRUNCATE)';

export type DatabaseTask<Result> = (sql: SqlExecutor) => Promise<Result>;

/** One connection behind one serial queue. It opens and migrates on first use. */
export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` as one transaction and retries it once, so `task` must have no other effect. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Moves the WAL into the main file, so that a backup of that file alone is complete. */
  checkpoint(): Promise<void>;
  /** Rebuilds the file and empties the WAL, so that neither holds the bytes of a deleted row. */
  vacuum(): Promise<void>;
}

export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const enqueueTask = createSerialQueue();
  let readyConnection: SqlConnection | undefined;

  function runQueued<Result>(
    task: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(async () => {
      readyConnection ??= await prepareConnection(await openConnection());
      return task(readyConnection);
    });
  }

  return {
    read: runQueued,
    write: (task) =>
      runQueued((connection) => {
        const attemptWrite = () => runTransaction(connection, () => task(connection));
        return attemptWrite().catch(attemptWrite);
      }),
    checkpoint: () => runQueued((connection) => connection.runScript(CHECKPOINT_PRAGMA)),
    vacuum: () => runQueued((connection) => connection.runScript(`VACUUM; ${CHECKPOINT_PRAGMA}`)),
  };
}

async function prepareConnection(connection: SqlConnection): Promise<SqlConnection> {
  try {
    // Comes first, because setting journal_mode writes to the file.
    await checkSchemaVersion(connection, MIGRATIONS);
    await connection.runScript(CONNECTION_PRAGMAS);
    await applyMigrations(connection, MIGRATIONS);
    return connection;
  } catch (error) {
    // `error` decides which error screen is shown, so a failure to close must not replace it.
    await connection.close().catch(() => undefined);
    throw error;
  }
}
