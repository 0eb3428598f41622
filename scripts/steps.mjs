// Runs named steps with the project's toolchain, and says how long each took.
import { spawn } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { findNode, root } from '../bin/toolchain.mjs';

export const node = findNode();

// Windows spells it `Path`.
const pathName = Object.keys(process.env).find((name) => /^path$/i.test(name)) ?? 'PATH';
export const env = {
  ...process.env,
  [pathName]: [dirname(node), process.env[pathName]].join(delimiter),
  EXPO_NO_TELEMETRY: '1',
  // Installing runs the `prepare` script, which must then not install again.
  KEEPSAKE_IN_STEP: '1',
};

function execute({ command, cwd = '.', live }) {
  const [file, ...args] = command;
  const stdio = live ? 'inherit' : ['ignore', 'pipe', 'pipe'];
  const child = spawn(file, args, { cwd: join(root, cwd), env, stdio });
  const output = [];
  child.stdout?.on('data', (piece) => output.push(piece));
  child.stderr?.on('data', (piece) => output.push(piece));
  return new Promise((resolve) => {
    child.on('error', (error) => resolve({ passed: false, output: error.message }));
    child.on('close', (status) => resolve({ passed: status === 0, output: Buffer.concat(output) }));
  });
}

export function summary({ name, passed, seconds }) {
  return `${passed ? 'ok    ' : 'FAILED'} ${name.padEnd(16)} ${seconds.toFixed(1).padStart(6)} s`;
}

/**
 * A step is `{ name, command, cwd?, live?, obstacle? }`. Its output is shown if it fails or is
 * `live`. If `obstacle()` gives a reason, the step fails with that and does not start.
 */
export async function runStep(step) {
  const started = performance.now();
  const obstacle = step.obstacle?.();
  const { passed, output } = obstacle ? { passed: false, output: obstacle } : await execute(step);
  const result = { name: step.name, passed, seconds: (performance.now() - started) / 1000 };
  console.error(passed ? summary(result) : `${summary(result)}\n${output}`);
  return result;
}

/** Starts the steps in order, as many at once as there are cores. */
export async function runSideBySide(steps) {
  const waiting = [...steps];
  const results = [];
  async function work() {
    while (waiting.length > 0) results.push(await runStep(waiting.shift()));
  }
  await Promise.all(Array.from({ length: Math.min(4, availableParallelism()) }, work));
  return results;
}

/** Ends the process if any step failed. */
export function insist(...results) {
  if (results.some(({ passed }) => !passed)) process.exit(1);
}
