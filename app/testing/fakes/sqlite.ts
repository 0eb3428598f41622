import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import type { DatabaseSync, SQLInputValue, StatementSync } from 'node:sqlite';
import { disk } from '../device/disk';
import { fakeExpoModule, isIos, nativeTurn } from '../native-modules';

const sqlite = process.getBuiltinModule('node:sqlite');

function bound(value: unknown): SQLInputValue {
  // iOS binds every number as a double and text up to its first NUL. Android binds whole numbers.
  if (typeof value === 'string' && isIos) return value.split('\0')[0]!;
  return !isIos && Number.isSafeInteger(value) ? BigInt(value as number) : (value as SQLInputValue);
}

class NativeStatement {
  statement!: StatementSync;
  private rest: unknown[][] = [];

  async runAsync(_db: unknown, primitives: object, blobs: object) {
    await nativeTurn();
    const values = Object.assign([], primitives, blobs).map(bound);
    const rows = this.statement.all(...values) as unknown as unknown[][];
    this.rest = rows.slice(1);
    return { firstRowValues: rows[0] ?? [] };
  }

  async getAllAsync(): Promise<unknown[][]> {
    await nativeTurn();
    return this.rest;
  }

  async getColumnNamesAsync(): Promise<string[]> {
    return this.statement.columns().map(({ name }) => name);
  }

  finalizeAsync(): Promise<void> {
    return nativeTurn();
  }
}

/** Real SQLite on a real file. As on a phone, calls from different callers interleave freely. */
class NativeDatabase {
  private readonly db: DatabaseSync;

  constructor(path: string) {
    this.db = new sqlite.DatabaseSync(disk.real(path), {
      enableForeignKeyConstraints: false,
      returnArrays: true,
    });
  }

  async initAsync(): Promise<void> {}

  async isInTransactionAsync(): Promise<boolean> {
    return this.db.isTransaction;
  }

  async execAsync(sql: string): Promise<void> {
    await nativeTurn();
    this.db.exec(sql);
  }

  async prepareAsync(statement: NativeStatement, sql: string): Promise<void> {
    await nativeTurn();
    statement.statement = this.db.prepare(sql);
  }

  async closeAsync(): Promise<void> {
    await nativeTurn();
    this.db.close();
  }
}

fakeExpoModule('ExpoSQLite', {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: `${disk.documents}/SQLite`,
  async ensureDatabasePathExistsAsync(path: string) {
    mkdirSync(dirname(disk.real(path)), { recursive: true });
  },
});
