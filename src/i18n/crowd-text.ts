import { describeConditions, summarizeConditions, type WordedConditions } from '@darbak/core/conditions-text';
import type { RouteStatus } from '@darbak/core/traffic-level';
import type { CrowdWarning } from '@/lib/prayer/holy-mosques';
import { t } from '.';

export function formatCrowdSite({ mosque }: CrowdWarning): string {
  return mosque ? t(`prayer.holyMosques.${mosque.city}`) : t('prayer.hajjSites');
}

export function formatCrowdWarning(warning: CrowdWarning): string {
  if (!warning.mosque) return t('prayer.hajjSitesNotice');
  return t('prayer.crowdNotice', {
    mosque: formatCrowdSite(warning),
    period: t(`prayer.crowdPeriods.${warning.period}`),
  });
}

/** The traffic model has no figures for the crowds, so a route with a `warning` is never called clear. */
export function isCrowdStatus(status: RouteStatus, warning: CrowdWarning | null): boolean {
  return warning !== null && status === 'green';
}

/** Returns the status word of a route on every screen and in every notification. */
export function formatRouteStatus(status: RouteStatus, warning: CrowdWarning | null): string {
  return isCrowdStatus(status, warning) ? t('prayer.crowdStatus') : t(`common.status.${status}`);
}

/** `describeConditions`, or the crowd warning in its place. A closure takes precedence over both. */
export function describeRouteConditions(conditions: WordedConditions, warning: CrowdWarning | null): string {
  return warning && conditions.status !== 'grey' ? formatCrowdWarning(warning) : describeConditions(conditions);
}

/** The one-clause form of `describeRouteConditions`. */
export function summarizeRouteConditions(conditions: WordedConditions, warning: CrowdWarning | null): string {
  return warning && conditions.status !== 'grey'
    ? t('prayer.crowdSummary', { site: formatCrowdSite(warning) })
    : summarizeConditions(conditions);
}
