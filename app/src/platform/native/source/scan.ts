import { KeepsakeError } from '@keepsake/core';
import type { KeyValueStore } from '@keepsake/core/ports/device';
import type { SourceAsset } from '@keepsake/core/ports/source';
import { Asset, AssetField, type AssetMetadata } from 'expo-media-library';
import { Platform } from 'react-native';
import { canList, libraryAccess } from './access';
import { queryOf, titleOf } from './albums';
import { toSourceAsset } from './asset';

const PAGE = 1000;

/**
 * The library pages by position, so a deletion during a scan would slide assets past it unseen. Each
 * page therefore starts on the last asset of the one before, and steps back if that is not there.
 */
async function* pages(folderId: string, signal: AbortSignal): AsyncGenerator<AssetMetadata[]> {
  const seen = new Set<string>();
  for (let offset = 0; ;) {
    if (signal.aborted) throw new KeepsakeError('cancelled');
    const page = await queryOf(folderId)
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
      .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: false })
      .offset(offset)
      .limit(PAGE)
      .exeForMetadata();
    if (offset > 0 && !(page[0] && seen.has(page[0].id))) {
      offset = Math.max(0, offset - PAGE + 1);
      continue;
    }
    const fresh = page.filter(({ id }) => !seen.has(id));
    for (const { id } of fresh) seen.add(id);
    if (fresh.length > 0) yield fresh;
    if (page.length < PAGE) return;
    offset += PAGE - 1;
  }
}

/**
 * An Android album is only the files in one directory, and vanishes both when it is emptied and when
 * its card is taken out. Where it was last seen tells the two apart.
 */
async function isEmptied(folderId: string, settings: KeyValueStore): Promise<boolean> {
  const name = `album-on-card:${folderId}`;
  const [first] = await queryOf(folderId).limit(1).exeForMetadata();
  if (!first) return (await settings.get(name)) === 'false';
  const uri = await new Asset(first.id).getUri().catch(() => null);
  if (uri) await settings.set(name, String(!uri.includes('/storage/emulated/')));
  return false;
}

export async function* scanFolder(
  folderId: string,
  signal: AbortSignal,
  settings: KeyValueStore,
): AsyncGenerator<SourceAsset[]> {
  // Without access both systems list an empty library rather than refuse.
  if (!canList(await libraryAccess(false))) throw new KeepsakeError('no_access');
  try {
    if (Platform.OS === 'android' && (await isEmptied(folderId, settings))) return;
    const title = await titleOf(folderId);
    for await (const page of pages(folderId, signal)) {
      yield page.map((listed) => toSourceAsset(listed, title));
    }
  } catch (cause) {
    if (cause instanceof KeepsakeError) throw cause;
    throw new KeepsakeError('source_unavailable', {}, { cause });
  }
}
