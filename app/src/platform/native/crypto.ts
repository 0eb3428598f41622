import { KeepsakeError } from '@keepsake/core';
import { digestChunks, openChunks, sealChunks } from '@keepsake/core/crypto/chunks';
import type { ChunkTools } from '@keepsake/core/crypto/chunks';
import type { CryptoPort } from '@keepsake/core/crypto/port';
import { Mutex } from 'async-mutex';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { crypto_pwhash, crypto_pwhash_ALG_ARGON2ID13 } from 'react-native-libsodium';
import { plain, sodium } from './sodium';

/** Long enough for a spinner to reach the screen before Argon2id takes the thread. */
const PAINT_MS = 50;

/**
 * Lets touches and rendering go first. A timer would wait for the next frame, and on Android stops
 * when the app leaves the screen; React Native's `setImmediate` is only a microtask.
 */
function yieldTurn(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}

async function sha256(bytes: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, plain(bytes)));
}

const tools: ChunkTools = {
  sodium,
  allocate: (length) => new Uint8Array(length),
  async sha256(chunk) {
    const hash = await sha256(chunk);
    await yieldTurn();
    return hash;
  },
};

/** Every native call blocks the interface's thread, so runs take turns and yield after each chunk. */
export function createCrypto(): CryptoPort {
  const turn = new Mutex();
  return {
    sodium,
    sha256,
    digestRun: (bytes) => turn.runExclusive(() => digestChunks(tools.sha256, bytes)),
    sealRun: (job) => turn.runExclusive(() => sealChunks(tools, job)),
    openRun: (job) => turn.runExclusive(() => openChunks(tools, job)),
    async stretchPassword(password, salt, { passes, memoryBytes }) {
      // The library's errors have no codes. With this ruled out, only memory is left.
      if (salt.length !== 16) throw new RangeError('An Argon2id salt has 16 bytes');
      await new Promise<void>((resolve) => setTimeout(resolve, PAINT_MS));
      try {
        const algorithm = crypto_pwhash_ALG_ARGON2ID13;
        return crypto_pwhash(32, plain(password), plain(salt), passes, memoryBytes, algorithm);
      } catch (cause) {
        throw new KeepsakeError('out_of_memory', {}, { cause });
      }
    },
  };
}
