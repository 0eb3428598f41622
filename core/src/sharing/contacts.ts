import { contact as contactSchema, type Contact } from '@keepsake/protocol';
import { z } from 'zod';
import { orDamaged } from '../crypto/box.ts';
import { safetyCode } from '../crypto/safety-code.ts';
import type { AccountScope } from '../scope.ts';
import { SyncedDocument } from '../store/synced-document.ts';

const document = z.looseObject({ pins: z.array(contactSchema.loose()) });
type Pins = z.output<typeof document>;

type Scope = Pick<AccountScope, 'host' | 'keys' | 'api' | 'db'>;

function isAbout(one: Contact, other: Contact): boolean {
  return one.email === other.email || one.id === other.id;
}

function isSame(one: Contact, other: Contact): boolean {
  return (['id', 'email', 'sealingKey', 'signingKey'] as const).every((n) => one[n] === other[n]);
}

/** Other people's public keys, as the account first saw them. */
export class Contacts {
  /** By address: what the server now says of people whose pins say otherwise. */
  readonly changed = new Map<string, Contact>();
  private readonly scope: Scope;
  private readonly pins: SyncedDocument<Pins>;

  private constructor(scope: Scope, pins: SyncedDocument<Pins>) {
    this.scope = scope;
    this.pins = pins;
  }

  static async open(scope: Scope): Promise<Contacts> {
    return new Contacts(
      scope,
      await SyncedDocument.open(scope, 'contacts', document, { pins: [] }),
    );
  }

  async refresh(): Promise<void> {
    await this.pins.refresh();
  }

  pinned(email: string): Contact | undefined {
    return this.pins.value.pins.find((pin) => pin.email === email);
  }

  /** Pins someone new. False, and noted in `changed`, if the keys differ from the pinned ones. */
  async admit(contact: Contact): Promise<boolean> {
    const { sodium } = this.scope.host.crypto;
    // A key that nothing can be sealed to would spoil every later write of a collection.
    orDamaged(() => sodium.sealTo(new Uint8Array(1), sodium.fromBase64(contact.sealingKey)));
    const isNew = ({ pins }: Pins): boolean => !pins.some((pin) => isAbout(pin, contact));
    await this.refresh();
    if (isNew(this.pins.value))
      await this.pins.update((now) =>
        isNew(now) ? { ...now, pins: [...now.pins, contact] } : now,
      );
    const matches = this.pins.value.pins.some((pin) => isSame(pin, contact));
    if (matches) this.changed.delete(contact.email);
    else this.changed.set(contact.email, contact);
    return matches;
  }

  /** Only the user may ask for this. */
  async replace(contact: Contact): Promise<void> {
    await this.pins.update((now) => ({
      ...now,
      pins: [...now.pins.filter((pin) => !isAbout(pin, contact)), contact],
    }));
    this.changed.delete(contact.email);
  }

  safetyCode(contact: Contact): string {
    const { host, keys } = this.scope;
    const { sodium } = host.crypto;
    const self = {
      id: keys.accountId,
      sealingKey: sodium.toBase64(keys.sealing.publicKey),
      signingKey: sodium.toBase64(keys.signing.publicKey),
    };
    return safetyCode(sodium, self, contact);
  }
}
