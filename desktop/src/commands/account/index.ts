import type { Command } from 'commander';
import { addLogIn } from './log-in.ts';
import { addPassword } from './password.ts';
import { addSignUp } from './sign-up.ts';
import { addTwoFactor } from './two-factor.ts';

export function register(program: Command): void {
  addSignUp(program);
  addLogIn(program);
  addPassword(program);
  addTwoFactor(program);
}
