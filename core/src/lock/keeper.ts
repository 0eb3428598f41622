import { KeepsakeError } from '@keepsake/protocol';
import { Mutex } from 'async-mutex';
import { isPassword } from '../account/password-check.ts';
import type { AccountScope } from '../scope.ts';
import type { LockOptions, LockProof } from './api.ts';
import {
  LOCK_SECRET,
  afterWrongPin,
  hashPin,
  isPin,
  lockOptions,
  lockRecord,
  pinDigits,
  type LockRecord,
} from './record.ts';

const DEFAULT_OPTIONS: LockOptions = { mode: 'pin', autoLockSeconds: 60 };
/** A restart repeats at most this much of a wait. */
const SAVE_EVERY_SECONDS = 10;

type Scope = Pick<AccountScope, 'host' | 'keys' | 'signal'>;

/** Keeps the lock's record, and judges each proof against it. */
export class Keeper {
  record: LockRecord | null = null;
  private readonly scope: Scope;
  private readonly onChange: () => void;
  private readonly turn = new Mutex();
  private prompt: Promise<void> | null = null;
  private stopCounting = (): void => undefined;

  constructor(scope: Scope, onChange: () => void) {
    this.scope = scope;
    this.onChange = onChange;
  }

  async load(): Promise<void> {
    const stored = await this.scope.host.secrets.get(LOCK_SECRET);
    this.show(stored === null ? null : lockRecord.parse(JSON.parse(stored)));
  }

  /** Resolves if the proof is good, and otherwise throws why not. */
  check(proof: LockProof): Promise<void> {
    if (proof.kind === 'pin') return this.turn.runExclusive(() => this.checkPin(proof.pin));
    if (proof.kind === 'password') return this.checkPassword(proof.password);
    // The system cancels one prompt when another is asked for, so callers share it.
    return (this.prompt ??= this.checkBiometrics().finally(() => (this.prompt = null)));
  }

  async setPin(typed: string): Promise<void> {
    const pin = await hashPin(this.scope.host.crypto, pinDigits(typed));
    await this.change((record) => ({
      ...(record ?? DEFAULT_OPTIONS),
      pin,
      failedAttempts: 0,
      waitSeconds: 0,
    }));
  }

  async setOptions(wanted: Partial<LockOptions>): Promise<void> {
    const options = lockOptions.safeParse({ ...this.required(), ...wanted });
    if (!options.success) throw new KeepsakeError('bad_request');
    if (wanted.mode === 'biometric' && !(await this.scope.host.biometrics?.available()))
      throw new KeepsakeError('unsupported');
    await this.change((record) => record && { ...record, ...options.data });
  }

  turnOff(): Promise<void> {
    return this.change(() => null);
  }

  async close(): Promise<void> {
    await this.turn.waitForUnlock();
    this.stopCounting();
  }

  private required(): LockRecord {
    if (!this.record) throw new KeepsakeError('no_pin');
    if (this.record.waitSeconds > 0) throw new KeepsakeError('pin_wait');
    return this.record;
  }

  private async checkPin(typed: string): Promise<void> {
    const record = this.required();
    const digits = pinDigits(typed);
    // Counted before it is judged, so that ending the app mid-way gives no free guess.
    const failed = afterWrongPin(record);
    await this.store(failed);
    let next = failed;
    try {
      if (!(await isPin(this.scope.host.crypto, digits, record.pin)))
        throw new KeepsakeError('wrong_pin');
      next = { ...record, failedAttempts: 0 };
      await this.store(next);
    } finally {
      this.show(next);
    }
  }

  private async checkPassword(password: string): Promise<void> {
    const { host, keys } = this.scope;
    if (!(await isPassword(host, keys.accountId, password)))
      throw new KeepsakeError('wrong_password');
    await this.forgive();
  }

  private async checkBiometrics(): Promise<void> {
    const isOn = this.required().mode === 'biometric';
    if (!isOn || !(await this.scope.host.biometrics?.recognise()))
      throw new KeepsakeError('biometrics_failed');
    await this.forgive();
  }

  private async forgive(): Promise<void> {
    if (this.record?.failedAttempts)
      await this.change((record) => record && { ...record, failedAttempts: 0, waitSeconds: 0 });
  }

  private change(next: (record: LockRecord | null) => LockRecord | null): Promise<void> {
    return this.turn.runExclusive(async () => {
      const record = next(this.record);
      await this.store(record);
      this.show(record);
    });
  }

  private async store(record: LockRecord | null): Promise<void> {
    const { host, signal } = this.scope;
    // A write after sign-out would bring the lock back for the next account.
    if (signal.aborted) throw new KeepsakeError('cancelled');
    if (record) await host.secrets.set(LOCK_SECRET, JSON.stringify(record));
    else await host.secrets.remove(LOCK_SECRET);
  }

  /** A wait is served a second at a time, since a phone's long timers follow its clock. */
  private show(record: LockRecord | null): void {
    this.record = record;
    this.stopCounting();
    if (record?.waitSeconds && !this.scope.signal.aborted) {
      this.stopCounting = this.scope.host.clock.after(1000, () => {
        const waitSeconds = record.waitSeconds - 1;
        this.show({ ...record, waitSeconds });
        // If it cannot be saved, a restart only waits for longer.
        if (waitSeconds % SAVE_EVERY_SECONDS === 0)
          this.turn.runExclusive(() => this.store(this.record)).catch(() => undefined);
      });
    }
    this.onChange();
  }
}
