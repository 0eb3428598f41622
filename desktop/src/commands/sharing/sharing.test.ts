import { BEN, OWNER, albumsOf, backUpOne, namesIn } from '@keepsake/core/sharing/testing/people';
import { expect, test } from 'vitest';
import { startRig } from '../../../../testing/rig.ts';
import { Computer } from '../../testing/command.ts';

test('a script shares an album, comments, takes a partner and revokes', async () => {
  const rig = await startRig();
  const ben = await rig.device({ email: BEN });
  const computer = new Computer();
  await computer.json(['signup', '--server', rig.server.url, '--email', OWNER]);
  const { id: rome } = await computer.json(['album', 'create', 'Rome']);
  expect(
    await computer.json(['share', 'add', 'rome', 'Ben@Example.com', '--collaborator']),
  ).toEqual([
    { email: null, role: 'owner', state: 'active' },
    { email: BEN, role: 'collaborator', state: 'active' },
  ]);

  const photo = await backUpOne(rig, ben, 'bens.jpg');
  await ben.client.albums.add(rome, [photo]);
  expect(await namesIn(ben, rome)).toEqual(['bens.jpg']);
  await ben.client.comments.add(photo, rome, 'Two\nlines\u001b[2J');
  const { stdout } = await computer.run('comment', 'add', photo, 'Lovely', '--album', 'Rome');
  expect(stdout.replace(/^\w{32} +/gm, '')).toBe(
    `[Rome] ${BEN}: Two\\u000alines\\u001b[2J\n[Rome] you: Lovely\n`,
  );
  expect(await computer.json(['share', 'code', BEN])).toEqual(
    await ben.client.sharing.safetyCode(OWNER),
  );

  await ben.client.sharing.invitePartner(OWNER);
  expect(await computer.json(['partner', 'accept', BEN])).toMatchObject({
    fromPartner: { email: BEN },
  });
  expect(await computer.json(['share', 'revoke', 'Rome', BEN])).toHaveLength(1);
  expect(await albumsOf(ben)).toEqual([]);
});
