import { getDistanceM } from '@darbak/core/geo';
import { createAsciiMap } from '@test/support/ascii-map';
import type { Tags } from '../osm/elements';
import { buildPlaces } from './build-places';

function buildMap(nodes: Record<string, Tags>) {
  const { elements, graph, points } = createAsciiMap(
    `
      A--------------------------------------------------------------B
              x y                                                 z

      C-------o------------------------------------------------------D

      E--F`,
    { AB: { highway: 'trunk' }, ACDB: {}, EF: {} },
    { nodes },
  );
  return { graph, points, places: buildPlaces(elements, graph) };
}

const CAFE = { amenity: 'cafe', name: 'قهوة الصباح' };

it('merges nearby duplicates and keeps the names of both', () => {
  const { places } = buildMap({ x: CAFE, y: { ...CAFE, 'name:en': 'Morning Coffee' } });
  expect(places).toMatchObject([{ names: ['قهوة الصباح', 'Morning Coffee'] }]);
});

it('keeps distant branches of one name apart', () => {
  expect(buildMap({ x: CAFE, z: CAFE }).places).toHaveLength(2);
});

it('keeps an unnamed mosque under the name of its category, and drops an unnamed shop', () => {
  const { places } = buildMap({ x: { amenity: 'place_of_worship' }, z: { shop: 'clothes' } });
  expect(places).toMatchObject([{ names: ['مسجد'] }]);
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
