import { KeepsakeError, codeOf, type AccountApi, type PhraseDraft } from '@keepsake/core';
import { answersTo, wrongPositions } from '@keepsake/core/account/phrase';
import type { Command } from 'commander';
import { withDevice } from '../../cli/device.ts';
import { CommandError } from '../../cli/failure.ts';
import { note, printResult, safe, wantsJson } from '../../cli/output.ts';
import { askText, canPrompt } from '../../cli/prompts.ts';
import { aim, askNewPassword, withTarget, type TargetOptions } from './ask.ts';

const ROWS = 12;

function phraseLines(words: string[]): string[] {
  const cell = (index: number): string => `${String(index + 1).padStart(4)}. ${words[index]}`;
  return [
    'Your recovery phrase:',
    '',
    ...Array.from({ length: ROWS }, (_, row) => cell(row).padEnd(20) + cell(row + ROWS)),
    '',
    'Write it down and keep it safe. It is shown only now. If you lose both it and your',
    'password, nobody can open your photos again.',
  ];
}

async function askWords(draft: PhraseDraft): Promise<string[]> {
  note([...phraseLines(draft.words), ''].join('\n'));
  for (;;) {
    const answers: string[] = [];
    for (const position of draft.asked) answers.push(await askText(`Word ${position}:`, ''));
    if (wrongPositions(draft, answers).length === 0) return answers;
    note('Those words do not match the phrase. Check your copy.');
  }
}

async function begin(
  account: AccountApi,
  form: Parameters<AccountApi['beginSignUp']>[0],
): Promise<PhraseDraft> {
  try {
    return await account.beginSignUp(form);
  } catch (error) {
    if (codeOf(error) !== 'address_unproved') throw error;
    const sent = `A code was sent to ${safe(form.email)}.`;
    if (!canPrompt()) throw new CommandError(`${sent} Run this again with --invite CODE.`);
    return account.beginSignUp({ ...form, invitation: await askText(`${sent} Code:`, '--invite') });
  }
}

export function addSignUp(program: Command): void {
  withTarget(program.command('signup'))
    .description('create an account and show its recovery phrase')
    .option('--invite <code>', 'an invitation: its code or its link')
    .action((options: TargetOptions & { invite?: string }, command: Command) =>
      withDevice(async ({ client: { account } }) => {
        const session = await account.session();
        if (session.name !== 'signed_out')
          throw new KeepsakeError('already_signed_in', { email: session.email });
        const email = await aim(account, options);
        const password = await askNewPassword(account, email, 'KEEPSAKE_PASSWORD');
        const draft = await begin(account, { email, password, invitation: options.invite });

        const asks = canPrompt() && !wantsJson(command);
        await account.finishSignUp(asks ? await askWords(draft) : answersTo(draft));
        printResult(command, { recoveryPhrase: draft.words.join(' ') }, () => [
          ...(asks ? [] : [...phraseLines(draft.words), '']),
          'Your account is ready. Next: keepsake backup FOLDER',
        ]);
      }),
    );
}
