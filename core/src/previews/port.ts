/** Decodes pictures and shows decrypted media. */
export interface PicturePort {
  /** Deletes every decrypted temporary file, and ends every URL that shows one. */
  sweep(): Promise<void>;
}
