import seedrandom from 'seedrandom';

/** A seeded random source, so that generated cities, drivers and benchmarks are the same on every run. */
export class Random {
  private readonly getFraction: () => number;

  constructor(seed: string) {
    this.getFraction = seedrandom(seed);
  }

  getUniform(min = 0, max = 1): number {
    return min + (max - min) * this.getFraction();
  }

  getGaussian(standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.getFraction()));
    return standardDeviation * radius * Math.cos(2 * Math.PI * this.getFraction());
  }

  getIndex(length: number): number {
    return Math.floor(this.getFraction() * length);
  }

  pickItem<Item>(items: ArrayLike<Item>): Item {
    return items[this.getIndex(items.length)];
  }
}
