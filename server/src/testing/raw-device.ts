import { randomBytes } from 'node:crypto';
import * as protocol from '@keepsake/protocol';
import type {
  CollectionRecord,
  Entry,
  InputOf,
  ItemState,
  NewFile,
  OutputOf,
  Route,
  Run,
  UploadResult,
  UploadStart,
} from '@keepsake/protocol';
import { ServerApi } from '../../../core/src/server-api.ts';
import type { Transport } from '../../../core/src/ports/transport.ts';

const { CHUNK_BYTES, MAX_RUN_CHUNKS, SEAL_OVERHEAD, chunkCount, sealedLength } = protocol;

export const newId = (): string => randomBytes(16).toString('hex');
export const noise = (length: number): string => randomBytes(length).toString('base64url');

const transport: Transport = async ({ url, method, headers, body }) => {
  const reply = await fetch(url, { method, headers, body: body && Buffer.concat(body) });
  return { status: reply.status, body: new Uint8Array(await reply.arrayBuffer()) };
};

export function itemState(revision = 1, { trashed = false, hidden = false } = {}): ItemState {
  return { revision, record: noise(60), hidden, tombstone: trashed ? noise(60) : null };
}

/** Random bytes in the shape of a sealed file, since the server cannot tell the difference. */
export class RawFile {
  readonly id = newId();
  readonly start: UploadStart;
  readonly file: NewFile;
  readonly whole: Run;
  readonly sealed: Buffer;

  constructor(
    size: number,
    { kind = 'content', repairs, ...file }: Partial<UploadStart & NewFile> = {},
  ) {
    this.start = { id: this.id, size, kind, repairs };
    this.whole = { first: 0, count: chunkCount(size) };
    this.sealed = randomBytes(sealedLength(size, this.whole));
    const item = file.itemId ? undefined : itemState();
    const sealed = { hash: noise(32), record: noise(300), signature: noise(64), wrap: noise(72) };
    this.file = { itemId: newId(), item, ...sealed, ...file };
  }

  get itemId(): string {
    return this.file.itemId;
  }

  get runs(): Run[] {
    return protocol.splitRun(this.whole, MAX_RUN_CHUNKS);
  }

  bytesOf(run: Run): Buffer {
    const offset = run.first * (CHUNK_BYTES + SEAL_OVERHEAD);
    return this.sealed.subarray(offset, offset + sealedLength(this.start.size, run));
  }
}

export interface Steps {
  create?: RawFile[];
  runs?: [RawFile, Run][];
  complete?: RawFile[];
}

/** Speaks the protocol with no cryptography and no engine, to test the server by itself. */
export class RawDevice {
  readonly accountId = newId();
  readonly libraryId = newId();
  readonly email = `${this.accountId}@example.com`;
  readonly password = {
    salt: noise(protocol.SALT_BYTES),
    ...protocol.PASSWORD_COST,
    loginKey: noise(32),
    wrappedMaster: noise(72),
  };
  token = '';
  url: string;

  constructor(url: string) {
    this.url = url;
  }

  static async signUp(url: string): Promise<RawDevice> {
    const device = new RawDevice(url);
    const { token } = await device.call(protocol.signUp, {
      email: device.email,
      accountId: device.accountId,
      password: device.password,
      phrase: { recoveryProof: noise(32), wrappedMaster: noise(72) },
      wrappedSeeds: noise(104),
      sealingKey: noise(32),
      signingKey: noise(32),
    });
    device.token = token;
    await device.putCollection({ id: device.libraryId, type: 'library' });
    return device;
  }

  private get api(): ServerApi {
    return new ServerApi({ transport, serverUrl: this.url, token: () => this.token });
  }

  call<R extends Route>(route: R, input: InputOf<R>, content?: Buffer[]): Promise<OutputOf<R>> {
    return this.api.call(route, input, { content });
  }

  async logIn(): Promise<void> {
    const { email, password } = this;
    const reply = await this.call(protocol.logIn, { email, loginKey: password.loginKey });
    this.token = (reply as { token: string }).token;
  }

  signCollection(fields: Partial<CollectionRecord>): protocol.SignedCollection {
    const record: CollectionRecord = {
      ...{ format: 1, id: newId(), ownerId: this.accountId, type: 'album', deleted: false },
      ...{ revision: 1, keyVersion: 1, earlierKeys: [], members: [] },
      ...{ ownerKey: noise(72), details: noise(60), ...fields },
    };
    return { record: JSON.stringify(record), signature: noise(64) };
  }

  /** Gives the collection's id. */
  async putCollection(fields: Partial<CollectionRecord> = {}, replaces = 0): Promise<string> {
    const id = fields.id ?? newId();
    await this.call(protocol.putCollection, {
      ...this.signCollection({ ...fields, id }),
      replaces,
    });
    return id;
  }

  async addTo(collectionId: string, files: RawFile[], keyVersion = 1): Promise<string[]> {
    const entries = [...Map.groupBy(files, (file) => file.itemId)].map(([itemId, own]) => ({
      itemId,
      wraps: own.map(({ id }) => ({ fileId: id, wrap: noise(72) })),
    }));
    return (await this.call(protocol.putEntries, { collectionId, keyVersion, entries })).missing;
  }

  async send({ create = [], runs = [], complete = [] }: Steps): Promise<UploadResult[]> {
    const content = runs.map(([file, run]) => file.bytesOf(run));
    const input = {
      create: create.map(({ start }) => start),
      runs: runs.map(([{ id }, run], index) => ({ id, ...run, length: content[index]!.length })),
      complete: complete.map(({ id, start, file }) => (start.repairs ? { id } : { id, file })),
    };
    return (await this.call(protocol.sendUploads, input, content)).results;
  }

  /** All three steps in one request. Gives each file's state, or its refusal. */
  async store(...files: RawFile[]): Promise<string[]> {
    const runs = files.map((file): [RawFile, Run] => [file, file.whole]);
    return outcomes(await this.send({ create: files, runs, complete: files }));
  }

  /** Each run's bytes, or why there are none. */
  async read(runs: (Run & { fileId: string })[]): Promise<(Buffer | string)[]> {
    const { header, content } = await this.api.download(protocol.readFiles, { runs });
    let offset = 0;
    return header.runs.map(({ state, length }) =>
      state === 'ok' ? Buffer.from(content.subarray(offset, (offset += length))) : state,
    );
  }

  /** `exact` if the server gives back every byte of the file, under this id. */
  async check(file: RawFile, fileId = file.id): Promise<string> {
    for (const run of file.runs) {
      const [bytes] = await this.read([{ fileId, ...run }]);
      if (typeof bytes === 'string') return bytes;
      if (!bytes!.equals(file.bytesOf(run))) return 'different';
    }
    return 'exact';
  }

  checkAll(files: RawFile[]): Promise<string[]> {
    return Promise.all(files.map((file) => this.check(file)));
  }

  async changes(collectionId = this.libraryId, since = 0): Promise<Entry[]> {
    const limit = protocol.MAX_CHANGES_PAGE;
    return (await this.call(protocol.listChanges, { collectionId, since, limit })).entries;
  }

  async usage(): Promise<protocol.Usage> {
    return (await this.call(protocol.syncState, {})).usage;
  }

  /** For items at their first revision. */
  async trash(...files: RawFile[]): Promise<void> {
    const items = files.map(({ itemId }) => ({
      id: itemId,
      replaces: 1,
      ...itemState(2, { trashed: true }),
    }));
    await this.call(protocol.updateItems, { items });
  }

  async purge(...files: RawFile[]): Promise<void> {
    await this.trash(...files);
    await this.call(protocol.purgeItems, {
      items: files.map(({ itemId }) => ({ id: itemId, revision: 2 })),
    });
  }
}

export function outcomes(results: UploadResult[]): string[] {
  return results.map((result) => (result.state === 'refused' ? result.error : result.state));
}
