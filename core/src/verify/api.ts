export interface VerifyProgress {
  checked: number;
  total: number;
}

export interface VerifyReport {
  /** Items, those in the trash and the vault included. */
  checked: number;
  /** Items that this device could not send again. */
  damaged: { id: string; name: string }[];
  /** Items that were damaged, and that this device has sent again. */
  repaired: { id: string; name: string }[];
}

export interface VerifyApi {
  /** Downloads and decrypts every file, and compares it with its content hash. */
  run(): Promise<VerifyReport>;
  cancel(): Promise<void>;
}

declare module '../events.ts' {
  interface EventPayloads {
    verify: VerifyProgress;
  }
}
