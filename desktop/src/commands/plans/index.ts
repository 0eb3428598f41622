import type { Command } from 'commander';
import { addDeleteAccount } from './delete-account.ts';
import { addFamily } from './family.ts';
import { addPlan } from './plan.ts';
import { addSupport } from './support.ts';

export function register(program: Command): void {
  addPlan(program);
  addFamily(program);
  addSupport(program);
  addDeleteAccount(program);
}
