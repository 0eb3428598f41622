export type SqlValue = string | number | null | Uint8Array;

/** One statement, run once for each list of values in `rows`. They bind to `?` or `?1` by position. */
export interface Write {
  sql: string;
  rows: SqlValue[][];
}

/**
 * SQLite. Calls take effect in the order in which they are made, and a transaction is one call, so
 * no caller ever sees or joins another's unfinished work. In a browser it is encrypted at rest.
 */
export interface Database {
  all<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
  /** All of the writes, or none. */
  write(writes: Write[]): Promise<void>;
  close(): Promise<void>;
}

/** Each account has a database of its own. */
export interface Databases {
  open(accountId: string): Promise<Database>;
  /** Removes a closed database from the device. */
  remove(accountId: string): Promise<void>;
}
