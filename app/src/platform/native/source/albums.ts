import type { SourceAccess, SourceFolder } from '@keepsake/core/ports/source';
import { Album, AssetField, MediaType, Query } from 'expo-media-library';
import { Platform } from 'react-native';
import words from '../../../locales/en/phone.json';

/** On iOS a new photo is in no album, so the library as a whole stands in for the camera's folder. */
export const CAMERA_ROLL = 'camera-roll';

export function queryOf(folderId: string): Query {
  // Android's table also lists music and documents.
  const query = new Query().within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO]);
  return folderId === CAMERA_ROLL ? query : query.album(new Album(folderId));
}

function named(title: string): string {
  return title.trim() || words.untitledAlbum;
}

export async function titleOf(folderId: string): Promise<string> {
  return folderId === CAMERA_ROLL ? words.cameraRoll : named(await new Album(folderId).getTitle());
}

/** Only an album can be counted, so this finds the library's last position instead of listing it. */
async function countLibrary(): Promise<number> {
  const has = async (count: number) =>
    (
      await queryOf(CAMERA_ROLL)
        .offset(count - 1)
        .limit(1)
        .exeForMetadata()
    ).length > 0;
  let step = 1;
  while (await has(step)) step *= 2;
  let count = 0;
  for (step /= 2; step >= 1; step /= 2) if (await has(count + step)) count += step;
  return count;
}

/**
 * iOS lists only the user's own albums here. iCloud shared albums, which hold reduced copies, and
 * smart albums such as Hidden are never offered.
 */
export async function listFolders(access: SourceAccess): Promise<SourceFolder[]> {
  const isApple = Platform.OS === 'ios';
  const albums = isApple && access === 'limited' ? [] : await Album.getAlbumsMetadata();
  const folders: SourceFolder[] = await Promise.all(
    albums.map(async ({ id, title }) => ({
      id,
      name: named(title),
      count: await new Album(id).getAssetCount().catch(() => undefined),
      suggested: !isApple && /^(Camera|DCIM|\d{3}(ANDRO|MEDIA))$/.test(title),
    })),
  );
  if (isApple) {
    const count = await countLibrary();
    folders.push({ id: CAMERA_ROLL, name: words.cameraRoll, count, suggested: true });
  }
  return folders.sort(
    (a, b) => Number(b.suggested) - Number(a.suggested) || a.name.localeCompare(b.name),
  );
}
