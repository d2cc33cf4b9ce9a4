import { describeConditions, type WordedConditions } from './conditions-text';

it.each([
  [47, 47, 10, 'كالمعتاد في هذا الوقت، والزحمة تضيف 10 دقائق'],
  [48, 47, 11, 'كالمعتاد في هذا الوقت، والزحمة تضيف 11 دقيقة'],
  [20, 20, 0, 'كالمعتاد في هذا الوقت، دون زحمة'],
  [55, 47, 18, 'أطول من المعتاد بـ8 دقائق، والزحمة تضيف 18 دقيقة'],
  [22, 20, 2, 'أطول من المعتاد بدقيقتين، والزحمة تضيف دقيقتين'],
  [40, 47, 3, 'أسرع من المعتاد بـ7 دقائق، والزحمة تضيف 3 دقائق'],
])('words %d minutes against a usual %d with a delay of %d', (minutes, usualMinutes, delayMinutes, expected) => {
  const durations = { durationS: minutes * 60, usualDurationS: usualMinutes * 60, delayS: delayMinutes * 60 };
  expect(describeConditions(durations)).toBe(expected);
});

describe('with an incident', () => {
  const USUAL = { durationS: 2400, usualDurationS: 2400, delayS: 540 };
  const ACCIDENT = { type: 'accident', isConfirmed: true, roadName: 'طريق العروبة' } as const;

  it.each<[Partial<WordedConditions>, string]>([
    [{ incident: ACCIDENT, durationS: 2880 }, 'حادث على طريق العروبة، أطول من المعتاد بـ8 دقائق'],
    [{ incident: ACCIDENT }, 'حادث على طريق العروبة، والزحمة تضيف 9 دقائق'],
    [{ incident: { ...ACCIDENT, isConfirmed: false, roadName: null }, delayS: 0 }, 'بلاغ عن حادث على المسار'],
    [{ incident: { ...ACCIDENT, type: 'closure' }, status: 'grey' }, 'إغلاق على طريق العروبة'],
    [{ status: 'grey' }, 'جزء من المسار مغلق'],
  ])('words %j', (conditions, expected) => {
    expect(describeConditions({ ...USUAL, ...conditions })).toBe(expected);
  });
});
