import { range } from 'es-toolkit';
import fc from 'fast-check';
import { BucketQueue } from './bucket-queue';

function popAllEdges(queue: BucketQueue) {
  const edges = [];
  while (!queue.isEmpty()) edges.push(queue.popEdge());
  return edges;
}

it('pops edges in the order of their whole seconds', () => {
  const property = fc.property(fc.array(fc.integer({ min: 0, max: 1_000_000 })), (tenths) => {
    const queue = new BucketQueue();
    tenths.forEach((value, edge) => queue.pushEdge(edge, value / 10));
    const seconds = tenths.map((value) => Math.floor(value / 10));
    expect(popAllEdges(queue).map((edge) => seconds[edge])).toEqual(seconds.toSorted((a, b) => a - b));
  });
  fc.assert(property, { seed: 1 });
});

it('accepts a priority below that of the last popped edge', () => {
  const queue = new BucketQueue();
  queue.pushEdge(1, 50);
  queue.pushEdge(2, 60);
  queue.popEdge();
  queue.pushEdge(3, 10);
  expect(popAllEdges(queue)).toEqual([3, 2]);
});

it('keeps every edge when it grows', () => {
  const queue = new BucketQueue();
  for (const edge of range(40_000)) queue.pushEdge(edge, edge);
  expect(popAllEdges(queue)).toEqual(range(40_000));
});

it('pops no edge from before clearEntries', () => {
  const queue = new BucketQueue();
  queue.pushEdge(1, 5);
  queue.clearEntries();
  queue.pushEdge(2, 9);
  queue.pushEdge(3, 7);
  expect(popAllEdges(queue)).toEqual([3, 2]);
});
