import type { Client } from '../../client.ts';
import { answersTo } from '../phrase.ts';

export const TEST_PASSWORD = 'quiet lantern orbits the marmalade';

export interface TestAccount {
  serverUrl: string;
  email: string;
  password?: string;
}

/** Signs up as a user would, and gives the recovery phrase. */
export async function signUpForTest(
  { account }: Pick<Client, 'account'>,
  { serverUrl, email, password = TEST_PASSWORD }: TestAccount,
): Promise<{ recoveryPhrase: string }> {
  await account.chooseServer(serverUrl);
  const draft = await account.beginSignUp({ email, password });
  await account.finishSignUp(answersTo(draft));
  return { recoveryPhrase: draft.words.join(' ') };
}

export async function logInForTest(
  { account }: Pick<Client, 'account'>,
  { serverUrl, email, password = TEST_PASSWORD, code }: TestAccount & { code?: string },
): Promise<void> {
  await account.chooseServer(serverUrl);
  const step = await account.logIn({ email, password });
  if (step.name === 'second_factor') await account.giveSecondFactor({ code: code ?? '' });
}
