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

/** Each migration commits together with its `user_version`, so an interrupted one runs again whole. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const versionRow = await connection.getFirst<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = versionRow?.user_version ?? 0;
  if (schemaVersion > migrations.length)
    throw new NewerSchemaError(schemaVersion, migrations.length);

  for (const [index, script] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await runTransaction(connection, async () => {
      await connection.runScript(script);
      await connection.runScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
