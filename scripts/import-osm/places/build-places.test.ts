import { getDistanceM } from '@darbak/core/geo';
import { PROMINENCE } from '@functions/dataset/place-files';
import { createAsciiMap } from '@test/support/ascii-map';
import { createPlace } from '@test/support/search-index';
import type { Tags } from '../osm/elements';
import { linkAirports } from './airports';
import { buildPlaces } from './build-places';

function buildMap(nodes: Record<string, Tags>) {
  const { elements, graph, points } = createAsciiMap(
    `
      A--------------------------------------------------------------B
              x y                                                 z

      C-------o------------------------------------------------------D

      E--F`,
    { AB: { highway: 'trunk' }, ACDB: { name: 'شارع النور' }, EF: {} },
    { nodes },
  );
  const { places, warnings } = buildPlaces('riyadh', elements, graph);
  return { graph, points, warnings, places: places.filter(({ providerId }) => !/^(street|town)/.test(providerId)) };
}

const CAFE = { amenity: 'cafe', name: 'قهوة الصباح' };

it('merges the names of nearby duplicates into one place', () => {
  const { places } = buildMap({ x: CAFE, y: { ...CAFE, 'name:en': 'Morning Coffee' } });
  expect(places).toMatchObject([{ names: ['قهوة الصباح', 'Morning Coffee'] }]);
});

it('keeps distant branches of one name apart', () => {
  expect(buildMap({ x: CAFE, z: CAFE }).places).toHaveLength(2);
});

it('keeps an unnamed mosque under the label of its kind', () => {
  expect(buildMap({ x: { amenity: 'place_of_worship' } }).places).toMatchObject([{ names: ['مسجد'] }]);
});

it.each([{ shop: 'clothes' }, { amenity: 'parking', access: 'private' }])('drops an unnamed %j', (tags) => {
  expect(buildMap({ x: tags }).places).toEqual([]);
});

it('gives a place the nearest named street', () => {
  expect(buildMap({ x: CAFE }).places[0].street).toBe('شارع النور');
});

it('lists the ramps of one numbered exit as one place', () => {
  const ramp = { highway: 'motorway_junction', ref: '35' };
  expect(buildMap({ x: ramp, z: ramp }).places).toMatchObject([{ kind: 'exit', names: ['مخرج 35'] }]);
});

describe('the gazetteer', () => {
  const FORT = { historic: 'castle', name: 'قلعة المصمك' };

  it('adds nicknames to a place on the map', () => {
    expect(buildMap({ x: FORT }).places[0].names).toContain('قصر المصمك');
  });

  it('ignores a restaurant that has the name of a landmark', () => {
    expect(buildMap({ x: { amenity: 'restaurant', name: FORT.name } }).places[0].names).toEqual([FORT.name]);
  });

  it('reports a row that the map lacks', () => {
    expect(buildMap({}).warnings.join()).toContain(FORT.name);
  });

  it('does not report a row that the map has', () => {
    expect(buildMap({ x: FORT }).warnings.join()).not.toContain(FORT.name);
  });
});

describe('airports', () => {
  const AIRPORT = { aeroway: 'aerodrome', name: 'مطار الملك خالد الدولي' };

  it('routes to the passenger terminal', () => {
    const { places, points } = buildMap({
      z: AIRPORT,
      y: { aeroway: 'terminal', name: 'Royal Terminal' },
      x: { aeroway: 'terminal', name: 'Terminal 3' },
    });
    expect(getDistanceM(places.find(({ kind }) => kind === 'airport')!.accessPoint!, points.o)).toBeLessThan(1);
  });

  it('offers a special terminal that the gazetteer lists, and still routes to the ordinary one', () => {
    const airport = createPlace('مطار الملك عبدالعزيز', 'airport', [0, 0], PROMINENCE.landmark);
    const ordinary = { ...createPlace('صالة 1', 'terminal'), accessPoint: { lat: 24.7, lng: 46.7 } };
    const special = { ...createPlace('صالة الحجاج', 'terminal', [0, 1], PROMINENCE.wellKnown), radiusM: 900 };
    linkAirports([airport, ordinary, special]);
    expect(airport).toMatchObject({
      terminalIds: [ordinary.providerId, special.providerId],
      accessPoint: ordinary.accessPoint,
    });
  });

  it('ends at the kerb of a terminal, not on a nearer service road', () => {
    const { elements, graph, points } = createAsciiMap(
      `
        S---T   x

        A-------o-------B

        D---------------C`,
      { AB: { highway: 'primary', oneway: 'yes' }, BCDA: {}, AST: { highway: 'service' } },
      { nodes: { x: { aeroway: 'terminal', name: 'Terminal 1' } } },
    );
    expect(getDistanceM(buildPlaces('riyadh', elements, graph).places[0].accessPoint!, points.o)).toBeLessThan(1);
  });

  it('does not count an airstrip as an airport', () => {
    expect(buildMap({ x: { ...AIRPORT, name: 'مطار بنبان' } }).places[0].kind).toBe('location');
  });
});

it('gives a place the nearest district', () => {
  const { places } = buildMap({
    x: CAFE,
    y: { place: 'suburb', name: 'الملز' },
    z: { place: 'suburb', name: 'العليا' },
  });
  expect(places[0].district).toBe('الملز');
});

it('puts the access point of a large place on a street, not on the nearer highway', () => {
  const { places, points } = buildMap({ x: { shop: 'mall', name: 'النخيل مول' } });
  expect(getDistanceM(places[0].accessPoint!, points.o)).toBeLessThan(1);
});

it('leaves a disconnected fragment out of the graph that access points lie on', () => {
  const { graph, points } = buildMap({});
  expect([...graph.pointLat]).not.toContain(points.E.lat);
});

it('lists the parts of a well-known railway station as one place', () => {
  const { places } = buildMap({
    x: { train: 'yes', name: 'محطة قطار الشمال بالرياض' },
    y: { train: 'yes', name: 'Platform 1' },
  });
  expect(places).toMatchObject([{ names: expect.not.arrayContaining(['Platform 1']) }]);
});

it('finds an exit by the name of its road, not by a nickname of another road', () => {
  const { elements, graph, points } = createAsciiMap(
    `
      C---A
      |   |
      D---x--------------E
      |   |              |
      |   |              |
      |   |              |
      |   |              |
      F---y--------------G`,
    {
      Axy: { highway: 'primary', name: 'الطريق الدائري الشرقي' },
      DxE: { highway: 'primary', name: 'طريق مكة المكرمة' },
      FyG: { highway: 'primary', name: 'طريق خريص' },
      ACDF: {},
      EG: {},
    },
  );
  const [exit] = buildPlaces('riyadh', elements, graph).places.filter(({ kind }) => kind === 'exit');
  expect(getDistanceM(exit, points.y)).toBeLessThan(getDistanceM(exit, points.x));
});
