import type { SourceAccess } from '@keepsake/core/ports/source';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { PermissionsAndroid, Platform } from 'react-native';

/** Android reports a refused location permission as if everything had been refused. */
async function lacksOnlyLocation(isLimited: boolean): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < 29) return false;
  const { ACCESS_MEDIA_LOCATION, READ_MEDIA_IMAGES, READ_EXTERNAL_STORAGE } =
    PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(ACCESS_MEDIA_LOCATION)) return false;
  const read = Platform.Version >= 33 ? READ_MEDIA_IMAGES : READ_EXTERNAL_STORAGE;
  return isLimited || PermissionsAndroid.check(read);
}

export async function libraryAccess(ask: boolean): Promise<SourceAccess> {
  const query = ask ? requestPermissionsAsync : getPermissionsAsync;
  const { granted, status, accessPrivileges } = await query(false, ['photo', 'video']);
  const isLimited = accessPrivileges === 'limited';
  if (await lacksOnlyLocation(isLimited)) return 'no-location';
  if (granted) return isLimited ? 'limited' : 'granted';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

export function canList(access: SourceAccess): boolean {
  return access !== 'denied' && access !== 'undetermined';
}
