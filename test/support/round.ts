import { movePoint, type LatLng } from '@darbak/core/geo';
import { createPath, getBearingAt, getPointAt } from '@darbak/core/path';
import { createPinnedPlace } from '@darbak/core/places';
import { decodePolyline } from '@darbak/core/polyline';
import { createStop, toRequestStop } from '@/lib/route/planned-stop';
import { HOME, WORK } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import { planRoutes } from '@functions/routing/plan-routes';
import { createRegionState } from '@functions/routing/region-state';
import { planCommute } from './fixtures';
import { sampleDataset } from './sample-dataset';

const COMMUTE_PATH = createPath(decodePolyline(planCommute().polyline));

/** Returns a point on the kerb, `offsetM` along the sample commute. */
export function getKerbPoint(offsetM: number): LatLng {
  return movePoint(getPointAt(COMMUTE_PATH, offsetM), getBearingAt(COMMUTE_PATH, offsetM) + 90, 8);
}

/** Plans a trip from `HOME` through `points`. Stop 1 is named «عميل 1» and has the note «طرد 1». */
export function planRound(points: LatLng[], end: LatLng = WORK, stayMinutes = 5) {
  const stops = points.map((point, index) =>
    createStop(createPinnedPlace(point, `عميل ${index + 1}`), { note: `طرد ${index + 1}`, stayMinutes }),
  );
  const request = { origin: HOME, stops: stops.map(toRequestStop), destination: end };
  const [route] = planRoutes(createRegionState(sampleDataset, 'riyadh', NIGHT_MS), request).routes;
  return { route, stops, destination: createPinnedPlace(end, 'المستودع') };
}
