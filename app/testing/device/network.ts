import { request as httpRequest, type IncomingMessage } from 'node:http';
import { request as httpsRequest } from 'node:https';
import { Readable } from 'node:stream';
import { isIos, onNewPhone } from '../native-modules';

export type NetworkType = 'WIFI' | 'ETHERNET' | 'CELLULAR' | 'VPN' | 'UNKNOWN' | 'NONE';

export interface Exchange {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: { length: number; open(): Readable };
  signal: AbortSignal;
  onSent?(bytes: number): void;
  /** The system keeps it off mobile data. */
  wifiOnly?: boolean;
  followsRedirects: boolean;
}

const listeners = new Set<() => void>();
const connections = new Set<() => void>();

/** The phone's connection. Requests go over real HTTP, to this machine only. */
export const network = {
  type: 'WIFI' as NetworkType,
  /** Request bodies, by the network that carried them. */
  bytesSent: {} as Partial<Record<NetworkType, number>>,
  /** A certificate authority that the user has installed, as PEM. */
  authority: undefined as string | undefined,

  /** Changing networks cuts every open connection. A suspended app is not told. */
  switchTo(type: NetworkType, { tellApp = true } = {}): void {
    network.type = type;
    for (const cut of [...connections]) cut();
    if (tellApp) for (const listener of listeners) listener();
  },

  onChange(listener: () => void): void {
    listeners.add(listener);
  },

  allows({ wifiOnly }: Pick<Exchange, 'wifiOnly'>): boolean {
    return network.type !== 'NONE' && !(wifiOnly && network.type === 'CELLULAR');
  },
};

onNewPhone(() => {
  network.type = 'WIFI';
  network.bytesSent = {};
  network.authority = undefined;
});

/** Native clients pass on only the system's words for a failure. */
export function systemWords(error: unknown): string {
  if (/CERT|SIGNATURE/.test((error as { code?: string }).code ?? '')) {
    return isIos
      ? 'The certificate for this server is invalid.'
      : 'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.';
  }
  return isIos
    ? 'The network connection was lost.'
    : 'Read error: ssl=0x7b: I/O error during system call, Connection reset by peer';
}

function once(exchange: Exchange): Promise<IncomingMessage> {
  const { method, body, signal } = exchange;
  const url = new URL(exchange.url);
  return new Promise((resolve, reject) => {
    if (!['127.0.0.1', 'localhost', '[::1]'].includes(url.hostname)) throw new Error('No route');
    if (!network.allows(exchange)) throw new Error('No network');
    const headers = { ...exchange.headers, ...(body && { 'content-length': body.length }) };
    const send = url.protocol === 'https:' ? httpsRequest : httpRequest;
    const request = send(url, { method, headers, signal, agent: false, ca: network.authority });
    const cut = () => request.destroy(new Error('Network changed'));
    connections.add(cut);
    request.on('close', () => connections.delete(cut));
    request.on('response', resolve).on('error', reject);
    const content = body?.open() ?? Readable.from([]);
    let sent = 0;
    content.on('error', (error) => request.destroy(error)).pipe(request);
    request.on('close', () => content.destroy());
    content.on('data', ({ length }: Buffer) => {
      network.bytesSent[network.type] = (network.bytesSent[network.type] ?? 0) + length;
      exchange.onSent?.((sent += length));
    });
  });
}

export async function respond(exchange: Exchange): Promise<IncomingMessage> {
  const response = await once(exchange);
  const { location } = response.headers;
  if (!location || !exchange.followsRedirects) return response;
  response.resume();
  return respond({ ...exchange, url: new URL(location, exchange.url).href });
}
