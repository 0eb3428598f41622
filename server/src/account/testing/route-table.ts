import * as api from '@keepsake/protocol';
import type { InputOf, Route } from '@keepsake/protocol';
import { expect } from 'vitest';
import { PLAN_ROWS } from '../../family/testing/route-rows.ts';
import { LINK_ROWS } from '../../links/testing/route-rows.ts';
import { MODEL_ROWS } from '../../models/testing/route-rows.ts';
import { SHARING_ROWS } from '../../sharing/testing/route-rows.ts';
import { newId } from '../secrets.ts';
import { newPasswordLock, newPhraseLock, random } from './person.ts';
import type { Owned } from './world.ts';

export interface Row {
  route: Route;
  /** A well-formed request that names as much of the owner's as the route can take. */
  input(owned: Owned): unknown;
  /** What the other account gets: the code of a refusal, or a reply that contains this. */
  stranger: string | object;
  /** For a link's own routes: what the holder of the owner's write-only link gets. */
  linkHolder?: string | object;
}

function row<R extends Route>(
  route: R,
  input: (owned: Owned) => InputOf<R>,
  stranger: Row['stranger'],
): Row {
  return { route, input, stranger };
}

const nothing = () => ({});
const ticket = (owned: Owned) => ({ ticket: owned.ticket });

/** Every route of the API. A new one needs a line here, and `Owned` may need a field for it. */
export const ROUTE_TABLE: Row[] = [
  row(api.ping, nothing, { service: 'keepsake' }),

  row(api.checkSignUp, ({ email }) => ({ email }), 'email_taken'),
  row(api.signUp, ({ form }) => ({ ...form, password: newPasswordLock() }), 'email_taken'),
  row(api.fetchSalt, ({ email }) => ({ email }), api.PASSWORD_COST),
  row(api.logIn, ({ email }) => ({ email, loginKey: random() }), 'wrong_credentials'),
  row(
    api.finishLogIn,
    ({ proofChallenge, code }) => ({ challenge: proofChallenge, factor: { code } }),
    'challenge_expired',
  ),
  row(api.logOut, nothing, {}),
  row(api.prove, ({ form }) => ({ loginKey: form.password.loginKey }), 'wrong_password'),
  row(
    api.finishProof,
    ({ proofChallenge, code }) => ({ challenge: proofChallenge, factor: { code } }),
    'challenge_expired',
  ),
  row(api.beginTotp, ticket, 'proof_required'),
  row(api.confirmTotp, ({ setupCode }) => ({ code: setupCode }), 'setup_expired'),
  row(api.disableTwoFactor, ticket, 'proof_required'),
  row(api.renewBackupCodes, ticket, 'proof_required'),
  row(api.beginPasskey, ticket, 'proof_required'),
  row(
    api.addPasskey,
    ({ passkeyId, newPasskey }) => ({ id: passkeyId, name: random(), passkey: newPasskey }),
    'setup_expired',
  ),
  row(api.removePasskey, (o) => ({ ticket: o.strangersTicket, id: o.passkeyId }), 'not_found'),
  row(api.readSecurity, nothing, { twoFactor: false, passkeys: [] }),
  row(api.changePassword, (o) => ({ ...ticket(o), password: newPasswordLock() }), 'proof_required'),
  row(api.replacePhrase, (o) => ({ ...ticket(o), phrase: newPhraseLock() }), 'proof_required'),
  row(api.nameDevice, () => ({ name: random() }), {}),
  row(api.signOutDevice, ({ sessionId }) => ({ id: sessionId }), 'not_found'),

  row(api.syncState, nothing, { collections: [], usage: { usedBytes: 0 } }),
  row(api.listChanges, (o) => ({ collectionId: o.libraryId, since: 0, limit: 10 }), 'not_found'),
  row(api.putCollection, ({ library }) => ({ ...library, replaces: 1 }), 'forbidden'),
  row(
    api.putEntries,
    ({ libraryId, itemId, fileId }) => ({
      collectionId: libraryId,
      keyVersion: 1,
      entries: [{ itemId, wraps: [{ fileId, wrap: random(72) }] }],
    }),
    'not_found',
  ),
  row(api.removeEntries, (o) => ({ collectionId: o.libraryId, itemIds: [o.itemId] }), 'not_found'),
  row(
    api.updateItems,
    ({ itemId, revision }) => {
      const state = { revision: revision + 1, record: random(), hidden: true, tombstone: null };
      return { items: [{ id: itemId, replaces: revision, ...state }] };
    },
    { missing: [expect.any(String)] },
  ),
  row(api.purgeItems, ({ itemId, revision }) => ({ items: [{ id: itemId, revision }] }), {
    missing: [expect.any(String)],
  }),

  row(
    api.sendUploads,
    ({ uploadId, fileId }) => ({
      create: [{ id: newId(), size: 2000, kind: 'repair' as const, repairs: fileId }],
      runs: [],
      complete: [{ id: uploadId }],
    }),
    { results: [{ error: 'not_found' }, { error: 'not_found' }] },
  ),
  row(api.uploadProgress, ({ uploadId }) => ({ id: uploadId }), 'not_found'),
  row(api.cancelUploads, ({ uploadId }) => ({ ids: [uploadId] }), {}),
  row(
    api.readFiles,
    ({ fileId, link }) => ({
      runs: [fileId, link.deliveryId].map((id) => ({ fileId: id, first: 0, count: 1 })),
    }),
    {
      runs: Array(2).fill({ state: 'not_found', length: 0 }),
    },
  ),

  row(api.readDocument, ({ documentId }) => ({ id: documentId, known: 0 }), { document: null }),
  row(
    api.putDocument,
    ({ documentId }) => ({ id: documentId, replaces: 1, revision: 2, record: random() }),
    'conflict',
  ),

  ...PLAN_ROWS,
  ...SHARING_ROWS,
  ...LINK_ROWS,
  ...MODEL_ROWS,
];

/** Addresses outside the API. None knows of accounts. */
export const PLAIN_PATHS = ['*', '/api/openapi.json', '/health', '/metrics'];
