import type { ModelName } from '@keepsake/protocol/models';

export type ModelInput = Float32Array<ArrayBuffer> | Int32Array<ArrayBuffer>;

/** Keeps the search models on this device, and runs them off the engine's thread. They are public. */
export interface ModelPort {
  has(name: ModelName): Promise<boolean>;
  /** All of it or nothing. The engine has checked the bytes. Throws `disk_full`. */
  save(name: ModelName, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  readText(name: ModelName): Promise<string>;
  removeAll(): Promise<void>;
  /** Loads the model if need be, and gives copies of its outputs. The engine runs one at a time. */
  run(name: ModelName, input: ModelInput): Promise<Float32Array<ArrayBuffer>[]>;
  /** Frees the memory of every loaded model. */
  unload(): Promise<void>;
  /** True while the app is in the foreground or the device is charging. */
  mayIndex(): Promise<boolean>;
}
