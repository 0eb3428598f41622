import { argon2Sync, createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { connect, createServer, type AddressInfo, type Server } from 'node:net';
import { basename, dirname, join } from 'node:path';
import * as stranger from '@keepsake/core/crypto/testing/stranger';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { filesIn } from '../../../testing/files.ts';
import { hasMedia, samples, sha256 } from '../../../testing/media.ts';
import { Computer, PASSWORD, type Running } from '../testing/command.ts';
import { temporaryFolder } from '../testing/folders.ts';

const EMAIL = 'owner@example.com';
const formats = samples('formats');

/** Passes connections on to `port`, and keeps every byte that the clients send. */
async function wiretap(port: number, sent: Buffer[][]): Promise<Server> {
  const tap = createServer((client) => {
    const server = connect(port, '127.0.0.1');
    const pieces: Buffer[] = [];
    sent.push(pieces);
    client.on('data', (piece: Buffer) => pieces.push(piece));
    client.on('error', () => server.destroy()).pipe(server);
    server.on('error', () => client.destroy()).pipe(client);
  });
  await once(tap.listen(0, '127.0.0.1'), 'listening');
  return tap;
}

/** Everything private about the samples, in each spelling that it might leak in. */
function secrets(): Buffer[] {
  const found: (string | Buffer | null | undefined)[] = [PASSWORD];
  for (const { file, takenLocal, lat, lng, model, liveId } of formats) {
    const bytes = readFileSync(file);
    const digest = (input: Buffer): Buffer => createHash('sha256').update(input).digest();
    const chunks = Array.from({ length: Math.ceil(bytes.length / 2 ** 19) }, (_, n) =>
      digest(bytes.subarray(n * 2 ** 19, (n + 1) * 2 ** 19)),
    );
    for (const hash of [digest(bytes), digest(Buffer.concat(chunks))]) {
      found.push(hash, hash.toString('hex'), hash.toString('base64url'));
    }
    found.push(basename(file), dirname(file), takenLocal, model, liveId, bytes.subarray(0, 48));
    found.push(...[lat, lng].map((degrees) => degrees?.toFixed(9).slice(0, 8)));
  }
  // Anything shorter turns up in so much ciphertext by chance.
  return found.flatMap((text) => (text && text.length >= 8 ? [Buffer.from(text)] : []));
}

/** One pass over the bytes, however many needles there are. */
function leaks(haystacks: Buffer[], needles: Buffer[]): string[] {
  const starts = new Uint8Array(2 ** 24);
  for (const needle of needles) starts[needle.readUIntBE(0, 3)] = 1;
  const found = new Set<string>();
  for (const bytes of haystacks) {
    for (let at = 0; at < bytes.length - 2; at++) {
      if (!starts[(bytes[at]! << 16) | (bytes[at + 1]! << 8) | bytes[at + 2]!]) continue;
      for (const needle of needles) {
        if (needle[0] !== bytes[at] || !needle.equals(bytes.subarray(at, at + needle.length)))
          continue;
        found.add(needle.toString('latin1'));
      }
    }
  }
  return [...found];
}

describe.skipIf(!hasMedia)('real photos and videos, through real processes', () => {
  const [first, second] = [new Computer(), new Computer()];
  const dataDir = temporaryFolder();
  const sent: Buffer[][] = [];
  let server: Running;
  let tap: Server;
  let url: string;
  let backup: string[];
  let uploaded: number;

  beforeAll(async () => {
    server = new Computer().start(
      'serve',
      '--data',
      dataDir,
      '--port',
      '0',
      '--log-level',
      'debug',
    );
    const port = (): string | undefined =>
      /http:\/\/[\w.]+:(\d+)/.exec(server.output.stdout + server.output.stderr)?.[1];
    await vi.waitUntil(port, { timeout: 120_000 });
    tap = await wiretap(Number(port()), sent);
    url = `http://127.0.0.1:${(tap.address() as AddressInfo).port}`;
    backup = ['backup', dirname(formats[0]!.file), '--no-previews'];

    await first.json(['signup', '--server', url, '--email', EMAIL]);
    const report = await first.json(backup);
    expect(report).toMatchObject({ skipped: [], failed: [] });
    uploaded = report.uploaded;
    await second.json(['login', '--server', url, '--email', EMAIL]);
  });

  afterAll(async () => {
    tap.close();
    server.child.kill('SIGTERM');
    expect((await server.ended).status).toBe(0);
  });

  it('are all listed on a second device, and counted to the byte', async () => {
    const items: { files: { name: string }[] }[] = await second.json(['list']);
    const names = items.flatMap(({ files }) => files.map(({ name }) => name));
    expect(names.sort()).toEqual(formats.map(({ path }) => basename(path)).sort());
    expect(await second.json(['status'])).toMatchObject({
      email: EMAIL,
      items: uploaded,
      usedBytes: formats.reduce((sum, { bytes }) => sum + bytes, 0),
      quotaBytes: 10_737_418_240,
      twoFactor: false,
    });
  });

  it('come back from an export with the very same bytes', async () => {
    const folder = join(temporaryFolder(), 'export');
    expect(await second.json(['export', folder])).toMatchObject({ written: uploaded, failed: [] });
    const exported = filesIn(folder).map((path) => sha256(readFileSync(path)));
    expect(exported).toEqual(expect.arrayContaining(formats.map((sample) => sample.sha256)));
  });

  it('are not sent again, by either device', async () => {
    expect(await first.json(backup)).toMatchObject({ unchanged: uploaded, bytesSent: 0 });
    expect(await second.json(backup)).toMatchObject({ linked: uploaded, bytesSent: 0 });
  });

  it('leave no name, date, place, camera, hash or password with the server', async () => {
    expect((await first.json(['previews'])).made).toBeGreaterThan(0);
    const needles = secrets();
    const requests = sent.map((pieces) => Buffer.concat(pieces));
    const stored = filesIn(dataDir).flatMap((path) => [Buffer.from(path), readFileSync(path)]);
    const logs = Buffer.from(server.output.stdout + server.output.stderr);
    expect(leaks([...requests, ...stored, logs], needles)).toEqual([]);
    // The same search does find what the server may know, and what a device keeps.
    for (const place of [requests, stored])
      expect(leaks(place, [Buffer.from(EMAIL)])).toEqual([EMAIL]);
    expect(
      leaks(
        filesIn(first.home).map((path) => readFileSync(path)),
        needles,
      ),
    ).not.toEqual([]);
  });

  it('can be decrypted with only the password and the documented format', async () => {
    let token = '';
    const call = (path: string, body?: object): Promise<Response> =>
      fetch(url + path, {
        headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
        ...(body && { method: 'POST', body: JSON.stringify(body) }),
      });
    const cost = await (await call('/api/account/salt', { email: EMAIL })).json();
    const secret = argon2Sync('argon2id', {
      message: PASSWORD,
      nonce: Buffer.from(cost.salt, 'base64url'),
      passes: cost.passes,
      memory: cost.memoryBytes / 1024,
      parallelism: 1,
      tagLength: 32,
    });
    const loginKey = Buffer.from(stranger.kdf(secret, 2, 'kspasswd')).toString('base64url');
    const entry = await (await call('/api/account/log-in', { email: EMAIL, loginKey })).json();
    const purpose = stranger.ctx('master-key', 'password', entry.accountId);
    const master = stranger.unbox(
      stranger.kdf(secret, 1, 'kspasswd'),
      purpose,
      entry.wrappedMaster,
    );
    const owner = stranger.account(entry.accountId, master, entry.wrappedSeeds);
    token = entry.token;

    const changes = `/api/sync/changes?collectionId=${owner.libraryId}&since=0&limit=2000`;
    const { entries } = await (await call(changes)).json();
    const library = { id: owner.libraryId, key: owner.libraryKey };
    const files = entries.flatMap((entry: { itemId: string; files: stranger.Listed[] }) =>
      entry.files.map((listed) => stranger.file(library, entry.itemId, listed, owner.signingKey)),
    );

    const sample = formats.find(({ bytes }) => bytes > 2 ** 20 && bytes < 2 ** 23)!;
    const file = files.find(
      ({ record }: (typeof files)[0]) =>
        record.name === basename(sample.path) && record.role !== 'preview',
    );
    const run = { fileId: file.id, first: 0, count: Math.ceil(file.record.size / 524_288) };
    const frame = Buffer.from(await (await call('/api/files/read', { runs: [run] })).arrayBuffer());
    expect(sha256(stranger.content(file, frame.subarray(4 + frame.readUInt32BE())))).toBe(
      sample.sha256,
    );
  });
});
