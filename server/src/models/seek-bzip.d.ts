declare module 'seek-bzip' {
  const bzip: { decode(packed: Buffer, expectedBytes: number): Buffer };
  export default bzip;
}
