import { createHash } from 'node:crypto';
import { globSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const hostDir = path.resolve(import.meta.dirname, '../src/platform/web');

/** Zod otherwise tries `new Function`, which the content security policy refuses and reports. */
export const ZOD_WITHOUT_EVAL = 'globalThis.__zod_globalConfig??={jitless:true};';

const common = {
  bundle: true,
  target: 'es2022',
  resolveExtensions: ['.web.ts', '.ts', '.mjs', '.js', '.json'],
  define: { 'process.env.NODE_ENV': '"production"' },
  logLevel: 'error',
};

/**
 * Bundles each `NAME.worker.ts` of the browser host as `NAME.js`. Returns the folder's URL, which is
 * named for its content so that a page never meets another build's workers.
 */
export async function bundleWorkers(outDir, { minify = true, only = ['**/*.worker.ts'] } = {}) {
  const entries = globSync(only, { cwd: hostDir })
    .map((file) => path.join(hostDir, file))
    .sort();
  const { outputFiles } = await build({
    ...common,
    entryPoints: entries.map((file) => ({ in: file, out: path.basename(file).split('.')[0] })),
    outdir: outDir,
    format: 'esm',
    splitting: true,
    loader: { '.wasm': 'file' },
    // Emscripten's loaders name these on a branch that only Node takes.
    external: ['node:*', 'fs', 'path', 'crypto', 'module'],
    banner: { js: ZOD_WITHOUT_EVAL },
    minify,
    write: false,
  });
  const hash = createHash('sha256');
  for (const file of outputFiles) hash.update(file.contents);
  const url = `/workers/${hash.digest('hex').slice(0, 16)}/`;
  await mkdir(path.join(outDir, url), { recursive: true });
  for (const file of outputFiles) {
    await writeFile(path.join(outDir, url, path.basename(file.path)), file.contents);
  }
  return url;
}

/** `precache` lists the files that the app needs offline, as Workbox takes them. */
export async function bundleServiceWorker(outDir, precache) {
  await build({
    ...common,
    entryPoints: [path.join(hostDir, 'service-worker/index.ts')],
    outfile: path.join(outDir, 'service-worker.js'),
    define: { ...common.define, PRECACHE: JSON.stringify(precache) },
    minify: true,
  });
}
