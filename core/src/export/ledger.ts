import { z } from 'zod';
import { ENTRY_SEPARATOR } from './manifest.ts';
import { isPlainName } from './names.ts';

const name = z.string().refine(isPlainName);

const placedItem = z.object({
  id: z.string(),
  stem: name,
  /** The stamp is null for a file that has a name and is not yet written. */
  files: z.array(z.object({ id: z.string(), name, stamp: z.string().nullable() })),
});
const header = z.object({ version: z.literal(1), items: z.array(placedItem) });

/** The names that an item has in a directory, and its line of the manifest. */
export type LedgerItem = z.output<typeof placedItem> & { entry: string };

/**
 * A ledger records what exports have put in one month's directory: a header line, then each item's
 * manifest entry, then an empty line that shows it to be whole.
 */
export function encodeLedger(items: LedgerItem[]): string {
  const placed = items.map(({ id, stem, files }) => ({ id, stem, files }));
  return `${JSON.stringify({ version: 1, items: placed })}\n${joinEntries(items)}\n\n`;
}

/** A ledger that is missing or broken is empty: the files are then recognised by their content. */
export function decodeLedger(text: string): LedgerItem[] {
  if (!text.endsWith('\n\n')) return [];
  try {
    const headerEnd = text.indexOf('\n');
    const { items } = header.parse(JSON.parse(text.slice(0, headerEnd)));
    const entries = text.slice(headerEnd + 1, -2).split(ENTRY_SEPARATOR);
    if (entries.length !== items.length) return [];
    // Entries go into the manifest as they are, so one broken line would spoil all of it.
    for (const entry of entries) JSON.parse(entry);
    return items.map((item, index) => ({ ...item, entry: entries[index]! }));
  } catch {
    return [];
  }
}

/** These items' part of the manifest. */
export function joinEntries(items: LedgerItem[]): string {
  return items.map(({ entry }) => entry).join(ENTRY_SEPARATOR);
}

/** A stored ledger's part of the manifest, which is nothing if the ledger is broken. */
export function entriesOf(ledger: Uint8Array): Uint8Array {
  return new TextEncoder().encode(joinEntries(decodeLedger(new TextDecoder().decode(ledger))));
}
