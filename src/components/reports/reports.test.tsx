import { getAuthorId, type Report } from '@darbak/core/api/reports';
import { HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { act, screen } from 'expo-router/testing-library';
import { listIdentities } from '@/store/account/credentials';
import { HOME } from '@dev/simulators/commute';
import { createReport } from '@test/support/fixtures';
import {
  advanceTime,
  getSourceProps,
  installAsGuest,
  pressControl,
  pressFeature,
  renderApp,
  typeText,
} from '@test/support/render-app';
import type { TestServices } from '@test/support/test-services';

let services: TestServices;

beforeEach(async () => {
  services = installAsGuest();
  await renderApp(services);
});

const receiveReport = (report: Report) => act(() => services.reportFeed.subscribers.notifyListeners([report]));

it('sends a report in two taps', async () => {
  await pressControl('إضافة بلاغ');
  await pressControl('إرسال بلاغ: زحمة');
  expect(services.api.listRequests('submitReport')).toMatchObject([{ type: 'jam', ...HOME }]);
});

it('keeps a note of 141 characters and does not send it', async () => {
  await pressControl('إضافة بلاغ');
  await typeText('ملاحظة (اختيارية)', 'م'.repeat(141));
  expect(screen.getByText('141 من 140')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'إرسال بلاغ: زحمة' })).toBeDisabled();
});

it("shows a pin's road, note and age", async () => {
  await receiveReport(createReport({ roadName: 'طريق الملك فهد', note: '{{count}} $t(x)' }));
  await advanceTime(2 * MINUTE_MS + 5000);
  await pressFeature('reports');
  for (const text of ['طريق الملك فهد', '{{count}} $t(x)', /قبل دقيقتين/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it("votes on another driver's report", async () => {
  await receiveReport(createReport());
  await pressFeature('reports');
  await pressControl('لا');
  expect(services.api.listRequests('submitReportVote')).toMatchObject([{ vote: 'dismiss' }]);
});

it("withdraws the user's own report", async () => {
  const report = createReport();
  await receiveReport({ ...report, authorId: getAuthorId(listIdentities()[0], report.id) });
  await pressFeature('reports');
  await pressControl('سحب البلاغ');
  expect(getSourceProps('reports').shape.features).toEqual([]);
});

it("expires a pin by the server's clock", async () => {
  await receiveReport(createReport({ type: 'jam' }));
  services.api.serverClockOffsetMs = HOUR_MS;
  await advanceTime(5000);
  expect(getSourceProps('reports').shape.features).toEqual([]);
});

it('subscribes again on resume', async () => {
  const subscriberCounts = [false, true].map((isForeground) => {
    act(() => services.device.setForeground(isForeground));
    return services.reportFeed.subscribers.count;
  });
  await advanceTime();
  expect(subscriberCounts).toEqual([0, 1]);
});
