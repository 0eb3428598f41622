import { KeepsakeError } from '@keepsake/protocol';
import { hashContent, readPieces, readWhole, type Hashing } from './hashing.ts';
import { decodeLedger, encodeLedger, entriesOf, joinEntries, type LedgerItem } from './ledger.ts';
import { MANIFEST_STEM, manifestPieces } from './manifest.ts';
import { fold, numbered, type NamedFile } from './names.ts';
import { Planner } from './planner.ts';
import { STATE_DIRECTORY, type ExportFolder, type OutgoingFile } from './port.ts';
import type { Target, TargetDirectory } from './target.ts';

const LEDGERS = `${STATE_DIRECTORY}/months`;
const LEDGER_NAME = /^(Hidden-)?\d{4}-\d\d$/;
/** The hashes of the last two manifests that an export set out to write. */
const MANIFEST_HASHES = `${STATE_DIRECTORY}/manifest-hashes`;
/** Ledgers are kept in memory up to this size, which spares most exports from reading them back. */
const KEPT_LEDGER_BYTES = 16 * 1024 * 1024;

export interface FolderOptions {
  crypto: Hashing;
  recheck: boolean;
  signal: AbortSignal;
}

/** A folder that is reconciled with the library: only what it lacks is written. */
export class FolderTarget implements Target {
  readonly filesAtOnce: number;
  private readonly folder: ExportFolder;
  private readonly options: FolderOptions;
  private readonly kept = new Map<string, Uint8Array>();
  private keptBytes = 0;
  private ledgerNames?: Promise<string[]>;

  constructor(folder: ExportFolder, options: FolderOptions) {
    this.folder = folder;
    this.options = options;
    this.filesAtOnce = folder.filesAtOnce;
  }

  choose(_: unknown, files: NamedFile[]): NamedFile[] {
    return files;
  }

  async openDirectory(directory: string): Promise<TargetDirectory> {
    const ledgerName = directory.replace(/\//g, '-');
    const pathOf = (name: string): string => `${directory}/${name}`;
    const hasLedger = (await (this.ledgerNames ??= this.listLedgers())).includes(ledgerName);
    const text = hasLedger ? await this.readText(`${LEDGERS}/${ledgerName}`) : '';
    const ledger = decodeLedger(text);
    const planner = new Planner({
      onDisk: await this.folder.list(directory),
      ledger,
      hashOf: (name) => this.hashOf(pathOf(name)),
      recheck: this.options.recheck,
    });
    const settle = async (items: LedgerItem[]): Promise<void> => {
      // An item that this run left out stays on record for as long as it has a file here.
      const remaining = ledger.filter(({ files }) =>
        files.some(({ name }) => planner.hasFile(name)),
      );
      const merged = new Map([...remaining, ...items].map((item) => [item.id, item]));
      const all = [...merged.values()];
      const next = encodeLedger(all);
      const bytes = new TextEncoder().encode(next);
      if (next !== text) await this.folder.replace(`${LEDGERS}/${ledgerName}`, [bytes]);
      this.keptBytes += bytes.length;
      if (this.keptBytes > KEPT_LEDGER_BYTES) return;
      this.kept.set(ledgerName, new TextEncoder().encode(joinEntries(all)));
    };
    return { planner, pathOf, settle };
  }

  write(path: string, file: OutgoingFile): Promise<string> {
    return this.folder.create(path, file);
  }

  async finish(): Promise<void> {
    await this.writeManifest();
    await this.folder.flush();
  }

  async abandon(): Promise<boolean> {
    // The report already says that the export is incomplete, and why.
    await this.folder.flush().catch(() => undefined);
    return true;
  }

  close(): Promise<void> {
    return this.folder.close();
  }

  private async listLedgers(): Promise<string[]> {
    const entries = await this.folder.list(LEDGERS);
    return entries
      .map(({ name }) => name)
      .filter((name) => LEDGER_NAME.test(name))
      .sort();
  }

  private async readText(path: string): Promise<string> {
    return new TextDecoder().decode(await readWhole(this.folder, path));
  }

  private async hashOf(path: string): Promise<string | null> {
    const { folder } = this;
    const { crypto, signal } = this.options;
    async function* pieces(): AsyncGenerator<Uint8Array> {
      for await (const piece of readPieces(folder, path)) {
        if (signal.aborted) throw new KeepsakeError('cancelled');
        yield piece;
      }
    }
    return hashContent(crypto, pieces()).catch((error: unknown) =>
      signal.aborted ? Promise.reject(error) : null,
    );
  }

  private async *entryGroups(names: string[]): AsyncGenerator<Uint8Array> {
    for (const name of names) {
      yield this.kept.get(name) ?? entriesOf(await readWhole(this.folder, `${LEDGERS}/${name}`));
    }
  }

  /** A manifest that someone else wrote or changed stays, and ours takes the next free name. */
  private async writeManifest(): Promise<void> {
    const [ledgers, root] = await Promise.all([this.listLedgers(), this.folder.list('')]);
    const pieces = (): AsyncGenerator<Uint8Array> => manifestPieces(this.entryGroups(ledgers));
    const hash = await hashContent(this.options.crypto, pieces());
    const ours = (await this.readText(MANIFEST_HASHES)).split('\n');
    for (let count = 1; ; count++) {
      const name = `${numbered(MANIFEST_STEM, count)}.json`;
      const there = root.find((entry) => fold(entry.name) === name);
      // A browser makes an empty file before it writes one.
      const isFree = !there || there.size === 0;
      const hashThere = isFree || there.size === null ? null : await this.hashOf(there.name);
      if (hashThere === hash) return;
      if (!isFree && (hashThere === null || !ours.includes(hashThere))) continue;
      const hashes = new TextEncoder().encode(`${hash}\n${hashThere ?? hash}`);
      await this.folder.replace(MANIFEST_HASHES, [hashes]);
      return this.folder.replace(there?.name ?? name, pieces());
    }
  }
}
