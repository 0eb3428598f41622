import type { Manifest } from '../manifest.ts';

interface Sample {
  path: string;
  sha256: string;
  takenLocal: string | null;
  offset: string | null;
  lat: number | null;
  lng: number | null;
  model: string | null;
}

/**
 * Each way in which an export differs from the sample files that were backed up: in bytes, date,
 * place or camera. `hashes` gives each exported file's SHA-256 by its path.
 */
export function differences(
  samples: Sample[],
  manifest: Manifest,
  hashes: Record<string, string>,
): string[] {
  const wrong = samples.flatMap((sample) => {
    const item = manifest.items.find(({ files }) =>
      files.some(({ path }) => path && hashes[path] === sample.sha256),
    );
    if (!item) return [`${sample.path}: not exported`];
    // An item is described by its still, which is the first of its files.
    if (hashes[item.files[0]!.path!] !== sample.sha256) return [];
    const isNear = (a: number | null, b: number): boolean => a !== null && Math.abs(a - b) < 1e-3;
    const checks = {
      takenLocal: !sample.takenLocal || item.takenLocal === sample.takenLocal,
      utcOffset: !sample.offset || item.utcOffset === sample.offset,
      lat: !sample.lat || isNear(item.lat, sample.lat),
      lng: !sample.lng || isNear(item.lng, sample.lng),
      camera: !sample.model || !!item.camera?.includes(sample.model.trim()),
    };
    return (Object.keys(checks) as (keyof typeof checks)[])
      .filter((field) => !checks[field])
      .map((field) => `${sample.path}: ${field} is ${item[field]}`);
  });
  const known = new Set(samples.map(({ sha256 }) => sha256));
  const strangers = Object.keys(hashes).filter((path) => !known.has(hashes[path]!));
  return [...wrong, ...strangers.map((path) => `${path}: not one of the samples`)];
}
