import { createHash } from 'node:crypto';

export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string | number) {}

  /** Returns an integer from 0 to `limit` - 1. */
  drawInteger(limit: number) {
    this.drawCount += 1;
    return (
      createHash('md5').update(`${this.seed}/${this.drawCount}`).digest().readUInt32BE() % limit
    );
  }

  drawBoolean(truePercentage: number) {
    return this.drawInteger(100) < truePercentage;
  }

  /** `items` must not be empty. */
  drawItem<Item>(items: readonly Item[]) {
    return items[this.drawInteger(items.length)]!;
  }
}
