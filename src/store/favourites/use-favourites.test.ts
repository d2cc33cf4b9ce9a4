import { movePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { range } from 'es-toolkit';
import { WORK } from '@dev/simulators/commute';
import { installApp, restartApp, saveMonitoredRoute, type TestServices } from '@test/support/test-services';
import { updatePreferences, usePreferences } from '../settings/use-preferences';
import { addFavourite, createFavouritePlace, replaceFavouriteRoute, useFavourites } from './use-favourites';

let services: TestServices;
beforeEach(() => void (services = installApp()));

const createPlace = (distanceM: number) =>
  createFavouritePlace(services, createPinnedPlace(movePoint(WORK, 0, distanceM)));

describe('addFavourite', () => {
  it('refuses a place within 50 m of a saved one', () => {
    expect([0, 49, 51].map(createPlace).map(addFavourite)).toEqual(['saved', 'duplicate', 'saved']);
  });

  it('accepts a place at the destination of a saved route', () => {
    saveMonitoredRoute(services);
    expect(addFavourite(createPlace(0))).toBe('saved');
  });

  it('refuses the 51st place', () => {
    expect(range(0, 5100, 100).map(createPlace).map(addFavourite).indexOf('full')).toBe(50);
  });

  it('refuses the 21st route', () => {
    const route = saveMonitoredRoute(services);
    for (const destination of range(100, 3000, 100).map(createPlace)) addFavourite({ ...route, destination });
    expect(useFavourites.getState().routes).toHaveLength(20);
  });
});

describe('replaceFavouriteRoute', () => {
  it("keeps the replaced route's alert settings", () => {
    const route = saveMonitoredRoute(services);
    replaceFavouriteRoute(route, { ...route, id: 'new', notify: false });
    expect(useFavourites.getState().routes).toMatchObject([{ id: 'new', notify: true }]);
  });

  it('changes nothing when the new route duplicates a third one', () => {
    const route = saveMonitoredRoute(services);
    addFavourite({ ...route, id: 'third', destination: createPlace(80) });
    replaceFavouriteRoute(route, { ...route, id: 'new', destination: createPlace(40) });
    expect(useFavourites.getState().routes).toMatchObject([{ id: route.id }, { id: 'third' }]);
  });
});

describe('after a restart', () => {
  beforeEach(() => {
    addFavourite({ ...createPlace(0), name: 'الأول' });
    addFavourite({ ...createPlace(500), name: 'الثاني' });
  });

  it('an unreadable favourite leaves the others readable', () => {
    services.records['user/favourites'] = services.records['user/favourites'].replace('"الأول"', '7');
    restartApp(services);
    expect(useFavourites.getState().places).toMatchObject([{ name: 'الثاني' }]);
  });

  it('an unreadable record does not reset another', () => {
    updatePreferences({ defaultCity: 'dammam' });
    services.records['user/favourites'] = '{"version":1,"sta';
    restartApp(services);
    expect(usePreferences.getState().defaultCity).toBe('dammam');
  });

  it('an unreadable record is backed up before it is overwritten', () => {
    services.records['user/favourites'] = '{"version":1,"sta';
    restartApp(services);
    addFavourite(createPlace(0));
    expect(services.records['user/favourites.unreadable']).toBe('{"version":1,"sta');
  });
});
