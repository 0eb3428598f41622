import { expect, onTestFinished, test } from 'vitest';
import { runCampaign } from './campaign.ts';
import { FAULTS } from './saboteur.ts';
import { Stage } from './stage.ts';

// Filling a disk takes Linux's tmpfs or prlimit.
test.runIf(process.platform === 'linux')(
  'kills, cuts, repeats and full disks lose nothing, double nothing and leave no orphan',
  { timeout: 600_000 },
  async () => {
    const stage = new Stage(true);
    onTestFinished(() => stage.close());
    const { faults } = await runCampaign(stage, { seed: 'short', faults: 3 * FAULTS.length });
    expect(new Set(faults.map(({ fault }) => fault))).toEqual(new Set(FAULTS));
  },
);
