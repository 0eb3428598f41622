import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WEB_CSP } from '@keepsake/protocol';
import { expect, test, type Page } from '@playwright/test';
// @ts-expect-error -- The build's scripts are plain JavaScript.
import { bundleWorkers } from '../app/scripts/bundle-workers.mjs';

test.describe.configure({ mode: 'default' });

let folder: string;
let workers: string;
let origin: string;
const asked: string[] = [];

const site = createServer(async ({ url = '' }, response) => {
  asked.push(url);
  response.setHeader('content-security-policy', WEB_CSP);
  if (url === '/silent') return;
  if (url === '/half') return void response.writeHead(200, { 'content-length': 9 }).write('1');
  if (url === '/moved') return void response.writeHead(307, { location: '/target' }).end();
  if (url === '/refused') return void response.writeHead(413).end();
  if (!url.startsWith(workers)) return void response.setHeader('content-type', 'text/html').end();
  const type = url.endsWith('.wasm') ? 'application/wasm' : 'text/javascript';
  response.setHeader('content-type', type).end(await readFile(join(folder, url)));
});

test.beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'keepsake-ports-'));
  const only = ['{crypto,storage,transport}/*.worker.ts', 'testing/checks.ts'];
  workers = await bundleWorkers(folder, { only, minify: false });
  await once(site.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${(site.address() as AddressInfo).port}`;
});

test.afterAll(async () => {
  site.close().closeAllConnections();
  await rm(folder, { recursive: true });
});

test.beforeEach(({ page }) => page.goto(origin));

function onWorker(page: Page, ...task: unknown[]): Promise<unknown> {
  return page.evaluate(
    ({ url, task }) =>
      new Promise((resolve, reject) => {
        const worker = new Worker(url, { type: 'module' });
        worker.onmessage = ({ data }) => resolve(data);
        worker.onerror = ({ message }) => reject(new Error(message));
        worker.postMessage(task);
      }),
    { url: `${workers}checks.js`, task },
  );
}

for (const suite of ['crypto', 'database', 'settings', 'secrets', 'storage', 'source']) {
  test(`the browser passes the ${suite} checks`, async ({ page }) => {
    expect(await onWorker(page, suite)).toEqual([]);
  });
}

test('a stalled request ends as offline, and a redirect is never taken for a reply', async ({
  page,
}) => {
  for (const direction of ['down', 'up']) {
    expect(await onWorker(page, 'send', `${origin}/silent`, direction, 100)).toBe('offline');
    expect(await onWorker(page, 'send', `${origin}/half`, direction, 100)).toBe('offline');
    expect(await onWorker(page, 'send', `${origin}/refused`, direction)).toBe(413);
    expect(await onWorker(page, 'send', `${origin}/moved`, direction)).toBe(307);
    // Only sealed content can be carried on to where a redirect points.
    if (direction === 'down') expect(asked).not.toContain('/target');
  }
});
