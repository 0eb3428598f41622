import { createHash } from 'node:crypto';
import { globSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const hostDir = path.resolve(import.meta.dirname, '../src/platform/web');

/** Zod otherwise tries `new Function`, which the content security policy refuses and reports. */
const ZOD_WITHOUT_EVAL = 'globalThis.__zod_globalConfig??={jitless:true};';

/** LiteRT.js ships classic scripts, which leave their factory in a global. */
const liteRtAsModules = {
  name: 'litert-as-modules',
  setup: (bundler) =>
    bundler.onLoad({ filter: /litert_wasm\w*\.js$/ }, async (file) => ({
      contents: `${await readFile(file.path, 'utf8')}\nexport default ModuleFactory;`,
    })),
};

/**
 * These start often, or someone waits for them. A shared chunk has whatever any entry uses of a package,
 * so they would load all of the protocol for the sake of one error class.
 */
const ALONE = ['crypto', 'database', 'upload'];

const common = {
  bundle: true,
  target: 'es2022',
  resolveExtensions: ['.web.ts', '.ts', '.tsx', '.mjs', '.js', '.json'],
  define: { 'process.env.NODE_ENV': '"production"' },
  logLevel: 'error',
};

/**
 * Bundles each `NAME.worker.ts` of the browser host as `NAME.js`. Returns the folder's URL, which is
 * named for its content so that a page never meets another build's workers. `pages` are further
 * entries by name, which then share their libraries with the workers.
 */
export async function bundleWorkers(
  outDir,
  { minify = true, only = ['**/*.worker.ts'], pages = {} } = {},
) {
  const entries = globSync(only, { cwd: hostDir })
    .map((file) => path.join(hostDir, file))
    .sort();
  const all = [
    ...entries.map((file) => ({ in: file, out: path.basename(file).split('.')[0] })),
    ...Object.entries(pages).map(([out, file]) => ({ in: file, out })),
  ];
  const options = {
    ...common,
    outdir: outDir,
    format: 'esm',
    splitting: true,
    plugins: [liteRtAsModules],
    jsx: 'automatic',
    loader: { '.wasm': 'file' },
    // Emscripten's loaders name these on a branch that only Node takes.
    external: ['node:*', 'fs', 'path', 'crypto', 'module'],
    banner: { js: ZOD_WITHOUT_EVAL },
    minify,
    write: false,
  };
  const groups = Map.groupBy(all, ({ out }) => (ALONE.includes(out) ? out : 'shared')).values();
  const builds = await Promise.all(groups.map((entryPoints) => build({ ...options, entryPoints })));
  const outputFiles = builds.flatMap((result) => result.outputFiles);
  const hash = createHash('sha256');
  for (const file of outputFiles) hash.update(file.contents);
  const url = `/workers/${hash.digest('hex').slice(0, 16)}/`;
  await mkdir(path.join(outDir, url), { recursive: true });
  for (const file of outputFiles) {
    await writeFile(path.join(outDir, url, path.basename(file.path)), file.contents);
  }
  return url;
}

/** The script that runs ahead of the page's own bundle. */
export async function bundleBeforeStart(outDir) {
  await build({
    ...common,
    entryPoints: [path.join(hostDir, 'before-start.ts')],
    outdir: outDir,
    banner: { js: ZOD_WITHOUT_EVAL },
    minify: true,
  });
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
