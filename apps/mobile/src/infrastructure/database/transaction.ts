import type { SqlConnection } from './sql-connection';

export async function runTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.runScript('BEGIN IMMEDIATE');
    const result = await task();
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as on a full disk; keep the first error.
    await connection.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
