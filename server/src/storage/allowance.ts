/** Memory that requests may share for a short cut. One that finds none left takes the long way. */
export class Allowance {
  private free: number;

  constructor(bytes: number) {
    this.free = bytes;
  }

  /** Gives the function that returns the bytes, or null. */
  take(bytes: number): (() => void) | null {
    if (bytes > this.free) return null;
    this.free -= bytes;
    return () => void (this.free += bytes);
  }
}
