import { key, partOf, required } from '../database/columns.ts';
import type { Migrations } from '../database/migrate.ts';

/** Its people are the accounts whose quota rows name it, the admin among them. */
export interface FamilyRow {
  id: string;
  admin_id: string;
}

export interface FamilyTables {
  families: FamilyRow;
  /** By address, so that one waits for an account that does not exist yet. */
  family_invitations: { id: string; family_id: string; email: string; created_at: number };
}

export const familyMigrations: Migrations = {
  '0020-families': {
    async up(db) {
      await db.schema
        .createTable('families')
        .addColumn('id', 'text', key)
        .addColumn('admin_id', 'text', (column) => partOf('accounts.id')(column).unique())
        .execute();
      await db.schema
        .createTable('family_invitations')
        .addColumn('id', 'text', key)
        .addColumn('family_id', 'text', partOf('families.id'))
        .addColumn('email', 'text', required)
        .addColumn('created_at', 'bigint', required)
        .addUniqueConstraint('family_invitations_by_family', ['family_id', 'email'])
        .execute();
      await db.schema
        .createIndex('family_invitations_by_email')
        .on('family_invitations')
        .column('email')
        .execute();
      // A code that lets an invited address sign up goes when the invitation goes.
      await db.schema
        .alterTable('invitations')
        .addColumn('family_invitation_id', 'text', (column) =>
          column.references('family_invitations.id').onDelete('cascade'),
        )
        .execute();
    },
  },
};
