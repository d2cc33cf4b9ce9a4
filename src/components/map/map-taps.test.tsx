import type { Report } from '@darbak/core/api/reports';
import { movePoint } from '@darbak/core/geo';
import { range } from 'es-toolkit';
import { act, screen } from 'expo-router/testing-library';
import { HOME } from '@dev/simulators/commute';
import { createReport } from '@test/support/fixtures';
import { ROAD_NAME, serveDividedRoad } from '@test/support/mapbox/traffic';
import {
  getSourceProps,
  installAsGuest,
  panMap,
  pressControl,
  pressFeature,
  renderApp,
  tapMap,
} from '@test/support/render-app';
import type { TestServices } from '@test/support/test-services';

const NORTHBOUND_POINT = movePoint(HOME, 90, 12);
const SOUTHBOUND_POINT = movePoint(HOME, 270, 12);

let services: TestServices;

beforeEach(async () => {
  services = installAsGuest();
  serveDividedRoad(services, ['green', 'red']);
  await renderApp(services);
  await panMap(HOME, 14);
});

const receiveReports = (reports: Report[]) => act(() => services.reportFeed.subscribers.notifyListeners(reports));

describe('a tap on a divided road', () => {
  it.each([11, 14, 17])('opens the green carriageway beside a red one at zoom %d', async (zoom) => {
    await panMap(HOME, zoom);
    await tapMap(NORTHBOUND_POINT);
    expect(screen.getByText('سالك')).toBeOnTheScreen();
    expect(screen.queryByText('زحمة شديدة')).toBeNull();
  });

  it.each([
    ['باتجاه الشمال', NORTHBOUND_POINT],
    ['باتجاه الجنوب', SOUTHBOUND_POINT],
  ])('names the direction «%s»', async (direction, point) => {
    await tapMap(point);
    expect(screen.getByText(direction)).toBeOnTheScreen();
  });

  it('opens nothing from 200 m away', async () => {
    await tapMap(movePoint(HOME, 90, 200));
    expect(screen.queryByText(ROAD_NAME)).toBeNull();
  });
});

describe("a road's sheet", () => {
  const closurePoint = movePoint(NORTHBOUND_POINT, 0, 150);

  it('mentions an unconfirmed closure', async () => {
    await receiveReports([createReport({ ...closurePoint, type: 'closure', roadName: ROAD_NAME })]);
    await tapMap(NORTHBOUND_POINT);
    expect(screen.getByText('بلاغ عن إغلاق لم يُؤكَّد بعد')).toBeOnTheScreen();
  });

  it('leaves out a closure on a side street', async () => {
    await receiveReports([createReport({ ...movePoint(closurePoint, 90, 60), type: 'closure', roadName: 'شارع 5' })]);
    await tapMap(NORTHBOUND_POINT);
    expect(screen.getByText(ROAD_NAME)).toBeOnTheScreen();
    expect(screen.queryByText(/بلاغ عن/)).toBeNull();
  });
});

it('draws two pins 23 m apart on their own points once the zoom separates them', async () => {
  await receiveReports([HOME, movePoint(HOME, 90, 23)].map((point) => createReport(point)));
  await panMap(HOME, 17);
  const offsets = getSourceProps('reports').shape.features.map(({ properties }: any) =>
    Math.hypot(...properties.offset),
  );
  expect(offsets).toEqual([0, 0]);
});

describe('a tap on a pin', () => {
  it('does not open the road beneath it', async () => {
    await receiveReports([createReport({ ...NORTHBOUND_POINT, note: 'ملاحظة' })]);
    await pressFeature('reports');
    expect(screen.getByText('ملاحظة')).toBeOnTheScreen();
    expect(screen.queryByText(ROAD_NAME)).toBeNull();
  });

  it.each([
    [2, 0, 0],
    [2, 23, 0],
    [2, 23, 90],
    [3, 23, 250],
    [9, 0, 0],
  ])('opens each of %d reports that are %d m apart on the bearing %d', async (reportCount, spacingM, bearingDeg) => {
    const reports = range(reportCount).map((index) =>
      createReport({ ...movePoint(HOME, bearingDeg, index * spacingM), note: `ملاحظة ${index}` }),
    );
    await receiveReports(reports);
    for (const { id, note } of reports) {
      const { features } = getSourceProps('reports').shape;
      await pressFeature(
        'reports',
        features.findIndex(({ properties }: any) => properties.id === id),
      );
      expect(screen.getByText(note!)).toBeOnTheScreen();
      await pressControl('إغلاق');
    }
  });
});
