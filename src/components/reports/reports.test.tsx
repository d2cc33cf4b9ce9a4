import { getAuthorId, type Report } from '@darbak/core/api/reports';
import { movePoint } from '@darbak/core/geo';
import { HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { delay } from 'es-toolkit';
import { act, screen } from 'expo-router/testing-library';
import { ApiError } from '@/services/api-client';
import { signOut, startSession } from '@/store/account/account';
import { listIdentities } from '@/store/account/credentials';
import { HOME } from '@dev/simulators/commute';
import { refuseNextCall } from '@test/support/firebase.fake';
import { createReport } from '@test/support/fixtures';
import {
  advanceTime,
  getSourceProps,
  installAsGuest,
  panMap,
  pressControl,
  pressFeature,
  relaunchApp,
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

it.each([
  ['the opening position', 200, 0],
  ['the current position', 24_000, 24_000],
])('sends %s after driving %d m with the sheet open', async (_, drivenM, expectedM) => {
  await pressControl('إضافة بلاغ');
  await act(async () => services.location.setPosition(movePoint(HOME, 180, drivenM)));
  await advanceTime(5000);
  await pressControl('إرسال بلاغ: زحمة');
  expect(services.api.listRequests('submitReport')).toMatchObject([movePoint(HOME, 180, expectedM)]);
});

it.each([
  [1, 'حفريات'],
  [15, undefined],
])('after %d minutes with the sheet closed, sends the note %s', async (minutes, expectedNote) => {
  await pressControl('إضافة بلاغ');
  await typeText('ملاحظة (اختيارية)', 'حفريات');
  await pressControl('إغلاق');
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  await pressControl('إضافة بلاغ');
  await pressControl('إرسال بلاغ: زحمة');
  expect(services.api.listRequests('submitReport')[0].note).toBe(expectedNote);
});

it('starts the pin where the Map was centred when location is off', async () => {
  services.location.access.foreground = 'blocked';
  services = await relaunchApp(services);
  await panMap(HOME, 16);
  await pressControl('إضافة بلاغ');
  await pressControl('إرسال بلاغ: زحمة');
  expect(services.api.listRequests('submitReport')).toMatchObject([HOME]);
});

it('keeps the sheet of a withdrawn pending report closed when the feed delivers that report', async () => {
  services.api.isServerUp = false;
  await pressControl('إضافة بلاغ');
  await pressControl('إرسال بلاغ: زحمة');
  await pressFeature('reports');
  await pressControl('سحب البلاغ');
  await receiveReport(createReport({ id: services.api.listRequests('submitReport')[0].id, type: 'jam' }));
  await advanceTime();
  expect(screen.queryByRole('heading', { name: 'زحمة' })).toBeNull();
});

it('names a report that is refused after its sheet was closed', async () => {
  services.api.handlers.submitReport = () => delay(2000).then(() => Promise.reject(new ApiError('rate_limited')));
  await pressControl('إضافة بلاغ');
  await pressControl('إرسال بلاغ: حادث');
  await pressControl('إغلاق');
  await advanceTime(2000);
  expect(screen.getByText(/^لم يُرسَل بلاغ الحادث \(4:00 ص\): بلغت الحد الأقصى/)).toBeOnTheScreen();
});

it("tells a closure's author that it needs a confirmation", async () => {
  await pressControl('إضافة بلاغ');
  await pressControl('إرسال بلاغ: إغلاق');
  expect(screen.getByText(/بعد أن يؤكده سائق آخر/)).toBeOnTheScreen();
});

describe('a closure that lies on no road', () => {
  beforeEach(async () => {
    services.api.handlers.submitReport = ({ id, type }) =>
      createReport({ id, type, authorId: getAuthorId(listIdentities()[0], id), isOffRoad: true });
    await pressControl('إضافة بلاغ');
    await pressControl('إرسال بلاغ: إغلاق');
  });

  it('is confirmed to its author as only a pin', () => {
    expect(screen.getByText(/^وصل بلاغك.*لن يغلق طريقًا/)).toBeOnTheScreen();
  });

  it('does not promise a closed road in its details', async () => {
    await pressFeature('reports');
    expect(screen.queryAllByText(/بعد أن يؤكده سائق آخر/).length).toBe(0);
  });
});

it('blocks sending while the note has 141 characters', async () => {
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

it('shows a dismiss vote in the details', async () => {
  await receiveReport(createReport());
  await pressFeature('reports');
  await pressControl('لا');
  expect(screen.getByText(/أفاد سائق واحد بأنه انتهى/)).toBeOnTheScreen();
});

it.each([
  ["from the author's network address as not counted", 'address', /^لم تُحتسب إفادتك/],
  ['whose first reply was lost as counted', undefined, 'شكرًا على إفادتك'],
] as const)('shows a vote %s', async (_, scope, message) => {
  refuseNextCall(services.api, 'submitReportVote', new ApiError('already_voted', '', scope));
  await receiveReport(createReport());
  await pressFeature('reports');
  await pressControl('نعم');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('offers no vote on a report that this phone sent before signing out', async () => {
  await act(() => startSession(services, 'signIn', 'driver@example.com', 'password'));
  await pressControl('إضافة بلاغ');
  await pressControl('إرسال بلاغ: إغلاق');
  act(signOut);
  await pressFeature('reports');
  expect(screen.queryAllByRole('button', { name: 'نعم' }).length).toBe(0);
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
  await advanceTime(MINUTE_MS + 5000);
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
