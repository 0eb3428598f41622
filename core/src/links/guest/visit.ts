import { openLink } from '@keepsake/protocol';
import type { Host } from '../../ports/host.ts';
import { ServerApi } from '../../server-api.ts';
import { parseLink, type LinkAddress } from '../address.ts';
import { linkProof, passwordProof } from '../keys.ts';

/** A guest has no account, and nothing is kept on their device. */
export type GuestHost = Pick<Host, 'crypto' | 'transport' | 'capacity'>;

export interface Visit {
  host: GuestHost;
  link: LinkAddress;
  api: ServerApi;
}

/**
 * Throws `link_incomplete`, `link_inactive`, `link_password_required`, `wrong_link_password` or
 * `too_many_attempts`.
 */
export async function visitLink(host: GuestHost, url: string, password?: string): Promise<Visit> {
  const { crypto, transport } = host;
  const link = parseLink(crypto.sodium, url);
  const connection = { transport, serverUrl: link.serverUrl };
  const { pass } = await new ServerApi(connection).call(openLink, {
    id: link.id,
    proof: linkProof(crypto.sodium, link),
    passwordProof: password ? await passwordProof(crypto, link, password) : undefined,
  });
  return { host, link, api: new ServerApi({ ...connection, token: () => pass }) };
}
