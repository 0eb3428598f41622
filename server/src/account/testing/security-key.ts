import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

type Cbor = Parameters<typeof isoCBOR.encode>[0];

const USER_PRESENT = 0x01;
const HAS_CREDENTIAL = 0x40;

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const text = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');

/** A P-256 security key and the browser in front of it, as the WebAuthn standard lays them out. */
export class SecurityKey {
  origin: string;
  counter = 0;
  private readonly id = randomBytes(16);
  private readonly pair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor(origin = 'http://localhost:8080') {
    this.origin = origin;
  }

  create(challenge: string) {
    const { x, y } = this.pair.publicKey.export({ format: 'jwk' });
    const point = (part = '') => new Uint8Array(Buffer.from(part, 'base64url'));
    const coseKey = new Map<number, Cbor>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, point(x)],
      [-3, point(y)],
    ]);
    const authData = Buffer.concat([
      this.header(USER_PRESENT | HAS_CREDENTIAL),
      Buffer.alloc(16),
      Buffer.of(0, this.id.length),
      this.id,
      isoCBOR.encode(coseKey),
    ]);
    const attestation = new Map<string, Cbor>([
      ['fmt', 'none'],
      ['attStmt', new Map()],
      ['authData', new Uint8Array(authData)],
    ]);
    return this.reply({
      clientDataJSON: text(this.clientData('webauthn.create', challenge)),
      attestationObject: text(isoCBOR.encode(attestation)),
    });
  }

  get(challenge: string) {
    const authData = this.header(USER_PRESENT);
    const clientData = this.clientData('webauthn.get', challenge);
    const signed = Buffer.concat([authData, sha256(clientData)]);
    return this.reply({
      clientDataJSON: text(clientData),
      authenticatorData: text(authData),
      signature: text(sign('sha256', signed, this.pair.privateKey)),
    });
  }

  private header(flags: number): Buffer {
    const counter = Buffer.alloc(4);
    counter.writeUInt32BE(++this.counter);
    return Buffer.concat([sha256(new URL(this.origin).hostname), Buffer.of(flags), counter]);
  }

  private clientData(type: string, challenge: string): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  private reply(response: object) {
    const id = text(this.id);
    return { id, rawId: id, type: 'public-key', clientExtensionResults: {}, response };
  }
}
