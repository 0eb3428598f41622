import { KeepsakeError } from '@keepsake/core';
import { digestChunks, openChunks, sealChunks } from '@keepsake/core/crypto/chunks';
import type { PasswordCost, RunJob, RunResult } from '@keepsake/core/crypto/port';
import lib from 'libsodium-wrappers-sumo';
import { expose, transfer } from '../rpc';
import { loadTools } from './sodium';

const tools = loadTools();

function moved<Result extends RunResult | null>(result: Result): Result {
  return result && transfer(result, [result.bytes.buffer]);
}

const tasks = {
  digest: async (bytes: Uint8Array) => moved(await digestChunks((await tools).sha256, bytes)),
  seal: async (job: RunJob) => moved(await sealChunks(await tools, job)),
  open: async (job: RunJob) => moved(await openChunks(await tools, job)),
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
