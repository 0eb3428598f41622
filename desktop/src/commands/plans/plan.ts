import type { Entitlement } from '@keepsake/core';
import type { Command } from 'commander';
import { withDevice } from '../../cli/device.ts';
import { printResult, safe } from '../../cli/output.ts';
import { confirmOnTerminal } from '../../cli/prompts.ts';
import { describePlan } from './describe.ts';

function howToChange({ canPurchase }: Entitlement): string {
  return canPurchase
    ? 'Choose one with `keepsake plan buy PLAN`. No payment is taken.'
    : "Ask the server's operator for one.";
}

export function addPlan(program: Command): void {
  const plan = program.command('plan').description('show or change the plan');

  plan
    .command('show', { isDefault: true })
    .description("show the account's plan, and those on offer")
    .action((_options: object, command: Command) =>
      withDevice(async ({ client: { billing } }) => {
        const [entitlement, plans] = await Promise.all([billing.restore(), billing.listPlans()]);
        printResult(command, { ...entitlement, plans }, () => [
          `Plan      ${describePlan(entitlement)}`,
          `On offer  ${safe(plans.map(({ id }) => id).join(', '))}`,
          ...(entitlement.isReadOnly ? ['You can view, export and delete, but not back up.'] : []),
          howToChange(entitlement),
        ]);
      }),
    );

  plan
    .command('buy')
    .description('take a plan, without payment; a public server refuses')
    .argument('<plan>', 'such as 200GB')
    .action((planId: string, _options: object, command: Command) =>
      withDevice(async ({ client: { billing } }) => {
        if ((await billing.currentEntitlement()).familyRole === 'member') {
          await confirmOnTerminal('A plan of your own takes you out of the family. Go on?');
        }
        const entitlement = await billing.purchase(planId);
        const text = `Your plan is now ${describePlan(entitlement)}. No payment was taken.`;
        printResult(command, entitlement, () => text);
      }),
    );
}
