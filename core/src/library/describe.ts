import type { Item } from './api.ts';
import { partsOf, roleOf, type StoredItem } from './stored-item.ts';

const ROLE_ORDER = ['original', 'motion', 'edit', 'sidecar'];

/** An item as screens and commands see it. */
export function describeItem(item: StoredItem, albums: string[]): Item {
  const parts = partsOf(item.files)!;
  const { facts, name } = parts.main.record;
  const shown = parts.shown.record.facts;
  const preview = parts.preview?.record.preview;
  const rank = (role: string): number => (ROLE_ORDER.indexOf(role) + 100) % 100;
  const files = item.files
    .filter(({ record }) => record.role !== 'preview')
    .sort((a, b) => a.record.modifiedAt - b.record.modifiedAt)
    .map((file) => ({
      id: file.id,
      name: file.record.name,
      role: roleOf(file, parts),
      sizeBytes: file.record.size,
      mime: file.record.facts?.mime ?? null,
    }))
    .sort((a, b) => rank(a.role) - rank(b.role));
  return {
    id: item.id,
    type: parts.type,
    name,
    sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
    takenLocal: facts.taken.local,
    utcOffset: facts.taken.offset ?? null,
    lat: facts.lat ?? null,
    lng: facts.lng ?? null,
    camera: facts.camera ?? null,
    width: shown.width ?? preview?.width ?? null,
    height: shown.height ?? preview?.height ?? null,
    durationSeconds: shown.durationSeconds ?? null,
    caption: item.record.caption ?? facts.caption ?? null,
    favourite: item.record.favourite ?? false,
    hidden: item.record.hidden ?? false,
    trashedAt: item.record.trashedAt ?? null,
    owned: item.owned,
    albums,
    hasPreview: parts.preview !== null,
    previewId: parts.preview?.id ?? null,
    blurhash: preview?.blurhash ?? null,
    shownFileId: parts.shown.id,
    files,
  };
}
