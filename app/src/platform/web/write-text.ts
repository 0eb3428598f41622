const encoder = new TextEncoder();

/** The most UTF-8 bytes that a text can take. */
export const roomForText = (text: string): number => text.length * 3;

/**
 * Writes UTF-8 into a WebAssembly module's memory, and gives its length. Ids and records are short
 * and nearly all ASCII, for which a loop is faster than a call into the browser.
 */
export function writeText(memory: Uint8Array, at: number, text: string): number {
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code > 127)
      return encoder.encodeInto(text, memory.subarray(at, at + roomForText(text))).written;
    memory[at + index] = code;
  }
  return text.length;
}
