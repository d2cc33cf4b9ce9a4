import type { Report } from '@darbak/core/api/reports';
import { spellDistance } from '@darbak/core/arabic-numbers';
import type { Path } from '@darbak/core/path';
import { isEqual, sortBy } from 'es-toolkit';
import { t } from '@/i18n';
import { findReportOffsetM, getReportStage } from '@/lib/navigation/route-reports';
import type { Services } from '@/services/services';
import { findAuthorIdentity, useReports } from '../reports/use-reports';
import { updateTrip, type ActiveTrip } from './use-navigation';
import { speakText } from './voice';

interface RouteReport {
  report: Report;
  offsetM: number;
}

/** "Still there?" stays on screen for this distance after the report. */
const QUESTION_DISTANCE_M = 400;

/** Follows the reports that lie on one trip's route. */
export class ReportWatcher {
  private locationCache: { path: Path; reports: Report[]; routeReports: RouteReport[] } | null = null;
  private readonly announcedIds = new Set<string>();
  private readonly seenClosureKeys = new Set<string>();
  private crossingClosureIds = new Set<string>();

  constructor(private readonly services: Services) {}

  listClosuresAhead(trip: ActiveTrip): Report[] {
    return this.getRouteReports(trip)
      .filter(({ report, offsetM }) => report.type === 'closure' && offsetM > trip.state.offsetM)
      .map(({ report }) => report);
  }

  /** True once for each closure ahead, and once more when it is confirmed. */
  takeNewClosure(trip: ActiveTrip): boolean {
    const seenCount = this.seenClosureKeys.size;
    for (const { id, confirmCount } of this.listClosuresAhead(trip)) {
      this.seenClosureKeys.add(`${id}/${confirmCount > 0}`);
    }
    return this.seenClosureKeys.size > seenCount;
  }

  /** A closure on a crossing road can lie on the route's line. These are not announced. */
  setCrossingClosures(closures: Report[]): void {
    this.crossingClosureIds = new Set(closures.map(({ id }) => id));
  }

  /** Announces the next report ahead once, and asks about it after the driver has passed it. */
  updateNotice(trip: ActiveTrip): void {
    const { offsetM, speedMps, status } = trip.state;
    const notices = this.getRouteReports(trip).flatMap((routeReport) => {
      const stage = getReportStage(routeReport.offsetM - offsetM, speedMps ?? 0);
      const wasAnnounced = this.announcedIds.has(routeReport.report.id);
      const isRelevant =
        stage === 'approaching' || (wasAnnounced && offsetM - routeReport.offsetM <= QUESTION_DISTANCE_M);
      return isRelevant &&
        !this.crossingClosureIds.has(routeReport.report.id) &&
        !findAuthorIdentity(routeReport.report)
        ? { ...routeReport, isPassed: stage === 'passed' }
        : [];
    });
    const reportNotice =
      status === 'onRoute' ? (notices.find(({ isPassed }) => !isPassed) ?? notices[0] ?? null) : null;
    if (!isEqual(reportNotice, trip.reportNotice)) updateTrip({ reportNotice });

    if (!reportNotice || this.announcedIds.has(reportNotice.report.id)) return;
    this.announcedIds.add(reportNotice.report.id);
    const distance = spellDistance(reportNotice.offsetM - offsetM);
    void speakText(this.services, t(`navigation.reportAhead.${reportNotice.report.type}`, { distance }), 'notice');
  }

  /** Locating a report scans the whole route, so it is repeated only when the route or the reports change. */
  private getRouteReports({ guidance: { path } }: ActiveTrip): RouteReport[] {
    const { reports } = useReports.getState();
    if (this.locationCache?.path !== path || this.locationCache.reports !== reports) {
      const routeReports = reports.flatMap((report) => {
        const offsetM = findReportOffsetM(path, report);
        return offsetM === null ? [] : { report, offsetM };
      });
      this.locationCache = { path, reports, routeReports: sortBy(routeReports, ['offsetM']) };
    }
    const nowMs = this.services.api.getServerNowMs();
    return this.locationCache.routeReports.filter(({ report }) => Date.parse(report.expiresAt) > nowMs);
  }
}
