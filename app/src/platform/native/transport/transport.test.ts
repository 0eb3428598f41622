import { createServer, type RequestListener } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Clock } from '@keepsake/core/ports/device';
import type { HttpRequest } from '@keepsake/core/ports/transport';
import { File, Paths } from 'expo-file-system';
import { disk, eventually, isIos, jpegLike, network } from '../../../../testing';
import { newPhone, systemUploads } from '../../../../testing';
import { selfSigned } from '../../../../testing/certificate';
import { conditions } from '../conditions';
import { openPhoneHost } from '../host';
import { createTransport } from '.';

const timers = new Set<() => void>();
const clock: Clock = {
  now: Date.now,
  after: (_, task) => (timers.add(task), () => void timers.delete(task)),
};
function passTicks(count: number): void {
  for (let tick = 0; tick < count; tick++) {
    const due = [...timers];
    timers.clear();
    for (const task of due) task();
  }
}

const send = createTransport(conditions, clock);
const certificate = selfSigned();
let handle: RequestListener;
let arrived: string[];
const listener: RequestListener = (request, response) => {
  arrived.push(request.url!);
  handle(request, response);
};
const [plain, secure] = [createServer(listener), createSecureServer(certificate, listener)];
const portOf = (server: Server) => (server.address() as AddressInfo).port;
const echo: RequestListener = async (request, response) => response.end(await buffer(request));
const untilArrived = () => eventually(() => expect(arrived).not.toEqual([]));

function request(content: HttpRequest['content'], change?: Partial<HttpRequest>): HttpRequest {
  return {
    url: `http://127.0.0.1:${portOf(plain)}/`,
    method: 'POST',
    headers: { 'content-type': 'application/vnd.keepsake.frame' },
    body: [new TextEncoder().encode('[one '), new TextEncoder().encode('- two]-').subarray(2, 6)],
    content,
    ...change,
  };
}

beforeAll(() =>
  Promise.all([plain, secure].map((s) => once(s.listen(0, '127.0.0.1'), 'listening'))),
);
beforeEach(() => {
  handle = echo;
  arrived = [];
});
afterEach(async () => {
  for (const server of [plain, secure]) server.closeAllConnections();
  expect([disk.filesIn(disk.cache), timers.size]).toEqual([[], 0]);
  await newPhone();
});
afterAll(() => [plain, secure].forEach((server) => server.close()));

const up = { direction: 'up', unmeteredOnly: true } as const;
const down = { direction: 'down', unmeteredOnly: false } as const;

describe.each([
  ['a small call', undefined],
  ['an upload', up],
  ['a download', down],
])('%s', (_, content) => {
  it('sends its pieces end to end, and gives any reply', async () => {
    handle = (request, response) => echo(request, response.writeHead(413) as never);
    const { status, body } = await send(request(content));
    expect([status, new TextDecoder().decode(body)]).toEqual([413, '[one two]']);
  });

  it('is offline when the connection drops', async () => {
    handle = (request) => request.socket.destroy();
    await expect(send(request(content))).rejects.toMatchObject({ code: 'offline' });
  });

  it('is offline after a minute without progress', async () => {
    handle = (request) => void request.resume();
    const outcome = send(request(content)).catch((error) => error.code);
    await untilArrived();
    passTicks(5);
    expect(timers.size).toBe(1);
    passTicks(1);
    expect(await outcome).toBe('offline');
  });

  it('can be cancelled before it starts and while it waits', async () => {
    handle = () => undefined;
    const stop = new AbortController();
    const attempt = () => send(request(content, { signal: stop.signal })).catch(({ code }) => code);
    const waiting = attempt();
    await untilArrived();
    stop.abort();
    expect([await waiting, await attempt(), arrived.length]).toEqual(['cancelled', 'cancelled', 1]);
  });

  it('names an untrusted certificate, and accepts it once its authority is installed', async () => {
    const url = `https://127.0.0.1:${portOf(secure)}/`;
    await expect(send(request(content, { url }))).rejects.toMatchObject({ code: 'certificate' });
    network.authority = certificate.cert;
    expect(await send(request(content, { url }))).toMatchObject({ status: 200 });
  });

  // An iOS background session always follows them.
  (isIos && content === up ? it.skip : it)('follows no redirect', async () => {
    handle = (_, response) => response.writeHead(307, { location: '/elsewhere' }).end();
    expect(await send(request(content))).toMatchObject({ status: 307 });
    expect(arrived).toEqual(['/']);
  });
});

it('downloads bytes that are not text', async () => {
  const bytes = jpegLike(300_000);
  expect((await send(request(down, { body: [bytes] }))).body).toEqual(bytes);
});

it.each(['CELLULAR', 'VPN', 'UNKNOWN'] as const)('does not take %s for Wi-Fi', async (type) => {
  network.switchTo(type);
  await expect(send(request(up))).rejects.toMatchObject({ code: 'offline' });
  expect(arrived).toEqual([]);
  expect(await send(request({ ...up, unmeteredOnly: false }))).toMatchObject({ status: 200 });
});

it('does not let a Wi-Fi-only upload start again over mobile data', async () => {
  handle = () => undefined;
  const outcome = send(request(up)).catch((error) => error.code);
  await untilArrived();
  network.switchTo('CELLULAR');
  expect(await outcome).toBe('offline');
  expect(network.bytesSent.CELLULAR).toBeUndefined();
});

it('reports a full disk for content, while small calls still work', async () => {
  disk.freeBytes = 1000;
  await expect(send(request(down))).rejects.toMatchObject({ code: 'disk_full' });
  expect(await send(request(undefined))).toMatchObject({ status: 200 });
});

it('sweeps at launch the parts that a killed app had staged', () => {
  new File(Paths.cache, 'transfers', 'left').create({ intermediates: true });
  openPhoneHost();
  expect(disk.filesIn(disk.cache)).toEqual([]);
});

(isIos ? describe : describe.skip)('on iOS', () => {
  it('keeps a part that the system carries off mobile data while the app is suspended', async () => {
    handle = () => undefined;
    const reply = send(request(up));
    await untilArrived();
    handle = echo;
    network.switchTo('CELLULAR', { tellApp: false });
    // Real I/O, so the session has had its chance to misuse the network.
    await send(request(undefined, { method: 'GET', body: undefined }));
    network.switchTo('WIFI', { tellApp: false });
    expect(await reply).toMatchObject({ status: 200 });
    expect([systemUploads.handedOver, network.bytesSent.CELLULAR]).toEqual([1, undefined]);
  });

  it('uploads in the foreground when the build cannot keep the system to Wi-Fi', async () => {
    systemUploads.isPatched = false;
    expect(await send(request(up))).toMatchObject({ status: 200 });
    expect(systemUploads.handedOver).toBe(0);
  });
});
