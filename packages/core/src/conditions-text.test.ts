import { describeConditions } from './conditions-text';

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
