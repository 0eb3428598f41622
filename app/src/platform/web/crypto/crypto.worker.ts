import { KeepsakeError } from '@keepsake/core';
import {
  digestChunks,
  openChunks,
  sealChunks,
  type ChunkTools,
} from '@keepsake/core/crypto/chunks';
import type { PasswordCost, RunJob, RunResult } from '@keepsake/core/crypto/port';
import lib from 'libsodium-wrappers-sumo';
import { expose, transfer } from '../rpc';
import { loadTools } from './sodium';

const tools = loadTools();

function moved<Result extends RunResult | null>(result: Result): Result {
  return result && transfer(result, [result.bytes.buffer]);
}

/** Frees the job's bytes at once. The collector would let hundreds of megabytes pile up first. */
async function consuming<Result extends RunResult | null>(
  job: RunJob,
  work: (tools: ChunkTools, job: RunJob) => Promise<Result>,
): Promise<Result> {
  const result = await work(await tools, job);
  (job.bytes.buffer as ArrayBuffer).transfer?.(0);
  return moved(result);
}

const tasks = {
  digest: async (bytes: Uint8Array) => moved(await digestChunks((await tools).sha256, bytes)),
  seal: (job: RunJob) => consuming(job, sealChunks),
  open: (job: RunJob) => consuming(job, openChunks),
  async stretch(password: Uint8Array, salt: Uint8Array, cost: PasswordCost) {
    await tools;
    const { passes, memoryBytes } = cost;
    const algorithm = lib.crypto_pwhash_ALG_ARGON2ID13;
    try {
      return lib.crypto_pwhash(32, password, salt, passes, memoryBytes, algorithm);
    } catch (cause) {
      // The engine has checked the parameters, which leaves only this way to fail.
      throw new KeepsakeError('out_of_memory', {}, { cause });
    }
  },
};

export type CryptoTasks = typeof tasks;
expose(tasks);
