import type { SqlConnection } from './sql-connection';
import { runTransaction } from './transaction';

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(
      `Database user_version ${schemaVersion} exceeds the supported version ${supportedVersion}`,
    );
    this.name = 'NewerSchemaError';
  }
}

/** Returns `user_version`, or throws `NewerSchemaError` when it exceeds the number of `migrations`. */
export async function checkSchemaVersion(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<number> {
  const versionRow = await connection.getFirst<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = versionRow?.user_version ?? 0;
  if (schemaVersion > migrations.length)
    throw new NewerSchemaError(schemaVersion, migrations.length);
  return schemaVersion;
}

/** Each migration commits together with its `user_version`, so an interrupted one runs again whole. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const schemaVersion = await checkSchemaVersion(connection, migrations);
  for (const [index, script] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await runTransaction(connection, async () => {
      await connection.runScript(script);
      await connection.runScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
