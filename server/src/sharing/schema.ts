import { key, partOf, required } from '../database/columns.ts';
import type { Migrations } from '../database/migrate.ts';

/** Follows the owner's signed record, but for `state`. */
export interface MemberRow {
  collection_id: string;
  /** An account's id, or what `linkReader` gives. */
  member_id: string;
  role: 'viewer' | 'collaborator';
  /** Only an active member has access. `offered` is a partner who has yet to accept. */
  state: 'active' | 'offered' | 'left';
}

export interface CommentRow {
  id: string;
  collection_id: string;
  item_id: string;
  author_id: string;
  key_version: number;
  record: string;
  signature: string;
}

export interface SharingTables {
  members: MemberRow;
  /** Addresses that the owner has named, and to which no key has been sealed yet. */
  invitees: { collection_id: string; email: string };
  comments: CommentRow;
  /** `code_hash` is null once the address is confirmed. */
  address_checks: { account_id: string; code_hash: string | null; expires_at: number };
}

export const sharingMigrations: Migrations = {
  '0020-sharing': {
    async up({ schema }) {
      const statements = [
        schema
          .createTable('members')
          .addColumn('collection_id', 'text', partOf('collections.id'))
          .addColumn('member_id', 'text', required)
          .addColumn('role', 'text', required)
          .addColumn('state', 'text', required)
          .addPrimaryKeyConstraint('members_key', ['collection_id', 'member_id']),
        schema.createIndex('members_by_member').on('members').column('member_id'),
        schema
          .createTable('invitees')
          .addColumn('collection_id', 'text', partOf('collections.id'))
          .addColumn('email', 'text', required)
          .addPrimaryKeyConstraint('invitees_key', ['collection_id', 'email']),
        schema.createIndex('invitees_by_email').on('invitees').column('email'),
        schema
          .createTable('comments')
          .addColumn('id', 'text', key)
          .addColumn('collection_id', 'text', partOf('collections.id'))
          .addColumn('item_id', 'text', partOf('items.id'))
          .addColumn('author_id', 'text', partOf('accounts.id'))
          .addColumn('key_version', 'integer', required)
          .addColumn('signature', 'text', required)
          .addColumn('record', 'text', required),
        schema.createIndex('comments_by_item').on('comments').column('item_id'),
        schema
          .createIndex('comments_by_entry')
          .on('comments')
          .columns(['collection_id', 'item_id']),
        schema.createIndex('comments_by_author').on('comments').column('author_id'),
        schema
          .createTable('address_checks')
          .addColumn('account_id', 'text', (column) => partOf('accounts.id')(column).primaryKey())
          .addColumn('code_hash', 'text')
          .addColumn('expires_at', 'bigint', required),
      ];
      for (const statement of statements) await statement.execute();
    },
  },
};
