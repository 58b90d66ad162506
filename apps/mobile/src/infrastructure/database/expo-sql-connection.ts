import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './sql-connection';

export async function openExpoSqlConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    async run(statement, parameters = []) {
      await database.runAsync(statement, parameters);
    },
    getAll: (statement, parameters = []) => database.getAllAsync(statement, parameters),
    getFirst: (statement, parameters = []) => database.getFirstAsync(statement, parameters),
    runScript: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
  };
}
