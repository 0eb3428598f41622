import { signUpForTest } from '@keepsake/core/account/testing/accounts';
import * as api from '@keepsake/protocol';
import { noise, writeFile } from '../../../../testing/files.ts';
import { Device } from '../../../../testing/rig.ts';
import { linkOf } from '../../links/testing/route-rows.ts';
import type { StandIn } from '../../testing/stand-in.ts';
import { newId } from '../secrets.ts';
import { STEP_MS, codeAt } from './authenticator.ts';
import { Person, random } from './person.ts';
import { SecurityKey } from './security-key.ts';

/** A real device backs a photo up and trashes it. The server must be recording bodies. */
async function ownerWithLibrary(server: StandIn, folder: string): Promise<Person> {
  const device = new Device(`${folder}/home`, {});
  await device.start();
  await signUpForTest(device.client, { serverUrl: server.url, email: 'owner@example.com' });
  writeFile(`${folder}/photos`, 'one.jpg', noise(1));
  await device.backUp(`${folder}/photos`);
  await device.client.library.trash((await device.items()).map(({ id }) => id));
  await device.client.library.sync();
  const { token } = JSON.parse((await device.host.secrets.get('session'))!);
  await device.stop();
  const { body } = server.requests.find(({ path }) => path === api.signUp.path)!;
  return new Person(server, JSON.parse(body.toString()), token);
}

async function libraryOf(owner: Person) {
  const { id, record, signature } = (await owner.call(api.syncState, {})).collections[0]!;
  const { entries } = await owner.call(api.listChanges, { collectionId: id, since: 0, limit: 1 });
  const entry = entries[0] as Extract<api.Entry, { state: 'present' }>;
  const upload = { id: newId(), size: 100, kind: 'content' as const };
  await owner.call(api.sendUploads, { create: [upload], runs: [], complete: [] });
  const documentId = newId();
  await owner.call(api.putDocument, { id: documentId, replaces: 0, revision: 1, record: random() });
  return {
    ...(await linkOf(owner, { record, signature })),
    documentId,
    libraryId: id,
    library: { record, signature },
    itemId: entry.itemId,
    revision: entry.item!.revision,
    fileId: entry.files[0]!.id,
    uploadId: upload.id,
  };
}

/** Leaves one of everything under way: each set-up, a challenge and a ticket. */
async function securityOf(owner: Person) {
  await owner.turnOnTwoFactor();
  const passkeyId = await owner.addPasskey(new SecurityKey());
  const { options } = await owner.call(api.beginPasskey, { ticket: await owner.ticket() });
  const { secret } = await owner.call(api.beginTotp, { ticket: await owner.ticket() });
  const ticket = await owner.ticket();
  const now = owner.server.clock.now();
  return {
    ticket,
    passkeyId,
    newPasskey: new SecurityKey().create(options.challenge),
    setupCode: codeAt(secret, now),
    code: codeAt(owner.secret, now + STEP_MS),
    proofChallenge: ((await owner.call(api.prove, owner.password)) as api.Challenged).challenge,
    sessionId: (await owner.security()).devices[0]!.id,
  };
}

/** An owner who has one of everything that a request can name, and another account. */
export async function buildWorld(server: StandIn, folder: string) {
  const owner = await ownerWithLibrary(server, folder);
  const named = { ...(await libraryOf(owner)), ...(await securityOf(owner)) };
  const revokedToken = (await owner.logInWithCode(owner.backupCodes[0])).token;
  await new Person(server, owner.form, revokedToken).call(api.logOut, {});
  const stranger = await Person.signUp(server, 'stranger@example.com');
  const { form } = owner;
  return {
    owner,
    stranger,
    revokedToken,
    challenge: (await owner.challenge()).challenge,
    owned: { ...named, form, email: form.email, strangersTicket: await stranger.ticket() },
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
export type Owned = World['owned'];
