import BetterSqlite from 'better-sqlite3';

/** An `SqlConnection` on real SQLite for Node. */
export async function openNodeSqlConnection(filePath = ':memory:') {
  const database = new BetterSqlite(filePath);
  // better-sqlite3 turns foreign keys on by default; expo-sqlite does not.
  database.pragma('foreign_keys = OFF');
  return {
    run: async (statement, parameters = []) =>
      void callAddon(() => database.prepare(statement).run(...parameters)),
    getAll: async (statement, parameters = []) =>
      callAddon(() => database.prepare(statement).all(...parameters)),
    getFirst: async (statement, parameters = []) =>
      callAddon(() => database.prepare(statement).get(...parameters)) ?? null,
    runScript: async (script) => void callAddon(() => database.exec(script)),
    close: async () => void database.close(),
  };
}

/** The addon's errors belong to the first test file that loaded it, so Jest does not see them as `Error`. */
function callAddon(operation) {
  try {
    return operation();
  } catch (error) {
    throw new Error(error.message);
  }
}
