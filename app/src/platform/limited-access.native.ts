import { presentPermissionsPicker } from 'expo-media-library';

/** With limited access, opens the system's sheet for choosing which photos the app may see. */
export function chooseMorePhotos(): Promise<void> {
  return presentPermissionsPicker(['photo', 'video']);
}
