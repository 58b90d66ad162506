import { createSerialQueue } from '../serial-queue';
import { applyMigrations } from './migrate';
import { MIGRATIONS } from './migrations';
import type { SqlConnection, SqlExecutor } from './sql-connection';
import { runTransaction } from './transaction';

export type DatabaseTask<Result> = (sql: SqlExecutor) => Promise<Result>;

/** One connection behind one serial queue. It opens and migrates on first use. */
export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` as one transaction and retries it once, so `task` must have no other effect. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Moves the WAL into the main file, so that a backup of that file alone is complete. */
  checkpoint(): Promise<void>;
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
    checkpoint: () =>
      runQueued((connection) => connection.runScript('PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}

async function prepareConnection(connection: SqlConnection): Promise<SqlConnection> {
  try {
    await connection.runScript(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
    );
    await applyMigrations(connection, MIGRATIONS);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
