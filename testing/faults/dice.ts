import { noise } from '../files.ts';

/** Choices that follow from a seed. */
export class Dice {
  private readonly seed: string;
  private throws = 0;

  constructor(seed: string) {
    this.seed = seed;
  }

  /** From `least` to `most`, both included. */
  between(least: number, most: number): number {
    return least + (noise(`${this.seed}/${this.throws++}`, 4).readUInt32BE() % (most - least + 1));
  }

  oneIn(count: number): boolean {
    return this.between(1, count) === 1;
  }

  shuffled<T>(values: readonly T[]): T[] {
    const left = [...values];
    return values.map(() => left.splice(this.between(0, left.length - 1), 1)[0]!);
  }
}

/** Deals every card once before any comes again, so that a short run meets each kind. */
export class Deck<T> {
  private readonly dice: Dice;
  private readonly cards: readonly T[];
  private left: T[] = [];

  constructor(dice: Dice, cards: readonly T[]) {
    this.dice = dice;
    this.cards = cards;
  }

  deal(): T {
    if (this.left.length === 0) this.left = this.dice.shuffled(this.cards);
    return this.left.pop()!;
  }
}
