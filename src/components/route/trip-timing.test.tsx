import { movePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { DAY_MS, MINUTE_MS, toIsoString } from '@darbak/core/time';
import { act, screen } from 'expo-router/testing-library';
import { listSmartAlertTrips } from '@/lib/smart-alerts/patterns';
import { replaceWaypointPlace } from '@/store/route/stop-actions';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { useScheduledAlerts, useSmartAlerts } from '@/store/smart-alerts/use-smart-alerts';
import { WORK } from '@dev/simulators/commute';
import { createDeliveries } from '@test/support/deliveries';
import { advanceTime, installAsGuest, pressControl } from '@test/support/render-app';
import { getLastTripRequest, listLabels, renderDetails, renderPreview } from '@test/support/route-preview';
import { delayReplies, movePhone } from '@test/support/search-screen';
import { grantPermissions, shiftPhoneClock, type TestServices } from '@test/support/test-services';

const toMs = (time: string) => Date.parse(`2027-01-10T${time}:00+03:00`);
const BAR_LABEL = /^الخروج .*: /;

let services: TestServices;
beforeEach(() => {
  services = installAsGuest(toMs('07:12'));
  grantPermissions(services);
});

function renderArrivalBy(time: string) {
  return renderPreview(services, { timing: { timeKind: 'arrive', timeMs: toMs(time) } });
}

function listBarTimes() {
  return listLabels(BAR_LABEL).map((label) => label.split(/:? /)[1]);
}

describe('the time sheet', () => {
  beforeEach(async () => {
    await renderPreview(services);
    await pressControl(/^وقت الرحلة/);
  });

  it('requests an arrival a week ahead', async () => {
    await pressControl('الأحد القادم');
    await pressControl('تم');
    expect(getLastTripRequest(services).arriveBy).toBe(toIsoString(toMs('08:30') + 7 * DAY_MS));
  });

  it('requests a later departure', async () => {
    await pressControl('أخرج في', 'radio');
    await pressControl('مساءً');
    await pressControl('تم');
    expect(getLastTripRequest(services).departAt).toBe(toIsoString(toMs('20:30')));
  });

  it('refuses a time that has passed', async () => {
    await pressControl('وقت الوصول: تقديم ساعة');
    await pressControl('وقت الوصول: تقديم ساعة');
    expect(screen.getByRole('button', { name: 'تم' })).toBeDisabled();
  });
});

it("names next week's Friday in the feminine", async () => {
  await renderPreview(installAsGuest(toMs('07:12') + 5 * DAY_MS));
  await pressControl(/^وقت الرحلة/);
  expect(screen.getByText('الجمعة القادمة')).toBeOnTheScreen();
});

describe('a reminder', () => {
  beforeEach(async () => {
    await renderArrivalBy('09:00');
    await pressControl('ذكّرني');
  });

  it('fires about 15 minutes before the time to leave that is on screen', () => {
    const [{ fireAtMs }] = useScheduledAlerts.getState().scheduledAlerts;
    const [, time] = screen.getByText(/اخرج قبل/).props.children.match(/اخرج قبل (\S+)/);
    // The reminder's own request has rounded ends, so its duration can differ a little.
    expect(Math.abs(toMs(`0${time}`) - 15 * MINUTE_MS - fireAtMs)).toBeLessThanOrEqual(2 * MINUTE_MS);
  });

  it('follows the choice of another route', async () => {
    await pressControl(listLabels(/كم.*عبر/)[1], 'radio');
    const selectedPolyline = useTripDraft.getState().chosenPolyline;
    expect(listSmartAlertTrips(useSmartAlerts.getState())).toMatchObject([{ pattern: { selectedPolyline } }]);
  });

  it('follows the replacement of the destination by a car park', async () => {
    const carPark = movePoint(WORK, 0, 900);
    act(() => replaceWaypointPlace(0, createPinnedPlace(carPark, 'مواقف')));
    await advanceTime(1000);
    await advanceTime();
    expect(listSmartAlertTrips(useSmartAlerts.getState())).toMatchObject([
      { to: { lat: expect.closeTo(carPark.lat, 4) } },
    ]);
  });

  it('moves to another time of the same day', async () => {
    await pressControl(/^وقت الرحلة/);
    await pressControl('وقت الوصول: تأخير ساعة');
    await pressControl('تم');
    await pressControl('انقل التذكير');
    expect(listSmartAlertTrips(useSmartAlerts.getState())).toMatchObject([{ pattern: { minuteOfDay: 10 * 60 } }]);
  });

  it('stays when the same trip gets a reminder on another day', async () => {
    await pressControl(/^وقت الرحلة/);
    await pressControl('غدًا');
    await pressControl('تم');
    await pressControl('ذكّرني');
    expect(listSmartAlertTrips(useSmartAlerts.getState())).toHaveLength(2);
  });

  it('gives way to Start once it has fired, also nearer to the destination', async () => {
    jest.setSystemTime(useScheduledAlerts.getState().scheduledAlerts[0].fireAtMs);
    await movePhone(services, movePoint(WORK, 0, 2000));
    await advanceTime(MINUTE_MS);
    expect(screen.getByRole('button', { name: 'ابدأ' })).toBeEnabled();
  });

  it('can be cancelled', async () => {
    await pressControl('إلغاء التذكير');
    await advanceTime(1000);
    expect(useScheduledAlerts.getState().scheduledAlerts).toEqual([]);
  });
});

describe('an arrival time that cannot be met', () => {
  it('is reported with the delay', async () => {
    await renderArrivalBy('07:20');
    expect(screen.getByText(/^لن تصل في وقتك: تتأخر نحو \d+/)).toBeOnTheScreen();
  });

  it('is routed for a departure now', async () => {
    await renderArrivalBy('07:20');
    expect(getLastTripRequest(services).arriveBy).toBeUndefined();
  });

  it('offers Start once the time to leave passes on screen', async () => {
    await renderArrivalBy('08:30');
    jest.setSystemTime(toMs('08:25'));
    await advanceTime(MINUTE_MS);
    expect(screen.getByRole('button', { name: 'ابدأ' })).toBeEnabled();
  });

  it("is not inferred from a phone's wrong date", async () => {
    shiftPhoneClock(services, DAY_MS);
    await renderArrivalBy('09:00');
    await advanceTime(5000);
    expect(screen.getByText(/اخرج قبل 8:/)).toBeOnTheScreen();
  });
});

describe('the departure chart', () => {
  const BAR_TIMES = ['الآن', '7:30', '8:00', '8:30', '9:00', '9:30', '10:00'];

  it('has its bars on whole half hours', async () => {
    await renderDetails(services);
    await advanceTime();
    expect(listBarTimes()).toEqual(BAR_TIMES);
  });

  it("plans the trip for a tapped bar's time", async () => {
    await renderDetails(services);
    await advanceTime();
    await pressControl(/^الخروج 9:30/, 'radio');
    expect(getLastTripRequest(services).departAt).toBe(toIsoString(toMs('09:30')));
  });

  it('keeps its bars in place after a tap', async () => {
    await renderDetails(services);
    await advanceTime();
    delayReplies(services, 'route', 3000);
    await pressControl(/^الخروج 9:30/, 'radio');
    await advanceTime(3000);
    expect(listBarTimes()).toEqual(BAR_TIMES);
  });

  it('counts the stays, as the headline does', async () => {
    await renderDetails(services, { stops: [{ ...createDeliveries(1)[0], stayMinutes: 10 }] });
    await advanceTime();
    const duration = listLabels(/^الخروج الآن/)[0].split(': ')[1];
    expect(screen.getByRole('heading', { name: duration })).toBeOnTheScreen();
  });

  it('is collapsed at night', async () => {
    await renderDetails(installAsGuest(toMs('01:30')));
    await advanceTime();
    expect(screen.getByRole('button', { name: 'أخرج الآن أم أنتظر؟' })).toBeCollapsed();
  });
});
