import type { CryptoPort } from '../crypto/port.ts';
import type { ExportPort } from '../export/port.ts';
import type { Biometrics } from '../lock/api.ts';
import type { PicturePort } from '../previews/port.ts';
import type { Databases } from './database.ts';
import type { Capacity, Clock, Conditions, KeyValueStore } from './device.ts';
import type { ModelPort } from './models.ts';
import type { MediaSource } from './source.ts';
import type { Transport } from './transport.ts';

/** All that the engine knows of the platform that it runs on. */
export interface Host {
  /** Names this device in the account's list of devices. It is sent encrypted. */
  deviceName: string;
  /** The server that this build talks to until the user picks another. */
  defaultServerUrl: string | null;
  /** Development builds may use plain http to a private address. */
  allowPrivateHttp: boolean;
  crypto: CryptoPort;
  databases: Databases;
  /** Drafts, settings and queued actions. In a browser the values are encrypted. */
  settings: KeyValueStore;
  /** The keychain. `get` throws `keychain_unavailable` where it cannot tell, and never guesses null. */
  secrets: KeyValueStore;
  transport: Transport;
  source: MediaSource;
  pictures: PicturePort;
  exports: ExportPort;
  models: ModelPort;
  conditions: Conditions;
  /** Only a phone has them. */
  biometrics?: Biometrics;
  clock: Clock;
  capacity: Capacity;
}
