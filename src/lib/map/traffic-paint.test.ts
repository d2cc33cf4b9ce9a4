import { TRAFFIC_LEVELS, type TrafficLevel } from '@darbak/core/traffic-level';
import { range } from 'es-toolkit';
import { createPaint, updatePaint } from './traffic-paint';

const SEGMENT_COUNT = 2000;

it('draws the latest levels after any sequence of small and large changes', () => {
  let levels: TrafficLevel[] = Array(SEGMENT_COUNT).fill('green');
  let paint = createPaint(levels);
  const states = new Map<string, TrafficLevel>();

  for (const stride of [50, 3, 21, 23, 29, 31, 37, 1, 40, 2]) {
    levels = levels.map((level, index) =>
      index % stride === 0 ? TRAFFIC_LEVELS[(TRAFFIC_LEVELS.indexOf(level) + 1) % 3] : level,
    );
    paint = updatePaint(levels, paint);
    const { id, orange, red } = paint.snapshot;
    for (const index of paint.changedIndexes) states.set(`${id}/${index}`, levels[index]);

    const getFilterLevel = (index: number) =>
      (red.includes(index) && 'red') || (orange.includes(index) && 'orange') || 'green';
    expect(range(SEGMENT_COUNT).map((index) => states.get(`${id}/${index}`) ?? getFilterLevel(index))).toEqual(levels);
  }
  expect(paint.snapshot.id).toBeGreaterThan(0);
});
