/**
 * One promise of a port. The suites use no test framework and no platform API, so that Node, a
 * browser's worker and the phone's tests all run the very same checks.
 */
export interface Check<Subject> {
  name: string;
  /** Rejects if the subject breaks the promise. */
  run(subject: Subject): Promise<void>;
}

function difference(actual: unknown, expected: unknown, at: string): string | null {
  if (ArrayBuffer.isView(expected)) {
    if (!ArrayBuffer.isView(actual)) return `${at} is not bytes`;
    const [got, wanted] = [actual as Uint8Array, expected as Uint8Array];
    if (got.length !== wanted.length) return `${at} has ${got.length} bytes, not ${wanted.length}`;
    const index = got.findIndex((byte, n) => byte !== wanted[n]);
    return index < 0 ? null : `${at} differs at byte ${index}`;
  }
  if (typeof expected !== 'object' || !expected || typeof actual !== 'object' || !actual) {
    if (actual === expected) return null;
    return `${at} is ${JSON.stringify(actual)?.slice(0, 200)}, not ${JSON.stringify(expected)?.slice(0, 200)}`;
  }
  if (Array.isArray(actual) !== Array.isArray(expected)) return `${at} has the wrong shape`;
  for (const key of new Set([...Object.keys(actual), ...Object.keys(expected)])) {
    const found = difference(Reflect.get(actual, key), Reflect.get(expected, key), `${at}.${key}`);
    if (found) return found;
  }
  return null;
}

export function same(actual: unknown, expected: unknown, what: string = 'the result'): void {
  const found = difference(actual, expected, what);
  if (found) throw new Error(found);
}

export async function fails(work: () => unknown, what: string): Promise<void> {
  try {
    await work();
  } catch {
    return;
  }
  throw new Error(`${what} did not fail`);
}
