import { KeepsakeError, MAX_DOCUMENTS, putDocument, readDocument } from '@keepsake/protocol';
import type { Context } from '../context.ts';
import type { Router } from '../http/router.ts';
import { withAccount } from '../quota/quota.ts';

export function registerDocumentRoutes(router: Router, { db }: Pick<Context, 'db'>): void {
  router.add(readDocument, async ({ accountId, input }) => {
    const stored = await db
      .selectFrom('documents')
      .select(['revision', 'record'])
      .where('account_id', '=', accountId)
      .where('id', '=', input.id)
      .executeTakeFirst();
    const revision = stored?.revision ?? 0;
    return { revision, document: stored && revision !== input.known ? stored : null };
  });

  router.add(putDocument, ({ accountId, input: { id, replaces, revision, record } }) =>
    withAccount(db, accountId, async (tx) => {
      const held = await tx
        .selectFrom('documents')
        .select(['id', 'revision'])
        .where('account_id', '=', accountId)
        .execute();
      const stored = held.find((document) => document.id === id);
      if ((stored?.revision ?? 0) !== replaces || revision <= replaces)
        throw new KeepsakeError('conflict');
      if (!stored && held.length >= MAX_DOCUMENTS) throw new KeepsakeError('limit_reached');
      await tx
        .insertInto('documents')
        .values({ account_id: accountId, id, revision, record })
        .onConflict((row) => row.columns(['account_id', 'id']).doUpdateSet({ revision, record }))
        .execute();
      return {};
    }),
  );
}
