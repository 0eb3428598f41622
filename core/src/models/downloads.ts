import { KeepsakeError } from '@keepsake/protocol';
import {
  MODEL_FILES,
  MODEL_PACKS,
  PACK_NAMES,
  listModels,
  readModel,
  type ModelName,
  type PackName,
} from '@keepsake/protocol/models';
import { hex } from '@scure/base';
import type { AccountScope } from '../scope.ts';

export function bytesOf(names: ModelName[]): number {
  return names.reduce((sum, name) => sum + MODEL_FILES[name].bytes, 0);
}

export interface DownloadHooks {
  /** Awaited before each request. What it throws ends the download, which goes on from there next time. */
  beforeRequest(): Promise<void>;
  onProgress(doneBytes: number, totalBytes: number): void;
}

/** Gets the models from the account's own server, and keeps only those that match their pins. */
export class ModelDownloads {
  private readonly scope: Pick<AccountScope, 'host' | 'api'>;
  private unfinished: { name: ModelName; bytes: Uint8Array<ArrayBuffer>; held: number } | null =
    null;

  constructor(scope: Pick<AccountScope, 'host' | 'api'>) {
    this.scope = scope;
  }

  async installedPacks(): Promise<PackName[]> {
    const missing = await Promise.all(PACK_NAMES.map((pack) => this.missing(pack)));
    return PACK_NAMES.filter((_, index) => missing[index]!.length === 0);
  }

  /** Downloads what this device lacks of each pack that the server has whole. */
  async fetchMissing({ beforeRequest, onProgress }: DownloadHooks): Promise<void> {
    const missing = await Promise.all(PACK_NAMES.map((pack) => this.missing(pack)));
    if (missing.flat().length === 0) return;
    const { names } = await this.scope.api.call(listModels, {});
    const wanted = missing.filter((files) => files.every((name) => names.includes(name))).flat();
    for (const [index, name] of wanted.entries()) {
      await this.fetch(name, {
        beforeRequest,
        onProgress: (held) => onProgress(bytesOf(wanted.slice(0, index)) + held, bytesOf(wanted)),
      });
    }
  }

  private async missing(pack: PackName): Promise<ModelName[]> {
    const files: ModelName[] = MODEL_PACKS[pack].files;
    const held = await Promise.all(files.map((name) => this.scope.host.models.has(name)));
    return files.filter((_, index) => !held[index]);
  }

  private async fetch(
    name: ModelName,
    { beforeRequest, onProgress }: DownloadHooks,
  ): Promise<void> {
    const { api, host } = this.scope;
    const { bytes: size, sha256 } = MODEL_FILES[name];
    if (this.unfinished?.name !== name)
      this.unfinished = { name, bytes: new Uint8Array(size), held: 0 };
    const file = this.unfinished;
    while (file.held < size) {
      onProgress(file.held, size);
      await beforeRequest();
      const { content } = await api.download(readModel, { name, offset: file.held });
      if (content.length === 0 || file.held + content.length > size)
        throw new KeepsakeError('bad_reply');
      file.bytes.set(content, file.held);
      file.held += content.length;
    }
    this.unfinished = null;
    if (hex.encode(await host.crypto.sha256(file.bytes)) !== sha256)
      throw new KeepsakeError('damaged');
    await host.models.save(name, file.bytes);
  }
}
