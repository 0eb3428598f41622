import * as api from '@keepsake/protocol';
import type { InputOf, OutputOf, Route } from '@keepsake/protocol';

/** A `Person` or a `RawDevice`. */
export interface Account {
  call<R extends Route>(route: R, input: InputOf<R>): Promise<OutputOf<R>>;
}

/** Gives the id of the invitation that the address has received. */
export async function invite(admin: Account, email: string): Promise<string> {
  await admin.call(api.inviteToFamily, { email });
  const { family } = await admin.call(api.readFamily, {});
  return family!.invited.find((one) => one.email === email)!.id;
}

export async function admit(admin: Account, member: Account, email: string): Promise<void> {
  await member.call(api.joinFamily, { id: await invite(admin, email) });
}
