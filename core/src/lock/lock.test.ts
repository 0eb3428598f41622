import { describe, expect, test, vi } from 'vitest';
import { noise, writeFile } from '../../../testing/files.ts';
import { startRig } from '../../../testing/rig.ts';
import { TEST_PASSWORD, logInForTest } from '../account/testing/accounts.ts';
import { LOCK_SECRET } from './record.ts';

const password = { kind: 'password', password: TEST_PASSWORD } as const;
const pin = { kind: 'pin', pin: '4827' } as const;
const wrong = { kind: 'pin', pin: '0000' } as const;
const code = (promise: Promise<unknown>) =>
  promise.then(
    () => 'ok',
    (error) => error.code,
  );

/** An app with a PIN, whose one-second timers fire only on `tick`. */
async function appWithPin() {
  const rig = await startRig();
  const seconds = new Set<() => void>();
  const biometrics = { available: async () => true, recognise: vi.fn(async () => true) };
  const app = await rig.device({
    automatic: true,
    adapt(host) {
      const { now, after } = host.clock;
      host.biometrics = biometrics;
      host.clock = {
        now,
        after: (ms, task) =>
          ms === 1000 ? (seconds.add(task), () => void seconds.delete(task)) : after(ms, task),
      };
    },
  });
  function tick(count: number) {
    for (let n = 0; n < count; n++)
      for (const task of [...seconds]) if (seconds.delete(task)) task();
  }
  await app.client.lock.openVault(password);
  await app.client.lock.setPin(' 48 27 ');
  const state = () => app.client.lock.state();
  const unlock = (proof) => code(app.client.lock.unlock(proof));
  return { rig, app, biometrics, tick, state, unlock };
}

describe('the app lock', () => {
  test('refuses calls after a restart until the PIN is given, while backup goes on', async () => {
    const { rig, app, unlock } = await appWithPin();
    const camera = rig.folder();
    await app.follow(camera);
    await app.restart();
    const topics = new Set();
    app.engine.subscribe(({ topic }) => topics.add(topic));
    const told: unknown[] = [];
    app.engine.subscribe((event) => told.push(event));
    const { open } = app.host.source;
    vi.spyOn(app.host.source, 'open').mockImplementation(async (...args) => {
      told.push(await app.client.backup.status());
      return open.apply(app.host.source, args);
    });
    const { library, account, lock, backup, exports } = app.client;

    for (const call of [
      library.ids({ name: 'gallery' }),
      account.security(),
      exports.jobs(),
      backup.folders(),
      lock.openVault(pin),
      lock.turnOff(),
    ].map(code))
      expect(await call).toBe('locked');
    writeFile(camera, 'new.jpg', noise('new'));
    await backup.catchUp();
    expect(await (await rig.device()).items()).toMatchObject([{ name: 'new.jpg' }]);
    expect(topics).not.toContain('library');
    expect(told).toContainEqual(expect.objectContaining({ pending: 1 }));
    expect(JSON.stringify(told)).not.toContain('new.jpg');

    await rig.server.stop();
    expect(await unlock(pin)).toBe('ok');
    expect(await library.ids({ name: 'gallery' })).toHaveLength(1);
    expect(await code(library.ids({ name: 'hidden' }))).toBe('vault_shut');
  });

  test('keeps only a salted slow hash of the PIN, and sweeps decrypted files as it locks', async () => {
    const { app } = await appWithPin();
    const stored = async () => JSON.parse((await app.host.secrets.get(LOCK_SECRET))!).pin;
    const first = await stored();
    await app.client.lock.setPin('4827');
    expect(Object.keys(first).sort()).toEqual(['hash', 'memoryBytes', 'passes', 'salt']);
    expect(first.memoryBytes).toBeGreaterThanOrEqual(64 * 1024 * 1024);
    expect((await stored()).hash).not.toBe(first.hash);
    for (const bad of ['123', '12a4', '1'.repeat(13)])
      expect(await code(app.client.lock.setPin(bad))).toBe('invalid_pin');

    const sweep = vi.spyOn(app.host.pictures, 'sweep');
    const sweepShared = vi.spyOn(app.host.exports, 'sweep');
    await app.client.lock.lock();
    expect(sweep).toHaveBeenCalledOnce();
    expect(sweepShared).toHaveBeenCalledOnce();
  });

  test('waits 30 seconds after five wrong PINs, then twice as long each time', async () => {
    const { app, tick, state, unlock } = await appWithPin();
    await app.client.lock.lock();
    const atOnce = await Promise.all(Array.from({ length: 7 }, () => unlock(wrong)));
    expect(atOnce).toEqual([...Array(5).fill('wrong_pin'), 'pin_wait', 'pin_wait']);

    for (const seconds of [30, 60, 120]) {
      expect(await state()).toMatchObject({ locked: true, waitSeconds: seconds });
      tick(seconds - 1);
      expect(await unlock(pin)).toBe('pin_wait');
      tick(1);
      if (seconds < 120) expect(await unlock(wrong)).toBe('wrong_pin');
    }
    expect(await unlock(pin)).toBe('ok');
    await app.restart();
    await unlock(wrong);
    expect(await state()).toMatchObject({ waitSeconds: 0 });
  });

  test('lets neither a restart nor a changed clock shorten the wait', async () => {
    const { app, tick, state, unlock } = await appWithPin();
    for (let n = 0; n < 5; n++) {
      await app.restart();
      await unlock(wrong);
    }
    tick(3);
    app.clock.advance(7 * 24 * 60 * 60 * 1000);
    expect(await state()).toMatchObject({ waitSeconds: 27 });
    await app.restart();
    expect(await state()).toMatchObject({ waitSeconds: 30 });
    expect(await unlock(pin)).toBe('pin_wait');
  });

  test('counts a guess before judging it', async () => {
    const { app, unlock } = await appWithPin();
    let counted;
    vi.spyOn(app.host.crypto, 'stretchPassword').mockImplementationOnce(async () => {
      counted = JSON.parse((await app.host.secrets.get(LOCK_SECRET))!).failedAttempts;
      return new Uint8Array(32);
    });
    await unlock(wrong);
    expect(counted).toBe(1);
  });

  test('locks once the app has been away for the delay, or the clock was set back', async () => {
    const { app, unlock } = await appWithPin();
    const { lock } = app.client;
    async function lockedAfter(ms: number, errand = false) {
      await unlock(pin);
      await lock.leave(errand);
      app.clock.advance(ms);
      return (await lock.arrive()).locked;
    }
    await lock.setOptions({ autoLockSeconds: 300 });
    expect(await lockedAfter(200_000)).toBe(false);
    expect(await lockedAfter(300_000)).toBe(true);
    expect(await lockedAfter(-3_600_000)).toBe(true);

    await unlock(pin);
    await lock.openVault(pin);
    await lock.setOptions({ autoLockSeconds: 0 });
    expect(await lockedAfter(0)).toBe(true);
    expect(await lockedAfter(20_000, true)).toBe(false);
    expect(await lockedAfter(60_000, true)).toBe(true);
  });

  test('takes biometrics only when chosen, through one prompt, and falls back to the PIN', async () => {
    const { app, biometrics, state, unlock } = await appWithPin();
    const face = { kind: 'biometric' };
    expect(await unlock(face)).toBe('biometrics_failed');
    await app.client.lock.setOptions({ mode: 'biometric' });
    await app.restart();

    biometrics.recognise.mockResolvedValueOnce(false);
    expect(await unlock(face)).toBe('biometrics_failed');
    expect(await state()).toMatchObject({ locked: true });
    expect(await unlock(pin)).toBe('ok');

    await app.client.lock.lock();
    expect(await Promise.all([unlock(face), unlock(face)])).toEqual(['ok', 'ok']);
    expect(biometrics.recognise).toHaveBeenCalledTimes(2);
  });

  test('is reset by the password, offline and during a wait', async () => {
    const { rig, app, state, unlock } = await appWithPin();
    await app.restart();
    await rig.server.stop();
    for (let n = 0; n < 5; n++) await unlock(wrong);
    expect(await code(app.client.lock.reset('not the password'))).toBe('wrong_password');
    expect(await state()).toMatchObject({ locked: true, waitSeconds: 30 });
    await app.client.lock.reset(TEST_PASSWORD);
    await app.restart();
    expect(await state()).toMatchObject({ mode: 'none', locked: false, waitSeconds: 0 });
  });

  test('cannot be changed without proof, and is gone after signing out', async () => {
    const { rig, app, state } = await appWithPin();
    const { lock, account } = app.client;
    await lock.shutVault();
    for (const change of [
      lock.setPin('1111'),
      lock.setOptions({ mode: 'biometric' }),
      lock.turnOff(),
    ].map(code))
      expect(await change).toBe('vault_shut');

    await lock.lock();
    await account.logOut();
    await logInForTest(app.client, { serverUrl: rig.server.url, email: 'owner@example.com' });
    expect(await state()).toMatchObject({ mode: 'none', locked: false });
  });
});
