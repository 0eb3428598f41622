/** The code of an error from the system or from SQLite, such as `ENOENT`. */
export function errnoOf(error: unknown): string {
  return String((error as { code?: unknown } | null)?.code ?? '');
}
