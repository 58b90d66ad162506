export type SqlValue = string | number | null;

/** Runs statements. Repositories receive only this, so they cannot re-enter the queue. */
export interface SqlExecutor {
  run(statement: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(statement: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export interface SqlConnection extends SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  runScript(script: string): Promise<void>;
  close(): Promise<void>;
}
