import { KeepsakeError } from '@keepsake/protocol';
import type { ActionQueue } from '../actions/queue.ts';
import type { AccountScope } from '../scope.ts';
import { SyncedDocument } from '../store/synced-document.ts';
import { MAX_PERSON_NAME, type Face, type PeopleApi, type Person } from './api.ts';
import { choicesSchema, withChoice, type Choice, type Choices, type Mark } from './choices.ts';
import type { FaceStore } from './face-store.ts';
import { groupFaces, markOf, type Group, type StoredFace } from './grouping.ts';

declare module '../actions/api.ts' {
  interface ActionKinds {
    choosePeople: Choice;
  }
}

/** Enough for another device, whose clusters differ a little, to know the person again. */
const MARKS_PER_CLUSTER = 16;

export interface People {
  api: PeopleApi;
  /** Fetches the choices that other devices have made. */
  refresh(): Promise<void>;
  named(): Promise<{ name: string; itemIds: string[] }[]>;
}

function marksOf(faces: StoredFace[]): Mark[] {
  return [...new Set(faces.map(({ clusterId }) => clusterId))].flatMap((id) => {
    const cluster = faces.filter(({ clusterId }) => clusterId === id);
    const step = Math.ceil(cluster.length / MARKS_PER_CLUSTER);
    return cluster.filter((_, index) => index % step === 0).map(markOf);
  });
}

function shownFaces({ faces }: Group): Face[] {
  return faces.filter((face) => face.inGallery).map(({ id, itemId, box }) => ({ id, itemId, box }));
}

function describe(group: Group): Person[] {
  const faces = shownFaces(group);
  if (faces.length === 0) return [];
  const cover = faces.reduce((best, face) => (face.box.width > best.box.width ? face : best));
  const count = new Set(faces.map(({ itemId }) => itemId)).size;
  return [{ id: group.id, name: group.name, count, cover }];
}

export async function openPeople(
  scope: AccountScope,
  actions: ActionQueue,
  store: FaceStore,
  changed: () => void,
): Promise<People> {
  const none: Choices = { people: [], removed: [] };
  const document = await SyncedDocument.open(scope, 'people', choicesSchema, none);
  const save = async (choice: Choice): Promise<void> => {
    await document.update((choices) => withChoice(choices, choice));
  };
  actions.handle({ choosePeople: save }, async () => changed());

  function choices(): Choices {
    const pending = actions.pending('choosePeople').map(({ data }) => data);
    return pending.reduce(withChoice, document.value);
  }

  async function groups(): Promise<Group[]> {
    return groupFaces(await store.all(), choices());
  }

  async function groupOf(personId: string): Promise<Group> {
    const group = (await groups()).find(({ id }) => id === personId);
    if (!group) throw new KeepsakeError('not_found');
    return group;
  }

  function join(name: string | null, first: Group, ...others: Group[]): Promise<void> {
    const marks = [first, ...others].flatMap(({ faces }) => marksOf(faces));
    const absorbs = others.map(({ id }) => id);
    return actions.submit('choosePeople', { kind: 'person', id: first.id, name, marks, absorbs });
  }

  return {
    api: {
      list: async () =>
        (await groups())
          .flatMap(describe)
          .sort((a, b) => Number(!a.name) - Number(!b.name) || b.count - a.count),
      faces: async (personId) =>
        (await groups()).filter(({ id }) => id === personId).flatMap(shownFaces),
      async rename(personId, typed) {
        const name = typed.trim().replace(/\s+/g, ' ');
        if ([...name].length > MAX_PERSON_NAME) throw new KeepsakeError('invalid_name');
        await join(name || null, await groupOf(personId));
      },
      async merge(personId, otherId) {
        const [first, other] = [await groupOf(personId), await groupOf(otherId)];
        await join(first.name ?? other.name, first, other);
      },
      async removeFace(faceId) {
        const face = (await store.all()).find(({ id }) => id === faceId);
        if (!face) throw new KeepsakeError('not_found');
        await actions.submit('choosePeople', { kind: 'remove', mark: markOf(face) });
      },
    },
    async refresh() {
      if (await document.refresh()) changed();
    },
    async named() {
      if (!choices().people.some(({ name }) => name)) return [];
      return (await groups()).flatMap((group) => {
        const itemIds = shownFaces(group).map(({ itemId }) => itemId);
        return group.name && itemIds.length > 0 ? [{ name: group.name, itemIds }] : [];
      });
    },
  };
}
