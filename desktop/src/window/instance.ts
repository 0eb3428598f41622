import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { CommandError } from '../cli/failure.ts';
import { tryLock } from '../host/lock.ts';
import { INVITE_PATH, type Loopback } from './loopback.ts';

const RETRY_MS = 200;
const TRIES = 150;

/** How a second start finds the first. After a clean end only the port is left, for the next. */
interface Address {
  port?: number;
  token?: string;
}

const addressFile = (home: string): string => join(home, 'desktop.json');

async function readAddress(home: string): Promise<Address> {
  try {
    const { port, token } = JSON.parse(await readFile(addressFile(home), 'utf8')) as Address;
    return Number.isInteger(port) ? { port, token } : {};
  } catch {
    return {};
  }
}

function writeAddress(home: string, address: Address): Promise<void> {
  return writeFile(addressFile(home), JSON.stringify(address), { mode: 0o600 });
}

async function askForInvite({ port, token }: Address): Promise<string | null> {
  if (!token) return null;
  const origin = `http://127.0.0.1:${port}`;
  try {
    const signal = AbortSignal.timeout(5000);
    const reply = await fetch(origin + INVITE_PATH, { method: 'POST', body: token, signal });
    const url = await reply.text();
    return reply.ok && url.startsWith(`${origin}/#`) ? url : null;
  } catch {
    return null;
  }
}

export type Instance =
  | { first: false; url: string }
  | {
      first: true;
      lastPort: number | undefined;
      publish(loopback: Loopback): Promise<void>;
      release(): Promise<void>;
    };

/** Becomes this home's one desktop app, or gets a window's address from the one that is running. */
export async function claimInstance(home: string): Promise<Instance> {
  // The other one may still be starting, or just ending.
  for (let tried = 0; tried < TRIES; tried++) {
    const unlock = tryLock(join(home, 'desktop.lock'));
    const address = await readAddress(home);
    if (unlock) {
      let { port } = address;
      await writeAddress(home, { port });
      return {
        first: true,
        lastPort: port,
        publish({ origin, token }) {
          port = Number(new URL(origin).port);
          return writeAddress(home, { port, token });
        },
        release: () => writeAddress(home, { port }).finally(unlock),
      };
    }
    const url = await askForInvite(address);
    if (url) return { first: false, url };
    await sleep(RETRY_MS);
  }
  throw new CommandError('The desktop app is running but does not answer. End it and try again.');
}
