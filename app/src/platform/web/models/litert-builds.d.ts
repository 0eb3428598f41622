/** The web build adds this export to LiteRT.js's scripts. */
declare module '@litertjs/core/wasm/litert_wasm_internal.js' {
  const factory: unknown;
  export default factory;
}

declare module '@litertjs/core/wasm/litert_wasm_compat_internal.js' {
  const factory: unknown;
  export default factory;
}
