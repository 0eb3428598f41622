import type { Kysely } from 'kysely';
import { accountMigrations, type AccountTables } from '../account/schema.ts';
import { documentMigrations, type DocumentTables } from '../documents/schema.ts';
import { familyMigrations, type FamilyTables } from '../family/schema.ts';
import { jobMigrations, type JobTables } from '../jobs/schema.ts';
import { libraryMigrations, type LibraryTables } from '../library/schema.ts';
import { limitMigrations, type LimitTables } from '../limits/schema.ts';
import { linkMigrations, type LinkTables } from '../links/schema.ts';
import { quotaMigrations, type QuotaTables } from '../quota/schema.ts';
import { recoveryMigrations, type RecoveryTables } from '../recovery/schema.ts';
import { sharingMigrations, type SharingTables } from '../sharing/schema.ts';
import { storageMigrations, type StorageTables } from '../storage/schema.ts';
import { transferMigrations, type TransferTables } from '../transfer/schema.ts';
import type { Migrations } from './migrate.ts';

export type Tables = AccountTables &
  JobTables &
  QuotaTables &
  LibraryTables &
  StorageTables &
  TransferTables &
  SharingTables &
  LinkTables &
  FamilyTables &
  LimitTables &
  RecoveryTables &
  DocumentTables;

/**
 * Every query serves SQLite and PostgreSQL alike: flags are 0 or 1, and times are `bigint`
 * milliseconds. SQLite has one connection, so a transaction must never wait on the outer `Db`.
 */
export type Db = Kysely<Tables>;

export const migrations: Migrations[] = [
  accountMigrations,
  jobMigrations,
  quotaMigrations,
  libraryMigrations,
  storageMigrations,
  transferMigrations,
  recoveryMigrations,
  documentMigrations,
  sharingMigrations,
  linkMigrations,
  familyMigrations,
  limitMigrations,
];
