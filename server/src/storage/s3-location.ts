import { AwsV4Signer } from 'aws4fetch';
import { MINUTE } from '../clock.ts';
import { SettingError, type Settings } from '../settings.ts';
import { MARKER_KEY, contentOf, type Content, type Location, type Span } from './location.ts';

/** How long the service may keep us waiting. Time spent waiting for a device does not count. */
const STALL_MS = MINUTE;
const FORM = 's3://BUCKET/FOLDER?endpoint=https://HOST&region=REGION';

type Credentials = NonNullable<Settings['s3']>;

interface S3Request {
  method: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  content?: Content;
}

class Stall {
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  private timer: NodeJS.Timeout | undefined;

  watch(): void {
    this.rest();
    const stalled = (): void => this.controller.abort(new Error('S3 does not answer'));
    this.timer = setTimeout(stalled, STALL_MS).unref();
  }

  rest(): void {
    clearTimeout(this.timer);
  }
}

async function* flatten({ batches }: Content, stall: Stall): AsyncGenerator<Uint8Array> {
  stall.rest();
  for await (const batch of batches) {
    stall.watch();
    yield* batch;
    stall.rest();
  }
  stall.watch();
}

function credentialsOf(url: URL, shared: Settings['s3']): Credentials {
  if (url.username && url.password) {
    return {
      accessKeyId: decodeURIComponent(url.username),
      secretAccessKey: decodeURIComponent(url.password),
    };
  }
  if (!shared) throw new SettingError('s3.accessKeyId', `is needed for s3://${url.host}`);
  return shared;
}

/** An S3-compatible bucket. It talks to the endpoint in its URL alone, with the keys it is given. */
export class S3Location implements Location {
  readonly name: string;
  private readonly bucketUrl: string;
  private readonly prefix: string;
  private readonly signing: Credentials & { region: string; service: 's3' };

  constructor(address: string, shared: Settings['s3']) {
    const url = URL.parse(address);
    const endpoint = URL.parse(url?.searchParams.get('endpoint') ?? '');
    if (!url?.host || !/^[\w./-]*$/.test(url.pathname) || !endpoint?.protocol.startsWith('http')) {
      throw new SettingError('locations', `must be a folder, or look like ${FORM}`);
    }
    const folder = url.pathname.replace(/^\/+|\/+$/g, '');
    this.prefix = folder && `${folder}/`;
    this.bucketUrl = `${endpoint.origin}/${url.host}`;
    this.name = `s3://${url.host}/${folder}?endpoint=${endpoint.origin}`;
    const region = url.searchParams.get('region') ?? 'us-east-1';
    this.signing = { ...credentialsOf(url, shared), region, service: 's3' };
  }

  initialise(marker: Uint8Array): Promise<void> {
    return this.create(MARKER_KEY, contentOf(marker));
  }

  async volume(): Promise<string> {
    return 's3';
  }

  async create(key: string, content: Content): Promise<void> {
    const headers = { 'content-length': String(content.size) };
    await this.textOf(await this.send(key, { method: 'PUT', headers, content }));
  }

  replace(key: string, content: Content): Promise<void> {
    return this.create(key, content);
  }

  async read(key: string, { offset, length }: Span): Promise<Buffer | null> {
    const headers = { range: `bytes=${offset}-${offset + length - 1}` };
    const reply = await this.send(key, { method: 'GET', headers });
    if (reply.ok) {
      const bytes = Buffer.from(await reply.arrayBuffer());
      return reply.status === 206 ? bytes : bytes.subarray(offset, offset + length);
    }
    const text = await reply.text();
    if (reply.status === 416) return Buffer.alloc(0);
    if (text.includes('<Code>NoSuchKey</Code>')) return null;
    throw this.failure(reply, text);
  }

  async remove(key: string): Promise<void> {
    const reply = await this.send(key, { method: 'DELETE' });
    const text = await reply.text();
    if (!reply.ok && !text.includes('<Code>NoSuchKey</Code>')) throw this.failure(reply, text);
  }

  async *list(folder: string): AsyncGenerator<string[]> {
    const query: Record<string, string> = { 'list-type': '2', prefix: `${this.prefix}${folder}/` };
    for (;;) {
      const page = await this.textOf(await this.send(null, { method: 'GET', query }));
      // Our keys hold no character that XML escapes.
      const keys = Array.from(page.matchAll(/<Key>([^<]+)<\/Key>/g), (match) => match[1]!);
      yield keys.map((key) => key.slice(this.prefix.length));
      if (keys.length === 0 || !page.includes('<IsTruncated>true</IsTruncated>')) return;
      query['start-after'] = keys.at(-1)!;
    }
  }

  private async send(key: string | null, request: S3Request): Promise<Response> {
    const { method, query, headers, content } = request;
    const path = key === null ? `?${new URLSearchParams(query)}` : `/${this.prefix}${key}`;
    const signer = new AwsV4Signer({
      ...this.signing,
      url: this.bucketUrl + path,
      method,
      headers,
    });
    const signed = await signer.sign();
    const stall = new Stall();
    stall.watch();
    return fetch(signed.url, {
      method,
      headers: signed.headers,
      // Following a redirect would send our signature elsewhere, and keep a copy of the body.
      redirect: 'error',
      signal: content ? stall.signal : AbortSignal.timeout(STALL_MS),
      ...(content && { body: flatten(content, stall), duplex: 'half' }),
    } as RequestInit).finally(() => stall.rest());
  }

  private async textOf(reply: Response): Promise<string> {
    const text = await reply.text();
    if (!reply.ok) throw this.failure(reply, text);
    return text;
  }

  private failure(reply: Response, text: string): Error {
    const code = /<Code>(\w+)<\/Code>/.exec(text)?.[1] ?? reply.statusText;
    return new Error(`S3 answered ${reply.status} ${code}`);
  }
}
