import type { SharingState } from '@keepsake/protocol';
import type { Collection } from '../crypto/collection-record.ts';
import type { Library } from '../library/library.ts';
import type { AccountScope } from '../scope.ts';
import type { ServerState } from '../sync/sync.ts';
import { ended, invitedTo, withInviteeAdmitted, withoutMembers } from './membership.ts';
import { tolerating } from './tolerate.ts';

/** The server's word can only take a member away, or give the keys of an address that the owner signed. */
async function settleMembers(
  { host }: AccountScope,
  library: Library,
  sharing: SharingState,
  before: Collection,
): Promise<void> {
  const { id, type } = before;
  let collection = before;
  async function write(next: Collection): Promise<void> {
    if (next === collection) return;
    collection = { ...next, revision: collection.revision + 1 };
    await library.collections.put(collection);
  }

  const left = sharing.left.filter((row) => row.collectionId === id).map((row) => row.memberId);
  const remaining = withoutMembers(host.crypto.sodium, collection, left);
  await write(type === 'partner' && remaining !== collection ? ended(collection) : remaining);

  for (const { email } of invitedTo(collection)) {
    const contact = sharing.contacts.find((candidate) => candidate.email === email);
    if (!contact || !(await library.contacts.admit(contact))) continue;
    // First, so that what was edited or hidden while the album was private is never on offer.
    await library.wraps.refresh(collection);
    await write(withInviteeAdmitted(collection, contact));
    if (type === 'partner') sharing.offered.push({ collectionId: id, memberId: contact.id });
  }
}

/** The end of each sync: rotates keys after members have left, completes invitations, and wraps. */
export async function settleShares(
  scope: AccountScope,
  library: Library,
  state: ServerState,
): Promise<void> {
  const { collections } = library;
  for (const listed of state.collections) {
    const collection = collections.get(listed.id);
    if (collection?.ownerId !== scope.keys.accountId || !collections.holds(listed.id, listed))
      continue;
    await tolerating(() => settleMembers(scope, library, state.sharing, collection));
  }
  await tolerating(library.wraps.refreshAll);
}
