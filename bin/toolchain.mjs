// Node 24 and Bun, fetched from the npm registry. This file must run on Node 20.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const NODE_VERSION = '24.24.0';
const BUN_VERSION = '1.5.0';

export const root = dirname(dirname(fileURLToPath(import.meta.url)));
export const nodeIsRecent = Number.parseInt(process.versions.node, 10) >= 24;

const onWindows = process.platform === 'win32';

export function cacheFolder() {
  const { LOCALAPPDATA, XDG_CACHE_HOME } = process.env;
  if (onWindows && LOCALAPPDATA) return join(LOCALAPPDATA, 'keepsake', 'Cache');
  if (process.platform === 'darwin') return join(homedir(), 'Library', 'Caches', 'keepsake');
  return join(XDG_CACHE_HOME || join(homedir(), '.cache'), 'keepsake');
}

/** A new folder beside the package, or in the user's cache where the package is read-only. */
function stagingFolder(parents) {
  const [parent, ...others] = parents;
  try {
    mkdirSync(parent, { recursive: true });
    return mkdtempSync(join(parent, 'partial-'));
  } catch (error) {
    if (others.length === 0) throw error;
    return stagingFolder(others);
  }
}

function npmInstall(spec, folder) {
  // Bun's own install script puts its executable in place.
  writeFileSync(join(folder, 'package.json'), '{"private":true,"allowScripts":{"bun":true}}');
  // An npm that started this script passes on settings which are meant for its own install.
  const flags = ['--prefix=.', '--global=false', '--location=project', '--dry-run=false'];
  flags.push('--ignore-scripts=false', '--include=optional', '--no-audit', '--no-fund');
  const command = ['npm', 'install', spec, ...flags, '--loglevel=error'].join(' ');
  const result = spawnSync(command, { cwd: folder, shell: true, encoding: 'utf8' });
  return result.error?.message ?? result.stderr;
}

function tool(name, version, executable) {
  const parents = [join(root, '.toolchain'), join(cacheFolder(), 'toolchain')];
  const folderIn = (parent) => join(parent, `${name}-${version}`);
  const fileIn = (folder) => join(folder, 'node_modules', name, executable);
  const found = parents.map(folderIn).map(fileIn).find(existsSync);
  if (found) return found;

  console.error(`Fetching ${name} ${version} from the npm registry. This happens once.`);
  const staging = stagingFolder(parents);
  const folder = folderIn(dirname(staging));
  try {
    const complaint = npmInstall(`${name}@${version}`, staging);
    const works = spawnSync(fileIn(staging), ['--version']).status === 0;
    if (!works) throw new Error(`${name} ${version} could not be installed.\n${complaint}`);
    renameSync(staging, folder);
  } catch (error) {
    // Another command may have got there first.
    if (!existsSync(fileIn(folder))) throw error;
  } finally {
    rmSync(staging, { recursive: true, force: true });
  }
  return fileIn(folder);
}

/** The path of a Node that can load the native libraries, which crash on Node 20. */
export function findNode() {
  if (nodeIsRecent) return process.execPath;
  const { platform, arch } = process;
  if (onWindows) return tool(`node-win-${arch}`, NODE_VERSION, 'bin/node.exe');
  const prefix = platform === 'darwin' && arch === 'arm64' ? 'node-bin' : 'node';
  return tool(`${prefix}-${platform}-${arch}`, NODE_VERSION, 'bin/node');
}

/** The package gives its executable this name on every system. */
export function findBun() {
  return tool('bun', BUN_VERSION, 'bin/bun.exe');
}
