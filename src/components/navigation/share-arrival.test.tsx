import { createPinnedPlace } from '@darbak/core/places';
import { DAY_MS, HOUR_MS } from '@darbak/core/time';
import { WORK } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import { installApp } from '@test/support/test-services';
import { shareArrival } from './share-arrival';

const planTimes = (delayMs: number) => ({ departAtMs: NIGHT_MS + delayMs, arriveAtMs: NIGHT_MS + delayMs + HOUR_MS });

it.each([
  ['under way', { arriveAtMs: NIGHT_MS + HOUR_MS }, 'أنا في الطريق إلى العمل، ووصولي المتوقع 5:00 ص.'],
  ['that leaves now', planTimes(0), 'أنا في الطريق إلى العمل، ووصولي المتوقع 5:00 ص.'],
  ['later today', planTimes(HOUR_MS), 'سأذهب إلى العمل، ووصولي المتوقع 6:00 ص.'],
  ['tomorrow', planTimes(DAY_MS), 'سأذهب إلى العمل، ووصولي المتوقع غدًا 5:00 ص.'],
  ['that has ended', {}, 'وصلت إلى العمل.'],
])('shares a trip %s with a link to its destination', (_, times, expectedText) => {
  const services = installApp();
  shareArrival(services, { destination: createPinnedPlace(WORK, 'العمل'), ...times });
  expect(services.device.sharedTexts).toEqual([`${expectedText}\nhttps://maps.google.com/?q=24.690300,46.685300`]);
});
