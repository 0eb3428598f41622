import type { Kysely } from 'kysely';
import { accountMigrations, type AccountTables } from '../account/schema.ts';
import { jobMigrations, type JobTables } from '../jobs/schema.ts';
import type { Migrations } from './migrate.ts';

export type Tables = AccountTables & JobTables;

/**
 * Every query serves SQLite and PostgreSQL alike: flags are 0 or 1, and times are `bigint`
 * milliseconds. SQLite has one connection, so a transaction must never wait on the outer `Db`.
 */
export type Db = Kysely<Tables>;

export const migrations: Migrations[] = [accountMigrations, jobMigrations];
