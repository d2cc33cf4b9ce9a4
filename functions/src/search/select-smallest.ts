import FlatQueue from 'flatqueue';

/** Returns the items whose value is at most the fraction `tolerance` above the `count`th smallest. */
export function selectSmallest<Item>(
  items: Item[],
  count: number,
  getValue: (item: Item) => number,
  tolerance = 0,
): Item[] {
  if (items.length <= count) return items;
  const values = new Float64Array(items.length);
  const smallestValues = new FlatQueue<number>();
  let maxValue = Infinity;
  for (let index = 0; index < items.length; index++) {
    values[index] = getValue(items[index]);
    if (values[index] >= maxValue) continue;
    smallestValues.push(index, -values[index]);
    if (smallestValues.length > count) smallestValues.pop();
    if (smallestValues.length === count) maxValue = values[smallestValues.peek() ?? index];
  }
  const limit = maxValue + Math.abs(maxValue) * tolerance;
  return items.filter((_, index) => values[index] <= limit);
}
