import { KeepsakeError } from '@keepsake/core';
import type { OpenAsset, SourceAsset } from '@keepsake/core/ports/source';
import { sourceError, sourceFiles, versionOf } from './assets';
import type { Locator } from './scan-directory';

/** Opens an asset's files once they have been left alone for `settleMs`. */
export async function openInDirectory(
  root: FileSystemDirectoryHandle,
  asset: SourceAsset,
  settleMs: number,
): Promise<OpenAsset> {
  const { trail, names } = asset.locator as Locator;
  if (names.length === 0) throw new KeepsakeError('source_unreadable');

  async function look(): Promise<File[]> {
    let directory = root;
    for (const name of trail) directory = await directory.getDirectoryHandle(name);
    const files: File[] = [];
    for (const name of names) {
      try {
        files.push(await (await directory.getFileHandle(name)).getFile());
      } catch (error) {
        // A lost sidecar is a change, and only a lost original is a loss.
        if (files.length === 0) throw error;
      }
    }
    if (versionOf(files) !== asset.version) throw new KeepsakeError('source_changed');
    return files;
  }

  async function explain(cause: unknown): Promise<KeepsakeError> {
    const inReach = await root
      .keys()
      .next()
      .then(Boolean, () => false);
    if (!inReach) return new KeepsakeError('source_unavailable', {}, { cause });
    // The browser gives one error for a changed file and for one that it may not read.
    return look().then(() => sourceError(cause), sourceError);
  }

  try {
    let files = await look();
    const quietMs = Date.now() - Math.max(...files.map((file) => file.lastModified));
    // A time far ahead comes from a wrong clock, such as a camera's, and says nothing.
    if (Math.abs(quietMs) < settleMs) {
      await new Promise((resolve) => setTimeout(resolve, settleMs - Math.max(0, quietMs)));
      files = await look();
    }
    return {
      files: sourceFiles(files, explain),
      isUnchanged: () => look().then(Boolean, () => false),
      close: async () => undefined,
    };
  } catch (cause) {
    throw await explain(cause);
  }
}
