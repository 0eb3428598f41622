import { COLLECT_PATH, KeepsakeError } from '@keepsake/protocol';
import { base58 } from '@scure/base';
import { KEY_BYTES } from '../crypto/account-keys.ts';
import { context } from '../crypto/context.ts';
import type { Sodium } from '../crypto/port.ts';

const CHECK_BYTES = 4;
/** Letters and digits only, since messengers end a link at `-` or `_`. What they append is ignored. */
const LINK = new RegExp(`^(.+)${COLLECT_PATH}([0-9a-f]{32})/?(?:\\?[^#]*)?#([0-9A-Za-z]{1,200})`);

/** All that a link's URL holds. The keys are in its fragment, which a browser never sends. */
export interface LinkAddress {
  serverUrl: string;
  id: string;
  /** The public key to which guests seal. It opens nothing. */
  uploadKey: Uint8Array;
  /** For a link that may view: the seed of its member keys, and the owner's public signing key. */
  view: { seed: Uint8Array; ownerKey: Uint8Array } | null;
}

function checkOf(sodium: Sodium, id: string, keys: Uint8Array): Uint8Array {
  return sodium.hash(context('link-check', id, sodium.toBase64(keys))).subarray(0, CHECK_BYTES);
}

export function formatLink(
  sodium: Sodium,
  { serverUrl, id, uploadKey, view }: LinkAddress,
): string {
  const keys = Uint8Array.of(...uploadKey, ...(view ? [...view.seed, ...view.ownerKey] : []));
  const fragment = base58.encode(Uint8Array.of(...keys, ...checkOf(sodium, id, keys)));
  return `${serverUrl}${COLLECT_PATH}${id}#${fragment}`;
}

function decoded(fragment: string): Uint8Array {
  try {
    return base58.decode(fragment);
  } catch (cause) {
    throw new KeepsakeError('link_incomplete', {}, { cause });
  }
}

/** Throws `link_incomplete` for a link that was cut or mistyped, without asking any server. */
export function parseLink(sodium: Sodium, url: string): LinkAddress {
  const [, serverUrl, id, fragment] = LINK.exec(url.trim()) ?? [];
  if (!serverUrl || !id || !fragment) throw new KeepsakeError('link_incomplete');
  const bytes = decoded(fragment);
  const keys = bytes.subarray(0, -CHECK_BYTES);
  const canView = keys.length === 3 * KEY_BYTES;
  const isWhole =
    (canView || keys.length === KEY_BYTES) &&
    checkOf(sodium, id, keys).every((byte, index) => byte === bytes[keys.length + index]);
  if (!isWhole) throw new KeepsakeError('link_incomplete');
  const nth = (n: number): Uint8Array => keys.slice(n * KEY_BYTES, (n + 1) * KEY_BYTES);
  return {
    serverUrl,
    id,
    uploadKey: nth(0),
    view: canView ? { seed: nth(1), ownerKey: nth(2) } : null,
  };
}
