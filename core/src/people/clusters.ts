import { MODEL_PACKS } from '@keepsake/protocol/models';

const { dimensions, threshold } = MODEL_PACKS.faces;

interface Cluster {
  count: number;
  sum: Float64Array;
  sumOfSquares: number;
}

function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let sum = 0;
  for (let at = 0; at < dimensions; at++) sum += a[at]! * b[at]!;
  return sum;
}

/**
 * Groups faces as they come. A face must be near a cluster's members on average, and not just near
 * their centre: a large cluster's centre looks like everyone, and would draw strangers in.
 */
export class Clusters {
  private readonly clusters = new Map<string, Cluster>();

  add(id: string, face: Float32Array): void {
    const cluster = this.clusters.get(id) ?? {
      count: 0,
      sum: new Float64Array(dimensions),
      sumOfSquares: 0,
    };
    this.clusters.set(id, cluster);
    cluster.count++;
    cluster.sumOfSquares += dot(face, face);
    face.forEach((value, at) => (cluster.sum[at]! += value));
  }

  /** Null for a new person. `taken` are the clusters of the photo's other faces. */
  nearest(face: Float32Array, taken: string[]): string | null {
    const own = dot(face, face);
    let best: string | null = null;
    let least = threshold ** 2;
    for (const [id, { count, sum, sumOfSquares }] of this.clusters) {
      const meanSquare = own + (sumOfSquares - 2 * dot(face, sum)) / count;
      if (meanSquare < least && !taken.includes(id)) [best, least] = [id, meanSquare];
    }
    return best;
  }
}
