import { codeOf } from '@keepsake/protocol';
import { MODEL_PACKS, type PackName } from '@keepsake/protocol/models';
import { decodeThumbnail, type Pixels } from '../models/pixels.ts';
import type { RunModel } from '../models/runner.ts';
import type { FaceStore } from '../people/face-store.ts';
import { findFaces } from '../people/find-faces.ts';
import type { Database, Write } from '../ports/database.ts';
import type { Embeddings } from './embeddings.ts';
import { SEARCHABLE } from './schema.ts';

const PAGE = 100;
const INDEXABLE = `items WHERE ${SEARCHABLE} AND items.preview_id IS NOT NULL`;

export interface IndexerParts {
  db: Database;
  run: RunModel;
  embeddings: Embeddings;
  faces: FaceStore;
  /** Null if it has none that can be read. */
  thumbnail(itemId: string): Promise<Uint8Array | null>;
}

interface Pending {
  id: string;
  preview_id: string;
  taken_local: string;
}

function lacks(pack: PackName): string {
  return `NOT EXISTS (SELECT 1 FROM indexed_items AS done WHERE done.item_id = items.id
    AND pack = '${pack}' AND version = ${MODEL_PACKS[pack].version} AND done.preview_id = items.preview_id)`;
}

const lacksAny = (packs: PackName[]): string => `(${packs.map(lacks).join(' OR ') || '0'})`;

/** Runs the models over previews. Each item is committed by itself, so any run resumes. */
export class Indexer {
  private readonly parts: IndexerParts;

  constructor(parts: IndexerParts) {
    this.parts = parts;
  }

  async count(packs: PackName[]): Promise<{ indexed: number; total: number }> {
    const [row] = await this.parts.db.all<{ total: number; pending: number }>(
      `SELECT count(*) AS total, total(${lacksAny(packs)}) AS pending FROM ${INDEXABLE}`,
    );
    return { indexed: packs.length > 0 ? row!.total - row!.pending : 0, total: row!.total };
  }

  /** Newest first. */
  async *pending(packs: PackName[]): AsyncGenerator<Pending> {
    for (let after = ['Z', '']; ;) {
      const page = await this.parts.db.all<Pending>(
        `SELECT id, preview_id, taken_local FROM ${INDEXABLE} AND ${lacksAny(packs)}
          AND (taken_local, id) < (?, ?) ORDER BY taken_local DESC, id DESC LIMIT ${PAGE}`,
        after,
      );
      if (page.length === 0) return;
      yield* page;
      after = [page.at(-1)!.taken_local, page.at(-1)!.id];
    }
  }

  async index({ id, preview_id }: Pending, packs: PackName[]): Promise<void> {
    const { db, run, embeddings, faces } = this.parts;
    const [lacking] = await db.all<Record<PackName, number>>(
      `SELECT ${packs.map((pack) => `${lacks(pack)} AS ${pack}`).join()} FROM ${INDEXABLE} AND id = ?`,
      [id],
    );
    if (!lacking) return;
    const pixels = await this.pixels(id);
    for (const pack of packs.filter((name) => lacking[name])) {
      const done: Write = {
        sql: 'INSERT OR REPLACE INTO indexed_items VALUES (?, ?, ?, ?)',
        rows: [[id, pack, MODEL_PACKS[pack].version, preview_id]],
      };
      if (!pixels) await db.write([done]);
      else if (pack === 'things') await embeddings.add(id, pixels, [done]);
      else await db.write([...(await faces.writesFor(id, await findFaces(run, pixels))), done]);
    }
  }

  /** Null for a preview that cannot be read. Its replacement will have another id. */
  private async pixels(itemId: string): Promise<Pixels | null> {
    try {
      const jpeg = await this.parts.thumbnail(itemId);
      return jpeg && (await decodeThumbnail(jpeg));
    } catch (error) {
      if (['unsupported', 'damaged', 'not_found'].includes(codeOf(error))) return null;
      throw error;
    }
  }
}
