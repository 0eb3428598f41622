import { KeepsakeError } from '@keepsake/core';
import { startLiteRt } from '@keepsake/core/models/litert';
import { storedName } from '@keepsake/core/models/stored-name';
import type { ModelPort } from '@keepsake/core/ports/models';
import * as liteRt from '@litertjs/core';
import plainFactory from '@litertjs/core/wasm/litert_wasm_compat_internal.js';
import plainWasm from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
import fastFactory from '@litertjs/core/wasm/litert_wasm_internal.js';
import fastWasm from '@litertjs/core/wasm/litert_wasm_internal.wasm';
import { expose } from '../rpc';
import { putCached, readCached } from './model-cache';

async function cachedBytes(key: string): Promise<Uint8Array> {
  const response = await readCached(key);
  if (!response) throw new KeepsakeError('not_found');
  return new Uint8Array(await response.arrayBuffer());
}

/** Kept beside the models, so that search works offline. Its name changes with its content. */
async function runtimeBytes(file: string): Promise<Uint8Array> {
  const key = `/${file.split('/').at(-1)}`;
  if (!(await readCached(key))) {
    const response = await fetch(new URL(file, location.href)).catch(() => null);
    if (!response?.ok) throw new KeepsakeError('offline');
    await putCached(key, response);
  }
  return cachedBytes(key);
}

async function start(): Promise<ModelPort['run']> {
  const isFast = await liteRt.supportsFeature('relaxedSimd');
  const factory = isFast ? fastFactory : plainFactory;
  const wasmBinary = await runtimeBytes(isFast ? fastWasm : plainWasm);
  return startLiteRt(liteRt, { factory, wasmBinary }, (name) =>
    cachedBytes(`/${storedName(name)}`),
  );
}

const started = start();
const runner: Pick<ModelPort, 'run'> = { run: async (name, input) => (await started)(name, input) };

export type Runner = typeof runner;

expose(runner);
