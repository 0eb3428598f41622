// Builds the web app: node app/scripts/build-web.mjs [FOLDER] [--quick]
// `--quick` leaves out minifying and compressing.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import zlib from 'node:zlib';
import { bundleBeforeStart, bundleServiceWorker, bundleWorkers } from './bundle-workers.mjs';

const appDir = path.resolve(import.meta.dirname, '..');
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { quick: { type: 'boolean', default: false } },
});
const target = path.resolve(positionals[0] ?? path.join(appDir, 'dist/web'));
const staging = `${target}.${process.pid}.partial`;

/** The collect page needs the server anyway, and the models' worker caches the one runtime it uses. */
const NOT_PRECACHED = /[\\/](collect\.\w+|litert_wasm[^\\/]*\.wasm)$/;

/** The build replaces its folder, so that folder must hold nothing but an earlier build. */
async function checkTarget() {
  if (!existsSync(target) || existsSync(path.join(target, 'service-worker.js'))) return;
  if ((await readdir(target)).length > 0) {
    throw new Error(`${target} holds other files. Name an empty or new folder.`);
  }
}

function exportPage() {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const flags = ['--platform', 'web', '--output-dir', staging];
  if (values.quick) flags.push('--no-minify');
  const result = spawnSync(process.execPath, [expo, 'export', ...flags], {
    cwd: appDir,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', CI: '1' },
    encoding: 'utf8',
  });
  if (result.status !== 0) throw new Error(`${result.stdout}${result.stderr}`);
}

async function finishPage(workersUrl) {
  const file = path.join(staging, 'index.html');
  const html = (await readFile(file, 'utf8'))
    .replace('%WORKERS%', workersUrl)
    .replace('</head>', '<script src="/before-start.js"></script></head>');
  await writeFile(file, html);
  await bundleBeforeStart(staging);
  await rm(path.join(staging, 'metadata.json'), { force: true });
}

async function finishCollectPage(workersUrl) {
  const file = path.join(staging, 'collect.html');
  await writeFile(file, (await readFile(file, 'utf8')).replaceAll('%WORKERS%', workersUrl));
}

async function builtFiles() {
  const entries = await readdir(staging, { recursive: true, withFileTypes: true });
  return entries.filter((one) => one.isFile()).map((one) => path.join(one.parentPath, one.name));
}

async function precacheEntry(file) {
  const url = `/${path.relative(staging, file).replaceAll(path.sep, '/')}`;
  if (/^\/(_expo|assets|workers)\//.test(url)) return { url, revision: null };
  const content = await readFile(file);
  return { url, revision: createHash('sha256').update(content).digest('hex') };
}

async function compress(file) {
  if (!/\.(js|wasm|ttf|css)$/.test(file)) return;
  const content = await readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 6 };
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(content, { params }));
}

try {
  await checkTarget();
  exportPage();
  const pages = { collect: path.join(appDir, 'src/collect/main.tsx') };
  const workersUrl = await bundleWorkers(staging, { minify: !values.quick, pages });
  await finishPage(workersUrl);
  await finishCollectPage(workersUrl);
  const files = (await builtFiles()).sort();
  const offline = files.filter((file) => !NOT_PRECACHED.test(file));
  await bundleServiceWorker(staging, await Promise.all(offline.map(precacheEntry)));
  if (!values.quick) await Promise.all(files.map(compress));
  await rm(target, { recursive: true, force: true });
  await rename(staging, target);
  console.log(`Built the web app in ${target}`);
} catch (error) {
  await rm(staging, { recursive: true, force: true });
  console.error(`The web app was not built.\n${error.message}`);
  process.exitCode = 1;
}
