import { randomId } from '../crypto/ids.ts';
import type { Write } from '../ports/database.ts';
import type { AccountScope } from '../scope.ts';
import type { FaceBox } from './api.ts';
import { Clusters } from './clusters.ts';
import type { FoundFace } from './find-faces.ts';
import type { StoredFace } from './grouping.ts';

const PAGE = 2000;

type Scope = Pick<AccountScope, 'db' | 'host'>;
type Row = Omit<StoredFace, 'box' | 'inGallery'> & FaceBox & { inGallery: number };

/** The faces that this device has found, each in a cluster. */
export class FaceStore {
  private readonly scope: Scope;
  private clusters: Clusters | null = null;

  constructor(scope: Scope) {
    this.scope = scope;
  }

  /** Newest first. */
  async all(): Promise<StoredFace[]> {
    const rows = await this.scope.db.all<Row>(
      `SELECT item_id || '-' || position AS id, item_id AS itemId, cluster_id AS clusterId,
        x, y, width, height, place = 'gallery' AS inGallery
      FROM faces JOIN items ON items.id = item_id ORDER BY taken_local DESC, item_id DESC, position`,
    );
    return rows.map(({ id, itemId, clusterId, inGallery, ...box }) => ({
      ...{ id, itemId, clusterId, box },
      inGallery: inGallery === 1,
    }));
  }

  /** Clusters a photo's faces, and gives the writes that put them in place of its earlier ones. */
  async writesFor(itemId: string, faces: FoundFace[]): Promise<Write[]> {
    const clusters = (this.clusters ??= await this.load());
    const taken: string[] = [];
    const rows = faces.map(({ box, vector }, position) => {
      const clusterId = clusters.nearest(vector, taken) ?? randomId(this.scope.host.crypto.sodium);
      taken.push(clusterId);
      clusters.add(clusterId, vector);
      const bytes = new Uint8Array(vector.buffer);
      return [itemId, position, clusterId, box.x, box.y, box.width, box.height, bytes];
    });
    return [
      { sql: 'DELETE FROM faces WHERE item_id = ?', rows: [[itemId]] },
      { sql: 'INSERT INTO faces VALUES (?, ?, ?, ?, ?, ?, ?, ?)', rows },
    ];
  }

  /** Call it after faces were deleted. */
  forget(): void {
    this.clusters = null;
  }

  private async load(): Promise<Clusters> {
    const clusters = new Clusters();
    for (let after = 0; ;) {
      const rows = await this.scope.db.all<{ at: number; cluster_id: string; vector: Uint8Array }>(
        'SELECT rowid AS at, cluster_id, vector FROM faces WHERE rowid > ? ORDER BY rowid LIMIT ?',
        [after, PAGE],
      );
      if (rows.length === 0) return clusters;
      after = rows.at(-1)!.at;
      for (const row of rows)
        clusters.add(row.cluster_id, new Float32Array(new Uint8Array(row.vector).buffer));
    }
  }
}
