import { movePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { range } from 'es-toolkit';
import { createStop, type PlannedStop } from '@/lib/route/planned-stop';
import { HOME } from '@dev/simulators/commute';

/** Returns stops with the notes «طلب 1», «طلب 2»…, each farther southwest of `HOME` than the one before. */
export function createDeliveries(count: number) {
  return range(1, count + 1).map((number) =>
    createStop(createPinnedPlace(movePoint(HOME, 210, (16_000 * number) / count)), { note: `طلب ${number}` }),
  );
}

export function toMessage(stops: PlannedStop[]) {
  return stops.map(({ note, place }) => `${note} geo:${place.lat.toFixed(5)},${place.lng.toFixed(5)}`).join('\n');
}
