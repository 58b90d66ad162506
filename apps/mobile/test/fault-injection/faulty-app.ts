import { copyFileSync } from 'node:fs';

import { createFormDraftWriter } from '../../src/application/forms/form-draft-writer';
import { createDatabase } from '../../src/infrastructure/database/database';
import { openNodeSqlConnection } from '../node-sql-connection';
import { createTemporaryPath } from '../temporary-path';

/** The app's storage services on a database file, behind a connection that injects faults. */
export function createFaultyApp() {
  let filePath = createTemporaryPath('journal.db');
  let connection;

  const app = {
    /**
     * Called at each BEGIN. It returns null, or `{ kind, writeCount }`: the fault occurs after that
     * many writes, or at COMMIT if the transaction has fewer.
     */
    pickFault: () => null,
    /** Each kind of fault that has occurred, with its position. */
    injectedFaults: new Set(),
    isCrashed: false,
    /** Discards all in-memory state and reopens the file. */
    async restart() {
      if (!app.isCrashed) await connection.close();
      startServices();
    },
  };

  function startServices() {
    app.database = createDatabase(openFaultyConnection);
    app.draftWriter = createFormDraftWriter(app.database, () => undefined);
    app.removedActions = [];
    app.isCrashed = false;
  }

  /** The next launch opens a copy, because `close` rolls back and checkpoints, and a crash does not. */
  async function simulateCrash() {
    const copyPath = createTemporaryPath('journal.db');
    for (const suffix of ['', '-wal']) copyFileSync(filePath + suffix, copyPath + suffix);
    filePath = copyPath;
    app.isCrashed = true;
    await connection.close();
  }

  async function throwFault(kind, position) {
    app.injectedFaults.add(`${kind} ${position}`);
    // SQLite rolls back by itself on a full disk.
    if (kind === 'diskFull') await connection.runScript('ROLLBACK');
    if (kind === 'crash') await simulateCrash();
    throw new Error(`Injected fault: ${kind} ${position}`);
  }

  async function openFaultyConnection() {
    connection = await openNodeSqlConnection(filePath);
    let fault = null;
    let writeCount = 0;
    return {
      ...connection,
      async run(statement, parameters) {
        await connection.run(statement, parameters);
        writeCount += 1;
        if (writeCount === fault?.writeCount) await throwFault(fault.kind, 'in mid-transaction');
      },
      async runScript(script) {
        if (script.startsWith('BEGIN')) {
          fault = app.pickFault();
          writeCount = 0;
        }
        if (script === 'COMMIT' && fault) await throwFault(fault.kind, 'at commit');
        await connection.runScript(script);
      },
    };
  }

  startServices();
  return app;
}
