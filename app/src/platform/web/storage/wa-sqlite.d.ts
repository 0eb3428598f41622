declare module '@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js' {
  type FileCall = (fileId: number, ...rest: unknown[]) => number;

  /** Each call gives one of SQLite's result codes. */
  export interface PoolFiles extends Record<
    'jRead' | 'jSync' | 'jTruncate' | 'jFileSize' | 'jClose',
    FileCall
  > {
    jWrite(fileId: number, data: Uint8Array, offset: number): number;
  }

  export const AccessHandlePoolVFS: {
    create(
      directory: string,
      module: unknown,
    ): Promise<SQLiteVFS & PoolFiles & { close(): Promise<void> }>;
  };
}
