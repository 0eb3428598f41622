export const MAX_ACTIVE_LINKS = 100;
/** Uploads through one link that are unfinished or wait for the owner. */
export const MAX_LINK_UPLOADS = 10_000;
export const MAX_LINK_NOTE_CHARS = 4096;
/** The page of a link is at this path, followed by the link's id. */
export const COLLECT_PATH = '/collect/';

/** The collect page runs only its own code, and talks only to the server that sent it. */
export const COLLECT_CSP = [
  "default-src 'none'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "worker-src 'self'",
  "style-src 'self'",
  "img-src 'self' blob:",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');
