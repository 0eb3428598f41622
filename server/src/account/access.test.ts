import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { logOut } from '@keepsake/protocol';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startServer } from '../server.ts';
import { startStandIn, type StandIn } from '../testing/stand-in.ts';
import { connect } from './testing/person.ts';
import { PLAIN_PATHS, ROUTE_TABLE, type Row } from './testing/route-table.ts';
import { buildWorld, type World } from './testing/world.ts';

let folder: string;
let server: StandIn;
let world: World;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'keepsake-access-'));
  server = await startStandIn({ recordBodies: true });
  server.clock.set(Date.now());
  world = await buildWorld(server, folder);
});
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true, force: true });
});

/** Every row of every table, but for the other account's own and the counts of failures. */
async function everythingElse(): Promise<string[]> {
  const { db } = server.context;
  const rows: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const found = await sql`select * from ${sql.table(name)}`.execute(db);
    if (name !== 'attempts') rows.push(...found.rows.map((row) => name + JSON.stringify(row)));
  }
  return rows.filter((row) => !row.includes(world.stranger.form.accountId)).sort();
}

/** The reply, or the code of the refusal. The call must change nothing of the owner's. */
async function callWith(authorization: string, { route, input }: Row): Promise<unknown> {
  const before = await everythingElse();
  // The header is set outright, since a client does not send a request that lacks a session.
  const api = connect(server, 'replaced', { authorization });
  const sent = input(world.owned);
  const call = route.frame === 'reply' ? api.download(route, sent) : api.call(route, sent);
  const reply = await call.then(
    (answer) => (route.frame === 'reply' ? (answer as { header: unknown }).header : answer),
    (error) => error.code,
  );
  expect(await everythingElse()).toEqual(before);
  return reply;
}

function expectStrangersReply(reply: unknown, { stranger }: Row): void {
  if (typeof stranger === 'string') expect(reply).toBe(stranger);
  else expect({ reply }).toMatchObject({ reply: stranger });
  expect(typeof reply).toBe(typeof stranger);
  const { form, library, sessionId } = world.owned;
  const { accountId, wrappedSeeds, password, phrase } = form;
  const secrets = [accountId, sessionId, library.signature, wrappedSeeds];
  for (const secret of [...secrets, password.wrappedMaster, phrase.wrappedMaster])
    expect(JSON.stringify(reply)).not.toContain(secret);
}

test('the table names every address that the server answers', async () => {
  const answered = new Set<string>();
  const settings = { dataDir: join(folder, 'data'), port: 0, metricsToken: 'm'.repeat(16) };
  const real = await startServer(
    { ...settings, logLevel: 'silent' },
    {
      manualJobs: true,
      prepare: (app) =>
        void app.addHook('onRoute', ({ method, url }) => {
          if (method !== 'HEAD' && !PLAIN_PATHS.includes(url)) answered.add(`${method} ${url}`);
        }),
    },
  );
  await real.close();
  const listed = ROUTE_TABLE.map(({ route }) => `${route.method} ${route.path}`);
  expect([...answered].sort(), 'add a row to testing/route-table.ts').toEqual(listed.sort());
});

describe.each(ROUTE_TABLE)('$route.path', (row) => {
  test.each([
    ['no session', () => ''],
    ['only a pending challenge', () => `Bearer ${world.challenge}`],
    ['only a ticket', () => `Bearer ${world.owned.ticket}`],
    ["only a link's id", () => `Bearer ${world.owned.link.id}.${world.owned.link.proof}`],
    ['a revoked session', () => `Bearer ${world.revokedToken}`],
  ])('opens nothing with %s', async (_, authorization) => {
    const reply = await callWith(authorization(), row);
    if (row.route.access === 'session') expect(reply).toBe('unauthorized');
    else expectStrangersReply(reply, row);
  });

  test("gives the holder of the owner's collect link nothing", async () => {
    const reply = await callWith(`Bearer ${world.owned.link.pass}`, row);
    if (row.route.access === 'session') expect(reply).toBe('unauthorized');
    else expectStrangersReply(reply, { ...row, stranger: row.linkHolder ?? row.stranger });
  });

  test("gives another account nothing of the owner's", async () => {
    const { stranger } = world;
    const token = row.route === logOut ? await stranger.newSession() : stranger.token;
    expectStrangersReply(await callWith(`Bearer ${token}`, row), row);
  });
});

test('the pending challenge was a live one throughout', async () => {
  expect(await world.owner.answer(world, world.owned.code)).toMatchObject({ state: 'admitted' });
});
