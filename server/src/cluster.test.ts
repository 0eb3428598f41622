import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import * as protocol from '@keepsake/protocol';
import { TOTP } from 'otpauth';
import { expect, onTestFinished, test } from 'vitest';
import { logInForTest, signUpForTest } from '../../core/src/account/testing/accounts.ts';
import { Device, type DeviceOptions } from '../../testing/rig.ts';
import { serve, startNginx } from './testing/processes.ts';
import { RawDevice, RawFile, noise } from './testing/raw-device.ts';
import { temporaryFolder } from './testing/set-up.ts';
import { hasServices, newStack } from './testing/stack.ts';

const MIB = 1024 * 1024;

/** Two processes that start at the same moment on one empty database and one bucket. */
async function startPair() {
  const { settings, drop } = await newStack();
  onTestFinished(drop);
  const env = {
    KEEPSAKE_DATABASE: settings.database,
    KEEPSAKE_LOCATION: settings.locations.join(),
    KEEPSAKE_SERVER_KEY: noise(32),
    KEEPSAKE_FREE_QUOTA: '20MB',
  };
  const start = () => serve(['--data', temporaryFolder()], env);
  return Promise.all([start(), start()]);
}

async function startDevice(options: DeviceOptions = {}): Promise<Device> {
  const device = new Device(temporaryFolder(), options);
  await device.start();
  onTestFinished(() => device.stop());
  return device;
}

test.skipIf(!hasServices)(
  'behind nginx, a backup finishes though one of two servers is killed',
  async () => {
    const [doomed, survivor] = await startPair();
    const account = {
      serverUrl: await startNginx([doomed.url, survivor.url]),
      email: 'a@example.com',
    };
    const folder = temporaryFolder();
    writeFileSync(join(folder, 'video.mp4'), randomBytes(12 * MIB));
    for (let index = 0; index < 30; index++)
      writeFileSync(join(folder, `${index}.jpg`), randomBytes(100_000));

    let parts = 0;
    const sender = await startDevice({
      adapt(host) {
        const { transport } = host;
        host.transport = async (request) => {
          const reply = await transport(request);
          if (request.content && reply.status === 200 && ++parts === 5)
            doomed.process.kill('SIGKILL');
          return reply;
        };
      },
    });
    await signUpForTest(sender.client, account);
    const other = await startDevice();
    await logInForTest(other.client, account);

    // A file whose reply died with the server is found there on the next try, and so is linked.
    const { uploaded, linked, failed } = await sender.backUp(folder);
    expect([uploaded + linked, failed]).toEqual([31, []]);
    expect(doomed.process.killed).toBe(true);
    expect(await other.items()).toHaveLength(31);
    expect(await other.client.verify.run()).toMatchObject({ checked: 31, damaged: [] });
  },
);

test.skipIf(!hasServices)(
  'sync, quota and the limit on wrong codes hold across two servers',
  async () => {
    const urls = (await startPair()).map(({ url }) => url);
    const owner = await RawDevice.signUp(urls[0]!);
    const via = (index: number): RawDevice =>
      Object.assign(new RawDevice(''), owner, { url: urls[index % 2] });

    const files = Array.from({ length: 30 }, () => new RawFile(MIB));
    let uploading = true;
    const uploads = Promise.all(files.map((file, index) => via(index).store(file))).finally(
      () => (uploading = false),
    );
    const seen: protocol.Entry[] = [];
    for (let turn = 0, last = false; !last; turn++) {
      last = !uploading;
      seen.push(...(await via(turn).changes(owner.libraryId, seen.at(-1)?.changedAt)));
    }
    const results = (await uploads).flat();
    const stored = files.filter((_, index) => results[index] === 'stored');
    expect(stored).toHaveLength(20);
    expect(seen.map(({ itemId }) => itemId).sort()).toEqual(
      stored.map(({ itemId }) => itemId).sort(),
    );
    expect(await owner.usage()).toMatchObject({ usedBytes: 20 * MIB, reservedBytes: 0 });

    const { loginKey } = owner.password;
    const { ticket } = (await owner.call(protocol.prove, { loginKey })) as protocol.Proved;
    const { secret } = await via(0).call(protocol.beginTotp, { ticket });
    await via(1).call(protocol.confirmTotp, { code: new TOTP({ secret }).generate() });
    const logIn = () => owner.call(protocol.logIn, { email: owner.email, loginKey });
    const { challenge } = (await logIn()) as protocol.Challenged;
    const factor = { code: new TOTP({ secret }).generate({ timestamp: 0 }) };
    const guesses = Array.from({ length: 12 }, (_, index) =>
      via(index)
        .call(protocol.finishLogIn, { challenge, factor })
        .catch((error) => error.code),
    );
    expect((await Promise.all(guesses)).filter((code) => code === 'wrong_code')).toHaveLength(5);
    expect(((await logIn()) as protocol.Challenged).retryAfterSeconds).toBeGreaterThan(0);
  },
);
