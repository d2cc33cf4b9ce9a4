import { CITIES, findNearestCity } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import type { Dataset } from '@functions/dataset/dataset';
import { getLinkPoints, getRoadRank, type Road } from '@functions/dataset/road-graph';
import { findLinksInBounds } from '@functions/dataset/snapping';
import { pointToTileFraction, tileToBBOX } from '@mapbox/tilebelt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';

const TILE_EXTENT = 4096;
const LINE_FEATURE_TYPE = 2;
/** By road rank. */
const MIN_ZOOMS = [0, 0, 0, 9, 10, 11, 13];

/** Returns a vector tile with one layer, "streets", drawn from the road graph. */
export function buildStreetTile(dataset: Dataset, zoom: number, x: number, y: number): Uint8Array {
  const [west, south, east, north] = tileToBBOX([x, y, zoom]);
  const graph = dataset.getGraph(CITIES[findNearestCity({ lat: (south + north) / 2, lng: (west + east) / 2 })].region);
  const getRoad = (link: number): Road => graph.roads[graph.linkRoad[link]];

  function toTileCoordinates({ lat, lng }: LatLng): [number, number] {
    const [tileX, tileY] = pointToTileFraction(lng, lat, zoom);
    return [Math.round((tileX - x) * TILE_EXTENT), Math.round((tileY - y) * TILE_EXTENT)];
  }

  const links = findLinksInBounds(graph, { west, south, east, north }).filter(
    (link) => zoom >= MIN_ZOOMS[getRoadRank(getRoad(link))],
  );
  const features = links.map((link) => ({
    type: LINE_FEATURE_TYPE,
    geometry: [getLinkPoints(graph, link).map(toTileCoordinates)],
    tags: { name: getRoad(link).name ?? '', rank: getRoadRank(getRoad(link)) },
  }));
  return fromGeojsonVt({ streets: { features } } as Parameters<typeof fromGeojsonVt>[0], {
    version: 2,
    extent: TILE_EXTENT,
  });
}
