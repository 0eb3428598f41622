/** Lets tasks that share a key take turns, while all others run side by side. */
export class KeyedLock {
  private readonly tails = new Map<string, Promise<void>>();

  /** Takes its place in every key's line at once, so two tasks can never wait for each other. */
  async run<T>(keys: string[], task: () => Promise<T>): Promise<T> {
    const ahead = keys.flatMap((key) => this.tails.get(key) ?? []);
    let release!: () => void;
    const turn = new Promise<void>((resolve) => (release = resolve));
    for (const key of keys) this.tails.set(key, turn);
    try {
      if (ahead.length > 0) await Promise.all(ahead);
      return await task();
    } finally {
      for (const key of keys) if (this.tails.get(key) === turn) this.tails.delete(key);
      release();
    }
  }
}
