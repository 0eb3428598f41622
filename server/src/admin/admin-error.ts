/** A failure whose message tells the operator what to do. */
export class AdminError extends Error {
  override readonly name = 'AdminError';
}
