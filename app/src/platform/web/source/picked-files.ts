import { KeepsakeError } from '@keepsake/core';
import { groupSidecars, isLitterFile, isLitterFolder } from '@keepsake/core/ports/folder-rules';
import type { OpenAsset, SourceAsset } from '@keepsake/core/ports/source';
import { pathOf, sourceError, sourceFiles, versionOf } from './assets';

export interface PickedFile {
  /** Its directory, from the picked folder's own name on. Empty for a file picked by itself. */
  folder: string;
  name: string;
  /** Null for a dropped entry that the browser could not open. */
  file: File | null;
}

/** What each use of the picker, or each drop, gave. */
export type Picks = Map<string, PickedFile[]>;

export const PICK_PREFIX = 'pick:';
const FILE_PREFIX = 'picked:';

function isLitter({ folder, name }: PickedFile): boolean {
  return isLitterFile(name) || folder.split('/').slice(1).some(isLitterFolder);
}

/** Files from a picker or a drop. The same file picked again gets the same id, and so resumes. */
export class PickedFiles {
  readonly picks: Picks = new Map();
  private readonly files = new Map<string, (File | null)[]>();
  /** Deleted from the disk since they were picked. A scan that still listed them would queue them again. */
  private readonly deleted = new WeakSet<File>();

  static holds(asset: SourceAsset): boolean {
    return asset.id.startsWith(FILE_PREFIX);
  }

  add(pickId: string, files: PickedFile[]): void {
    this.picks.set(pickId, files);
    this.assets(pickId);
  }

  clear(): void {
    this.picks.clear();
    this.files.clear();
  }

  assets(pickId: string): SourceAsset[] {
    const picked = this.picks.get(pickId);
    if (!picked) throw new KeepsakeError('source_unavailable');
    const byFolder = new Map<string, PickedFile[]>();
    for (const one of picked) {
      if (isLitter(one) || (one.file && this.deleted.has(one.file))) continue;
      if (!byFolder.has(one.folder)) byFolder.set(one.folder, []);
      byFolder.get(one.folder)!.push(one);
    }

    const taken = new Set<string>();
    return [...byFolder.values()].flatMap(groupSidecars).flatMap(({ file, sidecars }) => {
      // An empty or unreadable sidecar must not keep its photo from being backed up.
      const usable = sidecars.filter((sidecar) => sidecar.file?.size);
      const others = sidecars.filter((sidecar) => !sidecar.file?.size);
      return [[file, ...usable], ...others.map((one) => [one])].map((parts) =>
        this.assetOf(parts, taken),
      );
    });
  }

  async open(asset: SourceAsset): Promise<OpenAsset> {
    const files = this.files.get(asset.id);
    if (!files) throw new KeepsakeError('pick_again');
    if (!files.every((file) => file !== null)) throw new KeepsakeError('source_unreadable');
    const explain = (cause: unknown, file: File) => {
      const error = sourceError(cause);
      if (error.code !== 'source_missing') return error;
      this.deleted.add(file);
      // A lost sidecar is a change, and only a lost original is a loss.
      return file === files[0] ? error : new KeepsakeError('source_changed');
    };
    const isReadable = (file: File) =>
      file
        .slice(-1)
        .arrayBuffer()
        .then(Boolean, () => false);
    return {
      files: sourceFiles(files, explain),
      isUnchanged: async () => (await Promise.all(files.map(isReadable))).every(Boolean),
      close: async () => undefined,
    };
  }

  private assetOf(parts: PickedFile[], taken: Set<string>): SourceAsset {
    const { folder, name, file } = parts[0]!;
    const path = pathOf(folder, name);
    const files = parts.map((part) => part.file);
    // A picker gives no paths, so two cameras' `IMG_0001.JPG` differ only in size and time.
    const plainId = `${FILE_PREFIX}${file ? versionOf([file]) : ''}:${path}`;
    let id = plainId;
    for (let copy = 2; taken.has(id); copy++) id = `${plainId}/${copy}`;
    taken.add(id);
    this.files.set(id, files);

    const version = file ? versionOf(files as File[]) : 'unreadable';
    const asset = {
      id,
      version,
      name,
      path,
      size: file?.size,
      modifiedAt: file?.lastModified ?? 0,
    };
    const inside = folder.split('/').slice(1).join('/');
    return inside ? { ...asset, record: { folder: inside } } : asset;
  }
}
