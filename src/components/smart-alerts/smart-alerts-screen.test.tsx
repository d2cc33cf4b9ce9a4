import { createPinnedPlace } from '@darbak/core/places';
import { getTimeMs, WORKDAYS } from '@darbak/core/time';
import { act, screen } from 'expo-router/testing-library';
import { createSchedule } from '@/lib/smart-alerts/schedule';
import type { Services } from '@/services/services';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { updatePreferences } from '@/store/settings/use-preferences';
import { addReminder } from '@/store/smart-alerts/reminders';
import { useManualTrip } from '@/store/smart-alerts/use-manual-trip';
import { HOME, WORK } from '@dev/simulators/commute';
import { planCommute } from '@test/support/fixtures';
import { advanceTime, installAsGuest, pressControl, renderApp, setSwitch, typeText } from '@test/support/render-app';
import { addTrip, learnTrips, planWeek, SUNDAY } from '@test/support/smart-alerts';
import { grantPermissions, restartApp, type TestServices } from '@test/support/test-services';

let services: TestServices;
beforeEach(() => void (services = installAsGuest()));

describe('turning learning on', () => {
  beforeEach(async () => {
    await renderApp(services, '/smart-alerts');
    await setSwitch('تعلّم أماكني وأوقاتي', true);
  });

  it('explains before it requests background location', () => {
    expect(screen.getByText('التعلّم يحتاج إلى موقعك في الخلفية')).toBeOnTheScreen();
    expect(services.location.access.background).toBe('requestable');
  });

  it('starts location updates after consent', async () => {
    await pressControl('متابعة');
    expect(services.background.activeTracking).toEqual(new Set(['smartAlerts']));
  });

  describe.each([
    [{ background: 'blocked' }, /«طوال الوقت»$/],
    [{ isPrecise: false }, /^موقعك تقريبي، والتعلّم/],
    [{ areServicesEnabled: false }, /^خدمة الموقع مطفأة/],
  ])('with the location access %j', (access, expectedMessage) => {
    beforeEach(async () => {
      await pressControl('متابعة');
      services.location.access = Object.assign({ ...services.location.access }, access);
      await advanceTime(10_000);
    });

    it('names the problem', () => {
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    it('does not say that it is learning', () => {
      expect(screen.queryByText(/يتعلّم على جهازك|نتعرّف على مكان/)).toBeNull();
    });
  });

  it('says that notifications were refused before any trip exists', async () => {
    services.notifications.permission = 'requestable';
    services.notifications.dialogAnswer = 'blocked';
    await pressControl('متابعة');
    expect(screen.getByText('يلزم إذن الإشعارات')).toBeOnTheScreen();
  });
});

describe('a trip added by hand', () => {
  beforeEach(async () => {
    await renderApp(services, '/smart-alerts');
    await pressControl('إضافة رحلة');
    await pressControl('من');
    await pressControl(/^موقعي الحالي/);
    await pressControl('إلى');
    await typeText('البحث عن مكان', 'جامعة الملك سعود');
    await pressControl(/^جامعة الملك سعود/);
    await pressControl('حفظ');
  });

  it('is the next departure', () => {
    expect(screen.getByText('اليوم 7:00 ص')).toBeOnTheScreen();
  });

  it('moves its alert when its time is edited', async () => {
    await pressControl(/^خيارات من/);
    await pressControl('تعديل الوقت والأيام');
    await pressControl('وقت الخروج: تأخير ساعة');
    await pressControl('حفظ');
    expect(services.notifications.listPending()[0].fireAtMs).toBe(Date.parse('2027-01-10T07:45+03:00'));
  });

  it('keeps its time to leave when it gets an arrival time', async () => {
    await pressControl(/^خيارات من/);
    await pressControl('تعديل الوقت والأيام');
    await pressControl('أصل قبل');
    await pressControl('حفظ');
    expect(services.notifications.listPending()[0].title).toMatch(/^اخرج قبل 7:0[0-4]/);
  });

  it('sends no alert today once it is muted for today', async () => {
    await pressControl(/^خيارات من/);
    await pressControl('كتم التنبيه');
    await pressControl('كتم اليوم فقط');
    expect(services.notifications.listPending()[0].fireAtMs).toBe(Date.parse('2027-01-11T06:45+03:00'));
  });

  it('takes another time on one weekday', async () => {
    await pressControl(/^خيارات من/);
    await pressControl('تعديل الوقت والأيام');
    await setSwitch('وقت مختلف لكل يوم', true);
    await pressControl('اثنين 7:00 ص');
    await pressControl('الاثنين: تأخير ساعة');
    await pressControl('حفظ');
    const times = services.notifications.listPending().map(({ title }) => title.split(' ')[1]);
    expect(times.slice(0, 3)).toEqual(['7:00', '8:00', '7:00']);
  });

  it('gets a return trip without picking its places again', async () => {
    await pressControl(/^خيارات من/);
    await pressControl('إضافة رحلة العودة');
    await pressControl('حفظ');
    expect(services.notifications.listPending()[1].title).toMatch(/^خروجك 4:00 م: من جامعة الملك سعود/);
  });

  it('opens in Route Preview from its alert at a cold start', async () => {
    screen.unmount();
    services.notifications.launchTarget = services.notifications.listPending()[0].target;
    await renderApp(restartApp(services));
    expect(screen.getByRole('button', { name: 'تغيير الوجهة: جامعة الملك سعود' })).toBeOnTheScreen();
  });
});

describe('the first alert on a phone with an exact alarm setting', () => {
  beforeEach(async () => {
    grantPermissions(services);
    Object.assign(services.device, { openExactAlarmSettings: jest.fn() });
    addTrip(services, createSchedule(WORKDAYS, 7 * 60));
    await renderApp(services, '/smart-alerts');
  });

  it('offers to open the setting', async () => {
    await pressControl('فتح الإعدادات');
    expect((services as Services).device.openExactAlarmSettings).toHaveBeenCalled();
  });

  it('makes no second offer after a restart', async () => {
    await pressControl('ليس الآن');
    screen.unmount();
    await renderApp(restartApp(services), '/smart-alerts');
    expect(screen.queryByText('ليصلك التنبيه في وقته')).toBeNull();
  });

  it('is scheduled again on the return from the settings', async () => {
    const [{ id }] = services.notifications.listPending();
    const scheduleNotification = jest.spyOn(services.notifications, 'scheduleNotification');
    for (const isForeground of [false, true]) await act(async () => services.device.setForeground(isForeground));
    await advanceTime(100);
    expect(scheduleNotification).toHaveBeenCalledWith(expect.objectContaining({ id }));
  });
});

describe('a learned trip', () => {
  it('says why it is paused after days at home', async () => {
    grantPermissions(services);
    updatePreferences({ smartAlerts: true });
    learnTrips(services, planWeek(-2));
    await renderApp(services, '/smart-alerts');
    expect(screen.getAllByText(/^متوقف لأنك لم تخرج/)).toHaveLength(2);
  });

  it('lends its places to a new trip', async () => {
    learnTrips(services, planWeek(-1));
    await renderApp(services, '/add-trip');
    for (const name of ['العمل', 'البيت']) await pressControl(name);
    expect(useManualTrip.getState()).toMatchObject({ from: { name: 'العمل' }, to: { name: 'البيت' } });
  });

  it('is said to keep alerting while learning is off', async () => {
    learnTrips(services, planWeek(-1));
    await renderApp(services, '/smart-alerts');
    expect(screen.getByText(/تستمر تنبيهات الرحلات التي تعلّمها/)).toBeOnTheScreen();
  });
});

describe('a reminder', () => {
  const timing = { timeKind: 'arrive' as const, timeMs: getTimeMs(SUNDAY + 1, 10 * 60) };

  beforeEach(async () => {
    const ends = { origin: createPinnedPlace(HOME, 'الشقة'), destination: createPinnedPlace(WORK, 'العيادة') };
    await addReminder(services, { ...ends, ...timing, stops: [], route: planCommute() });
  });

  it('is cancelled from its row', async () => {
    await renderApp(services, '/smart-alerts');
    await pressControl('إلغاء تذكير من الشقة إلى العيادة');
    expect(services.notifications.listPending()).toEqual([]);
  });

  it('opens its trip with its time from the notification', async () => {
    services.notifications.launchTarget = services.notifications.listPending()[0].target;
    await renderApp(restartApp(services));
    expect(useTripDraft.getState().draft).toMatchObject({ destination: { name: 'العيادة' }, timing });
  });
});

it('offers Retry when the encrypted storage cannot be opened', async () => {
  services.storage.isLocked = true;
  jest.spyOn(console, 'warn').mockReturnValue();
  await renderApp(restartApp(services), '/smart-alerts');
  services.storage.isLocked = false;
  await pressControl('إعادة المحاولة');
  expect(screen.getByText('تنبيه قبل أن تخرج')).toBeOnTheScreen();
});
