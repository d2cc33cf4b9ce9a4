import type { ReportType } from '@darbak/core/api/reports';
import type { SpeedProfiles } from './speed-profiles';

/** An active report, as it affects one road. */
export interface Incident {
  type: ReportType;
  createdAtMs: number;
  expiresAtMs: number;
  /** True once an independent driver has reported or confirmed it too. */
  isConfirmed: boolean;
}

export interface LiveSpeed {
  /** The speed without ordinary waits at junctions. It decides the level. */
  speedKmh: number;
  /** Those waits minus the segment's `turnDurationS`. The snapshots of version 1 lack it. */
  extraWaitS?: number;
  /** When the second most recent contributor measured the segment. */
  corroboratedAtMs: number;
}

/** What drivers have reported and measured in one region. */
export interface Observations {
  incidentsBySegment: Map<number, Incident[]>;
  /** Incidents on streets that have no traffic segment. */
  incidentsByEdge: Map<number, Incident[]>;
  liveSpeedsBySegment: Map<number, LiveSpeed>;
  profiles: SpeedProfiles;
}

export const NO_OBSERVATIONS: Observations = {
  incidentsBySegment: new Map(),
  incidentsByEdge: new Map(),
  liveSpeedsBySegment: new Map(),
  profiles: new Map(),
};
