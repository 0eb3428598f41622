import { KeepsakeError } from '@keepsake/core';
import type { OpenOptions, SourceAsset } from '@keepsake/core/ports/source';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, AssetUriVersion } from 'expo-media-library';
import { discard, isDiskFull, requireSpace } from '../storage';
import type { Locator } from './asset';
import type { Opening } from './opening';

/** What a download from iCloud must leave free for the rest of the phone. */
const RESERVE_BYTES = 512 * 1024 * 1024;
/** Where the library writes its re-encode of a slow-motion video. */
const RENDERS = 'MediaLibraryUriExtractorDirectory';
const LIVE_VIDEO_COPY = /^[0-9A-F]{8}(-[0-9A-F]{4}){3}-[0-9A-F]{12}\.(mov|mp4)$/i;
const REDUCED_COPY = /\.medium\.\w+$|\/PhotoData\/(Metadata|Thumbnails)\//i;

/** Space that downloads under way will take, which the disk still counts as free. */
let promisedBytes = 0;

/** Deletes the copies that a killed app left. */
export function sweepCopies(): void {
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporary.exists) return;
  for (const entry of temporary.list()) {
    if (entry.name === RENDERS || LIVE_VIDEO_COPY.test(entry.name)) discard(entry);
  }
}

/** The asset's name with the ending of the file at `uri`. */
function nameLike(asset: SourceAsset, uri: string): string {
  return asset.name.replace(/\.[^.]*$/, '') + new File(uri).extension;
}

async function fullQuality(opening: Opening, photo: Asset, version: AssetUriVersion) {
  opening.throwIfClosed();
  // A video's URL carries a fragment that differs each time, which `File` drops.
  const { uri } = new File(await photo.getUri({ version }));
  if (uri.includes(`/${RENDERS}/`)) opening.ownCopy(uri);
  if (REDUCED_COPY.test(uri)) throw new KeepsakeError('source_in_cloud');
  return uri;
}

async function addOriginal(opening: Opening, asset: SourceAsset, photo: Asset): Promise<string> {
  const uri = await fullQuality(opening, photo, AssetUriVersion.ORIGINAL);
  // A RAW+JPEG pair is listed under one half's name and may give the other.
  const name = nameLike(asset, uri);
  const isListed = name.toLowerCase() === asset.name.toLowerCase();
  // The file's own time is that of its last download.
  opening.add('original', isListed ? asset.name : name, uri, asset.modifiedAt);
  return uri;
}

async function addFiles(opening: Opening, asset: SourceAsset, photo: Asset, options: OpenOptions) {
  const { isLive, isSlowMotion, modificationTime, estimatedBytes } = asset.locator as Locator;
  const original = await addOriginal(opening, asset, photo);

  if (isLive) {
    await opening.addCompanion('motion', async () => {
      const uri = await photo.getLivePhotoVideoUri();
      if (!uri) throw new Error('The library gave no video for a live photo');
      opening.ownCopy(uri);
      opening.add('motion', nameLike(asset, uri), uri, asset.modifiedAt);
    });
  }

  await opening.addCompanion('edit', async () => {
    // This one is encoded anew each time, too slowly for a caller that wants only what is at hand.
    if (isSlowMotion && !options.mayDownload) throw new KeepsakeError('source_in_cloud');
    if (isSlowMotion) requireSpace(RESERVE_BYTES + promisedBytes + estimatedBytes);
    const uri = await fullQuality(opening, photo, AssetUriVersion.CURRENT);
    if (uri === original) return;
    // A stored render dates the edit. The asset's own time also moves when it is only favourited.
    const editedAt = uri.includes(`/${RENDERS}/`) ? (modificationTime ?? 0) : undefined;
    opening.add('edit', nameLike(asset, uri), uri, editedAt);
  });
}

/** Adds the unedited original, a live photo's video and the current edit. */
export async function addAppleFiles(
  opening: Opening,
  asset: SourceAsset,
  options: OpenOptions,
): Promise<void> {
  const photo = new Asset(asset.id);
  const { isSlowMotion, estimatedBytes } = asset.locator as Locator;
  // Its encoding can take minutes, with no progress.
  if (isSlowMotion) options.onDownload();
  if (!(await photo.getIsInCloud())) return addFiles(opening, asset, photo, options);

  // Asking for the file starts a download that nothing can stop, so every check comes first.
  if (!options.mayDownload) throw new KeepsakeError('source_in_cloud');
  requireSpace(RESERVE_BYTES + promisedBytes + estimatedBytes);
  promisedBytes += estimatedBytes;
  try {
    options.onDownload();
    await addFiles(opening, asset, photo, options);
  } catch (cause) {
    if (cause instanceof KeepsakeError || isDiskFull(cause)) throw cause;
    throw new KeepsakeError('source_in_cloud', {}, { cause });
  } finally {
    promisedBytes -= estimatedBytes;
  }
}
