/** Lets tasks wait for a condition that some other code brings about. */
export class Changes {
  private waiting: (() => void)[] = [];

  announce(): void {
    for (const resolve of this.waiting.splice(0)) resolve();
  }

  next(): Promise<void> {
    return new Promise((resolve) => this.waiting.push(resolve));
  }

  async until(condition: () => boolean): Promise<void> {
    while (!condition()) await this.next();
  }
}
