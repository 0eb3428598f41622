import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

const TICKET_LIFE_MS = 120_000;

export const newSecret = (): string => randomBytes(32).toString('base64url');

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

/**
 * Decides who may reach the engine. A window's address is on the browser's command line, where any
 * user of the computer can read it, so it holds a ticket that works once rather than the token.
 */
export class Admission {
  readonly token = newSecret();
  private readonly tickets = new Map<string, number>();
  private readonly now: () => number;

  constructor(now: () => number = Date.now) {
    this.now = now;
  }

  newTicket(): string {
    const ticket = newSecret();
    this.tickets.set(ticket, this.now() + TICKET_LIFE_MS);
    return ticket;
  }

  redeem(ticket: string): boolean {
    const isGood = (this.tickets.get(ticket) ?? 0) > this.now();
    this.tickets.delete(ticket);
    return isGood;
  }

  accepts(token: unknown): boolean {
    return typeof token === 'string' && timingSafeEqual(digest(token), digest(this.token));
  }
}
