import type { ClientEvent } from '@keepsake/core';
import type { NetworkKind } from '@keepsake/core/ports/device';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { transfer } from '../rpc';
import { download } from './download';
import { serviceInCharge, servicePort } from './service';

const SETTING_PREFIX = 'keepsake.sealed.';

/** What the engine's worker cannot do for itself. */
export interface PageCalls {
  announce(event: ClientEvent): void;
  /** These three carry sealed values. */
  getSetting(name: string): Promise<string | null>;
  setSetting(name: string, value: string): Promise<void>;
  removeSetting(name: string): Promise<void>;
  network(): NetworkKind;
  isWatchedOrCharging(): Promise<boolean>;
  askToRead(handles: FileSystemDirectoryHandle[]): Promise<void>;
  download(url: string, name?: string): void;
  serviceInCharge(): Promise<boolean>;
  servicePort(): Promise<MessagePort | null>;
}

/** Chromium on Android and ChromeOS tells the kind of connection. */
export const connection = (navigator as { connection?: EventTarget & { type?: string } })
  .connection;

function network(): NetworkKind {
  if (!navigator.onLine) return 'none';
  // Where the browser never tells, "Wi-Fi only" would otherwise stop backup for good.
  const type = connection?.type ?? 'ethernet';
  return type === 'wifi' || type === 'ethernet' ? 'unmetered' : 'metered';
}

/** Only Chromium tells of the battery. */
async function isWatchedOrCharging(): Promise<boolean> {
  if (document.visibilityState === 'visible') return true;
  const powered = navigator as { getBattery?(): Promise<{ charging: boolean }> };
  return (await powered.getBattery?.())?.charging ?? false;
}

export function createPageCalls(announce: PageCalls['announce']): PageCalls {
  return {
    announce,
    getSetting: (name) => AsyncStorage.getItem(SETTING_PREFIX + name),
    setSetting: (name, value) => AsyncStorage.setItem(SETTING_PREFIX + name, value),
    removeSetting: (name) => AsyncStorage.removeItem(SETTING_PREFIX + name),
    network,
    isWatchedOrCharging,
    async askToRead(handles) {
      for (const handle of handles) {
        // The browser throws once the click has been used up. The next click asks for the rest.
        await handle.requestPermission({ mode: 'read' }).catch(() => undefined);
      }
    },
    download,
    serviceInCharge,
    async servicePort() {
      const port = await servicePort();
      return port && transfer(port, [port]);
    },
  };
}
