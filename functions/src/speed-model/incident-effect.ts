import { interpolateValues } from '../interpolate';
import type { Incident } from './observations';

export interface IncidentEffect {
  speedFactor: number;
  closed: boolean;
  hasUnconfirmedClosure: boolean;
}

/** The share of its speed that a road keeps when a report is new. It recovers steadily until the report expires. */
const INITIAL_SPEED_FACTORS = { accident: 0.3, jam: 0.35 };
const NO_EFFECT: IncidentEffect = { speedFactor: 1, closed: false, hasUnconfirmedClosure: false };

function getSpeedFactor({ type, createdAtMs, expiresAtMs }: Incident, timeMs: number): number {
  if (type === 'closure') return 1;
  const elapsedFraction = Math.max(0, (timeMs - createdAtMs) / (expiresAtMs - createdAtMs));
  return interpolateValues(INITIAL_SPEED_FACTORS[type], 1, elapsedFraction);
}

export function getIncidentEffect(incidents: Incident[] | undefined, timeMs: number): IncidentEffect {
  if (!incidents) return NO_EFFECT;
  const activeIncidents = incidents.filter(({ expiresAtMs }) => expiresAtMs > timeMs);
  const closures = activeIncidents.filter(({ type }) => type === 'closure');
  const closed = closures.some(({ isConfirmed }) => isConfirmed);
  return {
    speedFactor: Math.min(1, ...activeIncidents.map((incident) => getSpeedFactor(incident, timeMs))),
    closed,
    hasUnconfirmedClosure: closures.length > 0 && !closed,
  };
}
