import { CITIES } from '@darbak/core/cities';
import { movePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { HOUR_MS } from '@darbak/core/time';
import { screen } from 'expo-router/testing-library';
import { createStop } from '@/lib/route/planned-stop';
import { createRound } from '@/lib/route/waypoints';
import { requireDraft } from '@/store/route/use-trip-draft';
import { updatePreferences, usePreferences } from '@/store/settings/use-preferences';
import { parseLocalTime } from '@test/support/prayer';
import { installAsGuest, pressControl, renderApp, setSwitch } from '@test/support/render-app';
import { renderPreview } from '@test/support/route-preview';

const BEFORE_MAGHRIB_MS = parseLocalTime('2027-01-10 17:13');
const FRIDAY_NOON_MS = parseLocalTime('2027-01-15 11:55');

describe('the weather sheet', () => {
  it('shows the time until the next prayer', async () => {
    await renderApp(installAsGuest(BEFORE_MAGHRIB_MS));
    await pressControl(/^الطقس/);
    for (const text of ['أذان المغرب', '5:23 م', 'بعد 10 دقائق']) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("follows the server's time on a phone with a wrong clock", async () => {
    const services = installAsGuest(BEFORE_MAGHRIB_MS - 9 * HOUR_MS);
    services.api.serverClockOffsetMs = 9 * HOUR_MS;
    await renderApp(services);
    await pressControl(/^الطقس/);
    expect(screen.getByText('أذان المغرب')).toBeOnTheScreen();
  });
});

describe('an adhan during the trip', () => {
  it('is shown for a later departure', async () => {
    await renderPreview(installAsGuest(), { timing: { timeKind: 'depart', timeMs: FRIDAY_NOON_MS } });
    expect(screen.getByText(/أذان الجمعة 12:0\d م أثناء رحلتك/)).toBeOnTheScreen();
  });

  it('lists the Friday mosques first for Friday prayer', async () => {
    await renderPreview(installAsGuest(FRIDAY_NOON_MS));
    await pressControl('مسجد قريب');
    const rows = screen.getAllByRole('button', { name: /^توقف عند/ });
    const fridayRows = screen.getAllByRole('button', { name: /^توقف عند جامع/ });
    expect(fridayRows.map((row) => rows.indexOf(row))).toEqual([...fridayRows.keys()]);
  });

  it('stops offering a mosque once one is added', async () => {
    await renderPreview(installAsGuest(BEFORE_MAGHRIB_MS));
    await pressControl('مسجد قريب');
    await pressControl(/^توقف عند/);
    expect(screen.getByText('أذان المغرب 5:23 م أثناء رحلتك')).toBeOnTheScreen();
    expect(screen.queryByText('مسجد قريب')).toBeNull();
  });

  it('keeps the trip at the added mosque until the prayer has ended', async () => {
    await renderPreview(installAsGuest(BEFORE_MAGHRIB_MS));
    await pressControl('مسجد قريب');
    await pressControl(/^توقف عند/);
    expect(requireDraft().stops?.[0].stayMinutes).toBeGreaterThanOrEqual(15);
  });

  it('is turned off in Settings', async () => {
    await renderApp(installAsGuest(), '/settings');
    await setSwitch('أوقات الصلاة', false);
    expect(usePreferences.getState().showsPrayerTimes).toBe(false);
  });

  it('is hidden while showsPrayerTimes is false', async () => {
    const services = installAsGuest(BEFORE_MAGHRIB_MS);
    updatePreferences({ showsPrayerTimes: false });
    await renderPreview(services);
    expect(screen.queryByText(/أذان/)).toBeNull();
  });
});

describe('arrive-by', () => {
  it('sets a time before iftar in Ramadan', async () => {
    await renderPreview(installAsGuest(parseLocalTime('2027-02-08 15:00')));
    await pressControl(/^وقت الرحلة/);
    await pressControl('قبل الإفطار');
    await pressControl('تم');
    expect(requireDraft().timing).toEqual({ timeKind: 'arrive', timeMs: parseLocalTime('2027-02-08 17:29') });
  });

  it('compares an arrival for iftar with the adhan', async () => {
    const timing = { timeKind: 'arrive', timeMs: parseLocalTime('2027-02-08 17:29') } as const;
    await renderPreview(installAsGuest(parseLocalTime('2027-02-08 15:00')), { timing });
    expect(screen.getByText(/قبل الإفطار 5:44 م/)).toBeOnTheScreen();
  });

  it('words its deadline differently from the expected arrival', async () => {
    await renderPreview(installAsGuest(), { timing: { timeKind: 'arrive', timeMs: FRIDAY_NOON_MS } });
    expect(screen.getByText(/^الوصول 11:\d\d ص، قبل موعدك الجمعة 11:55 ص/)).toBeOnTheScreen();
  });

  it('does not offer iftar outside Ramadan', async () => {
    await renderPreview(installAsGuest());
    await pressControl(/^وقت الرحلة/);
    expect(screen.queryByText('قبل الإفطار')).toBeNull();
  });
});

describe("a trip to the Prophet's Mosque at Friday noon", () => {
  beforeEach(async () => {
    const services = installAsGuest(FRIDAY_NOON_MS);
    services.location.setPosition(movePoint(CITIES.medina.centre, 270, 6000));
    await renderPreview(services, { destination: createPinnedPlace(CITIES.medina.centre, 'الحرم') });
  });

  it('does not describe the traffic as typical', () => {
    expect(screen.queryByText(/كالمعتاد|دون زحمة/)).toBeNull();
  });

  it('says that crowds are not in the estimate', () => {
    expect(screen.getByText(/حول المسجد النبوي وقت صلاة الجمعة، والمدة لا تشملها/)).toBeOnTheScreen();
  });

  it('has the status of an expected crowd', () => {
    expect(screen.getByText('زحام متوقع')).toBeOnTheScreen();
  });

  it('gives no advice about waiting', async () => {
    await pressControl('عرض التفاصيل');
    expect(screen.queryByText(/أنتظر|الانتظار/)).toBeNull();
  });

  it('ends at the chosen car park', async () => {
    await pressControl('المواقف');
    await pressControl(/مواقف العنبرية/);
    expect(requireDraft().destination.name).toBe('مواقف العنبرية');
  });
});

it("offers no car park to replace a pasted stop beside the Prophet's Mosque", async () => {
  const { centre } = CITIES.medina;
  const services = installAsGuest(FRIDAY_NOON_MS);
  services.location.setPosition(movePoint(centre, 270, 6000));
  const stops = [centre, movePoint(centre, 270, 3000)].map((point) => createStop(createPinnedPlace(point)));
  await renderPreview(services, createRound(stops));
  expect(screen.getByText(/^يُتوقع زحام/)).toBeOnTheScreen();
  expect(screen.queryByText('المواقف')).toBeNull();
});
