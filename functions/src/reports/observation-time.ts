import { REPORT_LIFETIMES_MS, type ReportDraft } from '@darbak/core/api/reports';
import { SECOND_MS } from '@darbak/core/time';
import { Refusal } from '../refusal';

/**
 * Returns when `draft` was observed, or refuses it as expired. `observedAt` is wrong when the phone's clock was wrong,
 * and `ageS` when that clock changed while the report waited. The later of the two times that are not in the future is
 * used, so that neither error alone can expire a report.
 */
export function getObservedAtMs({ type, observedAt, ageS }: ReportDraft, nowMs: number): number {
  const estimatesMs: number[] = [];
  if (observedAt !== undefined && Date.parse(observedAt) <= nowMs) estimatesMs.push(Date.parse(observedAt));
  if (ageS !== undefined) estimatesMs.push(nowMs - ageS * SECOND_MS);
  const observedAtMs = estimatesMs.length > 0 ? Math.max(...estimatesMs) : nowMs;

  const ageMs = nowMs - observedAtMs;
  if (ageMs >= REPORT_LIFETIMES_MS[type]) {
    throw new Refusal('report_expired', `A ${type} observed ${Math.round(ageMs / SECOND_MS)} s ago has expired`);
  }
  return observedAtMs;
}
