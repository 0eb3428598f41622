import { onTestFinished, test } from 'vitest';
import { runCampaign } from './campaign.ts';
import { Stage } from './stage.ts';

// Filling a disk takes Linux's tmpfs or prlimit.
test.runIf(process.platform === 'linux')(
  'kills, cuts, repeats and full disks lose nothing, double nothing and leave no orphan',
  { timeout: 600_000 },
  async () => {
    const stage = new Stage(true);
    onTestFinished(() => stage.close());
    await runCampaign(stage, { seed: 'short', faults: 24 });
  },
);
