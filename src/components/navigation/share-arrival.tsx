import type { Place } from '@darbak/core/api/search';
import { createPointLink } from '@darbak/core/locations/links';
import { getRoutingPoint } from '@darbak/core/places';
import { isolateBidi } from '@darbak/core/text';
import { getLocalDay, MINUTE_MS } from '@darbak/core/time';
import type { ReactNode } from 'react';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { formatClockTime, formatDay } from '@/i18n/format';
import type { Services } from '@/services/services';
import { showToast } from '@/store/ui/use-toast';
import { Chip } from '../ui/chip';
import { Share2 } from '../ui/icons';

interface PlannedArrival {
  destination: Place;
  departAtMs: number;
  arriveAtMs: number;
}

/** A trip under way has no `departAtMs`, and a finished one has no `arriveAtMs` either. */
type Arrival = Pick<PlannedArrival, 'destination'> & Partial<PlannedArrival>;

/** A departure within this time is worded as having begun. */
const MAX_IMMEDIATE_DEPARTURE_MS = 2 * MINUTE_MS;

function describeArrival({ destination, departAtMs, arriveAtMs }: Arrival, nowMs: number): string {
  const name = isolateBidi(destination.name);
  if (arriveAtMs === undefined) return t('navigation.shareText.arrived', { name });
  const time = formatClockTime(arriveAtMs);
  if ((departAtMs ?? nowMs) - nowMs <= MAX_IMMEDIATE_DEPARTURE_MS) {
    return t('navigation.shareText.driving', { name, time });
  }
  const isToday = getLocalDay(arriveAtMs) === getLocalDay(nowMs);
  return t('navigation.shareText.planned', { name, time: isToday ? time : `${formatDay(arriveAtMs, nowMs)} ${time}` });
}

export function shareArrival({ api, device }: Services, arrival: Arrival): void {
  const text = `${describeArrival(arrival, api.getServerNowMs())}\n${createPointLink(getRoutingPoint(arrival.destination))}`;
  device.shareText(text).catch(() => showToast(t('search.shareFailed')));
}

export function ShareArrivalChip(arrival: PlannedArrival): ReactNode {
  const services = useServices();
  return (
    <Chip tone="neutral" icon={Share2} label={t('navigation.share')} onPress={() => shareArrival(services, arrival)} />
  );
}
