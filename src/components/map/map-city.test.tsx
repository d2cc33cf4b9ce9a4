import { CITIES, findCity, type CityId } from '@darbak/core/cities';
import { movePoint, type LatLng } from '@darbak/core/geo';
import { act, screen } from 'expo-router/testing-library';
import { usePreferences } from '@/store/settings/use-preferences';
import { HOME } from '@dev/simulators/commute';
import {
  advanceTime,
  getCamera,
  getSourceProps,
  installAsGuest,
  panMap,
  pressControl,
  relaunchApp,
  renderApp,
} from '@test/support/render-app';
import { sampleDataset } from '@test/support/sample-dataset';
import type { TestServices } from '@test/support/test-services';

const TAIF = { lat: 21.27, lng: 40.42 };
const LOCATION_OFF = 'الموقع متوقف – اختر مدينة';

let services: TestServices;
beforeEach(() => void (services = installAsGuest()));

const getPointIn = (city: CityId) => movePoint(CITIES[city].centre, 45, 3000);

async function launchAt(position: LatLng) {
  services.location.setPosition(position);
  await renderApp(services);
}

async function driveTo(position: LatLng) {
  await advanceTime(10_000);
  act(() => void services.location.setPosition(position));
  await advanceTime(1000);
}

async function pickCity(city: CityId) {
  await pressControl(/^تغيير المدينة/);
  await pressControl(CITIES[city].name, 'radio');
}

/** The camera, the traffic and the picker must all agree. */
function expectCity(city: CityId) {
  expect(findCity(getCamera().centre)).toBe(city);
  expect(getSourceProps('traffic').shape.features.length).toBe(sampleDataset.manifest.cities[city].segmentCount);
  expect(screen.getByRole('button', { name: `تغيير المدينة: ${CITIES[city].name}` })).toBeOnTheScreen();
}

describe('inside a city', () => {
  it.each(['dammam', 'jeddah', 'medina'] as const)('opens on the position in %s', async (city) => {
    await launchAt(getPointIn(city));
    expect(getCamera().centre).toEqual(getPointIn(city));
  });

  it("requests no other city's traffic after a restart", async () => {
    await launchAt(getPointIn('dammam'));
    services.api.calls.length = 0;
    services = await relaunchApp(services);
    expect(services.api.listRequests('traffic')).toEqual([{ city: 'dammam' }]);
  });

  it('shows Mecca after a pan from Jeddah', async () => {
    await launchAt(getPointIn('jeddah'));
    await panMap(getPointIn('mecca'));
    expectCity('mecca');
  });

  it('leaves the camera where a pan to another city ended', async () => {
    await launchAt(getPointIn('jeddah'));
    await panMap(getPointIn('mecca'), 15);
    expect(getCamera()).toEqual({ centre: getPointIn('mecca'), zoom: 15 });
  });

  it('shows Mecca to a driver who picked Jeddah before driving there', async () => {
    await launchAt(getPointIn('jeddah'));
    await pickCity('jeddah');
    await driveTo(getPointIn('mecca'));
    expectCity('mecca');
  });

  it('keeps a picked city while the driver stays in their own', async () => {
    await launchAt(HOME);
    await pickCity('medina');
    await driveTo(movePoint(HOME, 0, 2000));
    expectCity('medina');
  });

  it('zooms to the street when Locate is tapped in a picked city', async () => {
    await launchAt(HOME);
    await pickCity('medina');
    await pressControl('الانتقال إلى موقعي');
    expect(getCamera()).toEqual({ centre: HOME, zoom: 14 });
  });
});

it('stays in the last city when location is turned off', async () => {
  await launchAt(getPointIn('medina'));
  services.location.access.areServicesEnabled = false;
  await advanceTime(11_000);
  expectCity('medina');
});

describe('outside the five cities', () => {
  beforeEach(() => launchAt(TAIF));

  it('opens on the default city', () => expectCity('riyadh'));

  it('shows a banner', () => {
    expect(screen.getByText('أنت خارج المدن المدعومة')).toBeOnTheScreen();
  });

  it('keeps the picked city after a restart', async () => {
    await pickCity('mecca');
    await relaunchApp(services);
    expectCity('mecca');
  });

  it('returns to the same city when it is picked again after Locate', async () => {
    await pickCity('mecca');
    await pressControl('الانتقال إلى موقعي');
    await pickCity('mecca');
    expectCity('mecca');
  });

  it('opens on a default city that was set after a pick', async () => {
    await pickCity('mecca');
    await pressControl('الإعدادات', 'tab');
    await pressControl(/المدينة الافتراضية/);
    await pressControl(CITIES.dammam.name, 'radio');
    await relaunchApp(services);
    expectCity('dammam');
  });
});

describe('with location off', () => {
  beforeEach(async () => {
    services.location.access.foreground = 'blocked';
    await renderApp(services);
  });

  it('keeps the default city when another is picked', async () => {
    await pickCity('jeddah');
    expect(usePreferences.getState().defaultCity).toBe('riyadh');
  });

  it('opens on the city that answered the banner', async () => {
    await pickCity('medina');
    await relaunchApp(services);
    expectCity('medina');
  });

  it('does not open on a city that was picked after that', async () => {
    await pickCity('medina');
    await pickCity('jeddah');
    await relaunchApp(services);
    expectCity('medina');
  });

  it("leaves a picked city for the position's when location is turned on", async () => {
    await pickCity('jeddah');
    services.location.access.foreground = 'granted';
    await advanceTime(11_000);
    expectCity('riyadh');
  });

  it('closes the banner when a city is picked', async () => {
    await pickCity('jeddah');
    expect(screen.queryByText(LOCATION_OFF)).toBeNull();
  });

  it('keeps a dismissed banner closed after a restart', async () => {
    await pressControl('إغلاق');
    await relaunchApp(services);
    expect(screen.queryByText(LOCATION_OFF)).toBeNull();
  });

  it('shows a dismissed banner again when location has worked in between', async () => {
    await pressControl('إغلاق');
    for (const permission of ['granted', 'blocked'] as const) {
      services.location.access.foreground = permission;
      services = await relaunchApp(services);
    }
    expect(screen.getByText(LOCATION_OFF)).toBeOnTheScreen();
  });
});

it.each([
  [{ foreground: 'blocked' }, LOCATION_OFF],
  [{ isPrecise: false }, /موقعك تقريبي/],
  [{ areServicesEnabled: false }, /خدمات الموقع متوقفة/],
])('shows a banner for the location access %j', async (access, message) => {
  Object.assign(services.location.access, access);
  await renderApp(services);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('answers Locate with a message while no location has arrived', async () => {
  services.location.watchPositionAsync = () => new Promise(() => {});
  await renderApp(services);
  await pressControl('الانتقال إلى موقعي');
  expect(screen.getByText('جارٍ تحديد موقعك')).toBeOnTheScreen();
});
