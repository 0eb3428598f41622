import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { describe, expect, it } from 'vitest';
import { startNode, type Running } from '../testing/command.ts';
import { temporaryFolder } from '../testing/folders.ts';

const ROOT = resolve(import.meta.dirname, '../../..');
const HAND_OVER = JSON.stringify(pathToFileURL(join(ROOT, 'bin/hand-over.mjs')));

function handOverTo(script: string, ...args: string[]): Running {
  const folder = temporaryFolder({
    'launcher.mjs': `import { handOver } from ${HAND_OVER}; handOver(process.execPath, process.argv.slice(2));`,
    'script.mjs': `import { followLauncher } from ${HAND_OVER}; followLauncher(); ${script}`,
  });
  return startNode([join(folder, 'launcher.mjs'), join(folder, 'script.mjs'), ...args]);
}

describe('handing over to another Node', () => {
  const STAY = "setInterval(() => {}, 1000); console.log('ready');";

  it('passes on arguments, output and the exit status', async () => {
    const { ended } = handOverTo('console.log(process.argv[2]); process.exitCode = 3;', 'a "b" $c');
    expect(await ended).toEqual({ status: 3, stdout: 'a "b" $c\n', stderr: '' });
  });

  it('passes on a signal, and waits for the command to wind down', async () => {
    const running = handOverTo(`process.on('SIGTERM', () => process.exit(7)); ${STAY}`);
    await expect.poll(() => running.output.stdout).toContain('ready');
    running.child.kill('SIGTERM');
    expect((await running.ended).status).toBe(7);
  });

  it('leaves no command behind when the launcher is killed', async () => {
    const running = handOverTo(STAY);
    await expect.poll(() => running.output.stdout).toContain('ready');
    running.child.kill('SIGKILL');
    // The command holds the same output open, so this waits for it to end too.
    expect((await running.ended).status).toBeNull();
  });
});

describe('the package', () => {
  it('installs the same versions of native libraries as the workspaces are tested with', () => {
    const needs = (folder: string): Record<string, string> =>
      JSON.parse(readFileSync(join(ROOT, folder, 'package.json'), 'utf8')).dependencies;
    expect({ ...needs('server'), ...needs('desktop') }).toMatchObject(needs('.'));
  });

  it('names no version that npm cannot read, which would stop an install from git', () => {
    for (const folder of ['.', 'protocol', 'core', 'server', 'desktop', 'app']) {
      expect(readFileSync(join(ROOT, folder, 'package.json'), 'utf8')).not.toMatch(
        /"(workspace|catalog):/,
      );
    }
  });
});
