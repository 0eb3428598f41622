import { partsOf, type StoredItem } from '../library/stored-item.ts';
import type { Clock } from '../ports/device.ts';
import { joinEntries, type LedgerItem } from './ledger.ts';
import { MANIFEST_STEM, manifestPieces } from './manifest.ts';
import type { NamedFile } from './names.ts';
import { Planner } from './planner.ts';
import type { Handover, OutgoingFile, Parcel } from './port.ts';
import type { Target, TargetDirectory } from './target.ts';

export interface ParcelLayout {
  handover: Handover;
  /** Year and month folders and a manifest, as in a folder. Otherwise plain names. */
  asTree: boolean;
  clock: Clock;
}

/** Starts the download at once, and resolves when its first piece has come and is authentic. */
async function started(content: AsyncIterable<Uint8Array>): Promise<AsyncIterable<Uint8Array>> {
  const rest = content[Symbol.asyncIterator]();
  let first: IteratorResult<Uint8Array> | null = await rest.next();
  const next = async (): Promise<IteratorResult<Uint8Array>> => {
    const piece = first ?? rest.next();
    first = null;
    return piece;
  };
  return { [Symbol.asyncIterator]: () => ({ next }) };
}

/** Files that go one after another to a download, the share sheet or the photo library. */
export class ParcelTarget implements Target {
  readonly filesAtOnce = 500;
  private readonly parcel: Parcel;
  private readonly layout: ParcelLayout;
  private readonly entryGroups: Uint8Array[] = [];
  private turn: Promise<unknown> = Promise.resolve();
  private added = 0;

  constructor(parcel: Parcel, layout: ParcelLayout) {
    this.parcel = parcel;
    this.layout = layout;
  }

  /** Sharing gives what the user sees, so that what an edit cropped out stays private. */
  choose(item: StoredItem, files: NamedFile[]): NamedFile[] {
    if (this.layout.handover === 'download') return files;
    const { main, motion, shown } = partsOf(item.files)!;
    const wanted = this.layout.handover === 'share' ? [shown] : [main, motion, shown];
    return files.filter(({ file }) => wanted.some((part) => part === file));
  }

  async openDirectory(directory: string): Promise<TargetDirectory> {
    const { asTree } = this.layout;
    const group = this.entryGroups.push(new Uint8Array()) - 1;
    return {
      planner: new Planner({ onDisk: [], ledger: [], hashOf: async () => null, recheck: false }),
      pathOf: (name) => (asTree ? `${directory}/${name}` : name),
      settle: async (items: LedgerItem[]) => {
        if (asTree) this.entryGroups[group] = new TextEncoder().encode(joinEntries(items));
      },
    };
  }

  async write(path: string, file: OutgoingFile): Promise<string> {
    const starting = started(file.content);
    // It is awaited in its turn.
    starting.catch(() => undefined);
    const adding = this.turn.then(async () =>
      this.parcel.add(path, { ...file, content: await starting }),
    );
    this.turn = adding.catch(() => undefined);
    await adding;
    this.added++;
    return 'sent';
  }

  async finish(): Promise<void> {
    if (this.added === 0) return this.parcel.discard();
    if (this.layout.asTree) {
      let size = 0;
      for await (const piece of manifestPieces(this.entryGroups)) size += piece.length;
      await this.parcel.add(`${MANIFEST_STEM}.json`, {
        size,
        modifiedAt: this.layout.clock.now(),
        mime: 'application/json',
        content: manifestPieces(this.entryGroups),
      });
    }
    await this.parcel.send();
  }

  async abandon(): Promise<boolean> {
    await this.parcel.discard();
    return this.layout.handover !== 'download';
  }

  async close(): Promise<void> {}
}
