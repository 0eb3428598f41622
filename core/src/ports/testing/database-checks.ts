import type { Database, Databases, SqlValue, Write } from '../database.ts';
import { fails, same, type Check } from './check.ts';

const ACCOUNT = 'c0'.repeat(16);
const OTHER_ACCOUNT = 'c1'.repeat(16);
const CREATE: Write = { sql: 'CREATE TABLE things (id INTEGER PRIMARY KEY, value)', rows: [[]] };
const TABLES = "SELECT name FROM sqlite_master WHERE name = 'things'";

function insert(...rows: SqlValue[][]): Write {
  return { sql: 'INSERT INTO things VALUES (?, ?)', rows };
}

async function values(db: Database): Promise<SqlValue[]> {
  const rows = await db.all<{ value: SqlValue }>('SELECT value FROM things ORDER BY id');
  return rows.map(({ value }) => value);
}

async function using<T>(
  databases: Databases,
  accountId: string,
  work: (db: Database) => Promise<T>,
): Promise<T> {
  const db = await databases.open(accountId);
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

function onTable(name: string, run: (db: Database) => Promise<void>): Check<Databases> {
  return {
    name,
    run: (databases) =>
      using(databases, ACCOUNT, async (db) => {
        await db.write([CREATE]);
        await run(db);
      }).finally(() => databases.remove(ACCOUNT)),
  };
}

/** Each check removes the databases that it made. */
export const databaseChecks: Check<Databases>[] = [
  onTable('gives back every kind of value exactly', async (db) => {
    const numbers = [0, -1, 1.5, 2 ** 31, 10 * 2 ** 30, Number.MAX_SAFE_INTEGER];
    const texts = ['', '007', `'); DROP TABLE things; --`, 'e\u0301 写真 📷'];
    const given = [null, ...numbers, ...texts, Uint8Array.of(0, 255, 0)];
    await db.write([insert(...given.map((value, id) => [id, value]))]);
    same(await values(db), given);
  }),

  onTable('stores only the bytes of a view, and gives plain arrays', async (db) => {
    await db.write([insert([1, Uint8Array.of(1, 2, 3, 4).subarray(1, 3)])]);
    const [stored] = (await values(db)) as [Uint8Array];
    stored.slice().fill(0);
    same(stored, Uint8Array.of(2, 3));
  }),

  onTable('finds rows by bound values, limits and JSON lists', async (db) => {
    await db.write([insert([1, 'a'], [2, 'b'], [3, 'c'], [2 ** 40, 'd'])]);
    const page = 'SELECT value FROM things ORDER BY id LIMIT ? OFFSET ?';
    same(await db.all(page, [2, 1]), [{ value: 'b' }, { value: 'c' }]);
    const listed = 'SELECT id FROM things WHERE value IN (SELECT value FROM json_each(?))';
    same(await db.all(listed, ['["d"]']), [{ id: 2 ** 40 }]);
    same(await db.all('SELECT id FROM things WHERE value = ?', ['none']), []);
  }),

  onTable('binds numbered values by position, however often and in whatever order', async (db) => {
    await db.write([{ sql: 'INSERT INTO things VALUES (?2, ?1)', rows: [['{"a":"b"}', 7]] }]);
    const sql = "SELECT value ->> '$.a' AS a, ?2 AS again FROM things WHERE id = ?2 AND ?1 IS NULL";
    same(await db.all(sql, [null, 7]), [{ a: 'b', again: 7 }]);
  }),

  onTable('applies all of a write or none, and works on afterwards', async (db) => {
    await fails(() => db.write([insert([1, 'a']), insert([2, 'b'], [1, 'twice'])]), 'a bad write');
    await fails(() => db.all('SELECT * FROM nothing'), 'a bad query');
    await db.write([insert([3, 'c'])]);
    same(await values(db), ['c']);
  }),

  onTable('does not run a statement that has no rows', async (db) => {
    await db.write([insert([1, 'a']), { sql: 'DELETE FROM things', rows: [] }]);
    await db.write([]);
    same(await values(db), ['a']);
  }),

  onTable('takes calls in order, and shows nobody a write that fails', async (db) => {
    const [, before, , during, , after] = await Promise.all([
      db.write([insert([1, 'a'])]),
      values(db),
      fails(() => db.write([insert([2, 'undone'], [1, 'twice'])]), 'a bad write'),
      values(db),
      db.write([insert([3, 'c'])]),
      values(db),
    ]);
    same([before, during, after], [['a'], ['a'], ['a', 'c']]);
  }),

  {
    name: 'keeps an account’s data apart from another’s, and until it is removed',
    async run(databases) {
      await using(databases, ACCOUNT, (db) => db.write([CREATE, insert([1, 'mine'])]));
      same(await using(databases, OTHER_ACCOUNT, (db) => db.all(TABLES)), []);
      await databases.remove(OTHER_ACCOUNT);
      same(await using(databases, ACCOUNT, values), ['mine']);
      await databases.remove(ACCOUNT);
      same(await using(databases, ACCOUNT, (db) => db.all(TABLES)), []);
      await databases.remove(ACCOUNT);
    },
  },
];
