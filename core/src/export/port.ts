/** Opens the places that an export writes to. */
export interface ExportPort {
  /** Deletes decrypted temporary files that were handed to other apps. */
  sweep(): Promise<void>;
}
