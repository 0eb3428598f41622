// Runs a Node script as if it were this process. This file must run on Node 20.
import { spawn } from 'node:child_process';

const MARK = 'KEEPSAKE_HANDED_OVER';
const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Passes signals on to the script, and ends the way that it ends. */
export function handOver(node, args, env = process.env) {
  const child = spawn(node, args, {
    stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
    env: { ...env, [MARK]: '1' },
  });
  for (const name of SIGNALS) process.on(name, () => child.kill(name));
  child.on('error', (error) => {
    console.error(`keepsake: ${node} could not be started. ${error.message}`);
    process.exit(1);
  });
  child.on('exit', (status, signal) => {
    if (!signal) process.exit(status);
    process.exitCode = 1;
    process.removeAllListeners(signal);
    process.kill(process.pid, signal);
  });
}

/** SIGKILL cannot be passed on, so the script watches for its launcher to vanish. */
export function followLauncher() {
  if (!process.env[MARK]) return;
  delete process.env[MARK];
  const die = () => process.kill(process.pid, 'SIGKILL');
  if (!process.connected) die();
  process.on('disconnect', die);
  process.channel.unref();
}
