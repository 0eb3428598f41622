import { readFileSync } from 'node:fs';
import { disk } from '../device/disk';
import { coded, fakeExpoModule, nativeTurn, onNewPhone } from '../native-modules';

/** What other apps were handed through the share sheet. */
export const shared: { uri: string; mimeType?: string; bytes: Uint8Array }[] = [];
onNewPhone(() => (shared.length = 0));

fakeExpoModule('ExpoSharing', {
  async shareAsync(uri: string, { mimeType }: { mimeType?: string }) {
    await nativeTurn();
    if (!uri.startsWith('file:')) throw coded('ERR_SHARING', 'Only local file URLs are supported');
    shared.push({ uri, mimeType, bytes: readFileSync(disk.real(uri)) });
  },
});
