/// <reference types="wicg-file-system-access" />

/** In a worker's bundle, the file's URL. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
