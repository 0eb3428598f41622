import type { Clock, KeyValueStore } from '@keepsake/core/ports/device';
import type { MediaSource } from '@keepsake/core/ports/source';
import { addListener } from 'expo-media-library';
import { canList, libraryAccess } from './access';
import { listFolders } from './albums';
import { openAsset } from './open';
import { scanFolder } from './scan';

/** The device's photo library. */
export function createSource(settings: KeyValueStore, clock: Clock): MediaSource {
  return {
    access: libraryAccess,
    async folders() {
      const access = await libraryAccess(false);
      return canList(access) ? listFolders(access) : [];
    },
    scan: (folderId, signal) => scanFolder(folderId, signal, settings),
    open: (asset, options) => openAsset(asset, options, clock),
    // An event names no album, and on Android not even an asset.
    watch(_folderId, onChange) {
      const subscription = addListener(() => onChange());
      return () => subscription.remove();
    },
  };
}
