import { randomBytes } from 'node:crypto';
import { ServerApi } from '@keepsake/core/server-api';
import {
  PASSWORD_COST,
  addPasskey,
  beginPasskey,
  beginTotp,
  confirmTotp,
  finishLogIn,
  finishProof,
  logIn,
  prove,
  readSecurity,
  signUp,
  type InputOf,
  type Knowledge,
  type KeepsakeError,
  type Route,
} from '@keepsake/protocol';
import { onTestFinished } from 'vitest';
import { startStandIn, type StandIn, type StandInOptions } from '../../testing/stand-in.ts';
import { newId } from '../secrets.ts';
import { nextCode } from './authenticator.ts';
import type { SecurityKey } from './security-key.ts';

export const random = (bytes = 32) => randomBytes(bytes).toString('base64url');

/** A server whose clock stands at the start of a time step until a test moves it. */
export async function serverForTest(options?: StandInOptions): Promise<StandIn> {
  const server = await startStandIn(options);
  server.clock.set(Date.UTC(2030, 0, 1));
  onTestFinished(() => server.close());
  return server;
}

export function connect(server: StandIn, token?: string, extra: Record<string, string> = {}) {
  return new ServerApi({
    serverUrl: server.url,
    token: () => token ?? null,
    async transport({ url, method, headers, body }) {
      const reply = await fetch(url, {
        method,
        headers: { connection: 'close', ...headers, ...extra },
        body: body && Buffer.concat(body),
      });
      return { status: reply.status, body: new Uint8Array(await reply.arrayBuffer()) };
    },
  });
}

/** `ok`, or the code of the refusal. */
export function outcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    (error: KeepsakeError) => error.code ?? Promise.reject(error),
  );
}

export async function tally(calls: Promise<unknown>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const code of await Promise.all(calls.map(outcome))) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

export function newPasswordLock() {
  return { salt: random(16), ...PASSWORD_COST, loginKey: random(), wrappedMaster: random(72) };
}

export function newPhraseLock() {
  return { recoveryProof: random(), wrappedMaster: random(72) };
}

/** The server cannot tell real keys from random bytes, so these tests need no Argon2id. */
export function newSignUp(email: string, invitation?: string): InputOf<typeof signUp> {
  return {
    email,
    invitation,
    accountId: newId(),
    password: newPasswordLock(),
    phrase: newPhraseLock(),
    wrappedSeeds: random(104),
    sealingKey: random(),
    signingKey: random(),
  };
}

/** One account, driven through the protocol alone. */
export class Person {
  readonly server: StandIn;
  readonly form: InputOf<typeof signUp>;
  readonly token: string;
  secret = '';
  backupCodes: string[] = [];

  constructor(server: StandIn, form: InputOf<typeof signUp>, token: string) {
    this.server = server;
    this.form = form;
    this.token = token;
  }

  static async signUp(server: StandIn, email = 'ada@example.com', invitation?: string) {
    const form = newSignUp(email, invitation);
    return new Person(server, form, (await connect(server).call(signUp, form)).token);
  }

  static async withTwoFactor(server: StandIn, email?: string) {
    const person = await Person.signUp(server, email);
    await person.turnOnTwoFactor();
    return person;
  }

  get password(): Knowledge {
    return { loginKey: this.form.password.loginKey };
  }

  get phrase(): Knowledge {
    return { recoveryProof: this.form.phrase.recoveryProof };
  }

  call<R extends Route>(route: R, input: InputOf<R>, headers?: Record<string, string>) {
    return connect(this.server, this.token, headers).call(route, input);
  }

  logIn(known = this.password, from?: string) {
    const input = { email: this.form.email, ...known };
    return this.call(logIn, input, from ? { 'x-forwarded-for': from } : {});
  }

  async challenge(known = this.password, from?: string) {
    const reply = await this.logIn(known, from);
    if (reply.state !== 'challenged') throw new Error('No second factor was asked for');
    return reply;
  }

  answer({ challenge }: { challenge: string }, code: string) {
    return this.call(finishLogIn, { challenge, factor: { code } });
  }

  async logInWithCode(code = this.nextCode()) {
    return this.answer(await this.challenge(), code);
  }

  /** The token of one more device. */
  async newSession() {
    const reply = await this.logIn();
    return (reply.state === 'admitted' ? reply : await this.answer(reply, this.nextCode())).token;
  }

  nextCode() {
    return nextCode(this.server.clock, this.secret);
  }

  async ticket() {
    const reply = await this.call(prove, this.password);
    if (reply.state === 'proved') return reply.ticket;
    const answer = { challenge: reply.challenge, factor: { code: this.nextCode() } };
    return (await this.call(finishProof, answer)).ticket;
  }

  async turnOnTwoFactor() {
    this.secret = (await this.call(beginTotp, { ticket: await this.ticket() })).secret;
    this.backupCodes = (await this.call(confirmTotp, { code: this.nextCode() })).backupCodes;
  }

  async addPasskey(key: SecurityKey, id = newId()) {
    const { options } = await this.call(beginPasskey, { ticket: await this.ticket() });
    const input = { id, name: random(48), passkey: key.create(options.challenge) };
    await this.call(addPasskey, input, { origin: key.origin });
    return id;
  }

  security() {
    return this.call(readSecurity, {});
  }
}

export async function isSignedIn(server: StandIn, token: string): Promise<boolean> {
  return (await outcome(connect(server, token).call(readSecurity, {}))) === 'ok';
}
