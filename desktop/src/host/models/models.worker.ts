import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';
import { parentPort, workerData } from 'node:worker_threads';
import { startLiteRt } from '@keepsake/core/models/litert';
import { storedName } from '@keepsake/core/models/stored-name';
import type { ModelPort } from '@keepsake/core/ports/models';
import * as liteRt from '@litertjs/core';

const load = createRequire(import.meta.url);
const scriptPath = load.resolve('@litertjs/core/wasm/litert_wasm_internal.js');
// The script is CommonJS in a package that declares modules, so Node cannot import it.
const script = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
const factory: unknown = compileFunction(script, ['require', '__dirname'])(
  load,
  dirname(scriptPath),
);
Object.assign(globalThis, { self: globalThis });

const run = await startLiteRt(
  liteRt,
  { factory, wasmBinary: readFileSync(scriptPath.replace(/\.js$/, '.wasm')) },
  (name) => readFile(join(workerData as string, storedName(name))),
);

// A failure ends the thread, and the next call starts another.
parentPort!.on('message', (call: Parameters<ModelPort['run']>) => {
  void run(...call).then((outputs) => parentPort!.postMessage(outputs));
});
