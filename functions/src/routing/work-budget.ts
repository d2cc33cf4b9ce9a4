/** Counts units of work, so that a request is bounded by the same amount on any machine. */
export class WorkBudget {
  spentCount = 0;

  constructor(private readonly maxCount: number) {}

  /** Spends `count` units, or all that remain. Returns false once none remain. */
  spendUnits(count: number): boolean {
    this.spentCount = Math.min(this.spentCount + count, this.maxCount);
    return this.spentCount < this.maxCount;
  }
}
