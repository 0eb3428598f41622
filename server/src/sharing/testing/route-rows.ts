import * as api from '@keepsake/protocol';
import { newId } from '../../account/secrets.ts';
import { random } from '../../account/testing/person.ts';
import type { Row } from '../../account/testing/route-table.ts';

/** For a stranger. ../roles.test.ts goes on to each kind of member. */
export const SHARING_ROWS: Row[] = [
  { route: api.leaveCollection, input: (o) => ({ collectionId: o.libraryId }), stranger: {} },
  {
    route: api.acceptPartner,
    input: (o) => ({ collectionId: o.libraryId }),
    stranger: 'not_found',
  },
  {
    route: api.addComment,
    input: ({ libraryId: collectionId, itemId }) => ({
      ...{ id: newId(), collectionId, itemId },
      ...{ keyVersion: 1, record: random(), signature: random(64) },
    }),
    stranger: 'not_found',
  },
  { route: api.deleteComment, input: () => ({ id: newId() }), stranger: {} },
  { route: api.sendAddressCode, input: () => ({}), stranger: {} },
  { route: api.confirmAddress, input: () => ({ code: '0000-0000' }), stranger: {} },
];
