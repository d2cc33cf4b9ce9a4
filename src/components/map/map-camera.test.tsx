import { CITIES } from '@darbak/core/cities';
import { movePoint, type LatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { endNavigation, startNavigation } from '@/store/navigation/navigation-session';
import { HOME, WORK } from '@dev/simulators/commute';
import { planCommute } from '@test/support/fixtures';
import {
  advanceTime,
  getCamera,
  getSourceProps,
  installAsGuest,
  panMap,
  pressControl,
  renderApp,
} from '@test/support/render-app';
import type { TestServices } from '@test/support/test-services';

const PANNED_CENTRE = movePoint(HOME, 90, 4000);

let services: TestServices;
beforeEach(async () => {
  services = installAsGuest();
  await renderApp(services);
});

async function driveTo(position: LatLng) {
  await advanceTime(10_000);
  act(() => void services.location.setPosition(position));
  await advanceTime(1000);
}

async function resumeAt(position: LatLng, backgroundMs: number) {
  act(() => services.device.setForeground(false));
  await advanceTime(backgroundMs);
  services.location.setPosition(position);
  act(() => services.device.setForeground(true));
  await advanceTime(1000);
}

describe('before a pan', () => {
  it('follows the position and keeps the zoom', async () => {
    await pressControl('الانتقال إلى موقعي');
    await driveTo(WORK);
    expect(getCamera()).toEqual({ centre: WORK, zoom: 14 });
  });

  it('ignores a move of 50 m', async () => {
    await driveTo(movePoint(HOME, 0, 50));
    expect(getCamera().centre).toEqual(HOME);
  });

  it('shows the new position after a resume', async () => {
    await resumeAt(WORK, MINUTE_MS);
    expect(getCamera().centre).toEqual(WORK);
  });
});

describe('after a pan', () => {
  beforeEach(() => panMap(PANNED_CENTRE));

  it('stays while the user moves', async () => {
    await driveTo(WORK);
    expect(getCamera().centre).toEqual(PANNED_CENTRE);
  });

  it('stays after a minute in the background', async () => {
    await resumeAt(HOME, MINUTE_MS);
    expect(getCamera().centre).toEqual(PANNED_CENTRE);
  });

  it('shows the position after an hour in the background', async () => {
    await resumeAt(WORK, HOUR_MS);
    expect(getCamera().centre).toEqual(WORK);
  });

  it('shows the position after a trip', async () => {
    await act(async () => startNavigation(services, planCommute(), createPinnedPlace(WORK)));
    await driveTo(WORK);
    await act(async () => endNavigation(services));
    await advanceTime(1000);
    expect(getCamera().centre).toEqual(WORK);
  });
});

it('keeps a picked city after an hour in the background outside the five cities', async () => {
  const taif = { lat: 21.27, lng: 40.42 };
  await driveTo(taif);
  await pressControl(/^تغيير المدينة/);
  await pressControl(CITIES.mecca.name, 'radio');
  await resumeAt(taif, HOUR_MS);
  expect(getCamera().centre).toEqual(CITIES.mecca.centre);
});

it('does not redraw the position marker for each location under another screen', async () => {
  act(() => router.push('/about'));
  await advanceTime();
  const expected = getSourceProps('position').shape;
  await driveTo(movePoint(HOME, 0, 50));
  expect(getSourceProps('position').shape).toEqual(expected);
});
