import { formatDuration } from './duration-text';

it.each([
  [0, 'دقيقة'],
  [2, 'دقيقتان'],
  [3, '3 دقائق'],
  [11, '11 دقيقة'],
  [60, 'ساعة'],
  [125, 'ساعتان و5 دقائق'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes * 60)).toBe(expected);
});

it('inflects the dual in the genitive', () => {
  expect(formatDuration(122 * 60, 'genitive')).toBe('ساعتين ودقيقتين');
});
