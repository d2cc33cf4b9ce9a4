import { planCommute } from '@test/support/fixtures';
import { createEstimate } from './estimates';

const SUBJECT = { patternId: 'pattern', scheduledAtMs: 0, departAtMs: 0, fetchedAtMs: 0 };
const incident = { type: 'closure', isConfirmed: true, roadName: 'طريق المدينة' } as const;
const CLOSED_ROUTE = { ...planCommute(), status: 'grey', incident } as const;

it.each([
  ['طريق الأمير سلطان', 'طريق الأمير سلطان'],
  ['طريق المدينة', null],
])('gives an alternative via %s the name %p when طريق المدينة is closed', (via, expected) => {
  const { alternative } = createEstimate(SUBJECT, [{ ...planCommute(), via }, CLOSED_ROUTE], CLOSED_ROUTE);
  expect(alternative?.via).toBe(expected);
});
