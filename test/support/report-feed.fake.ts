import type { Report } from '@darbak/core/api/reports';
import type { ReportFeed } from '@/services/report-feed';
import { Listeners } from '@dev/listeners';
import type { FakePhone } from '@dev/phone.fake';

/** As in Firestore, a listener gets a first snapshot and only the documents that match its query, and ends on an error. */
export class FakeReportFeed implements ReportFeed {
  /** Notify these with every report on the server, or with an error. */
  readonly subscribers = new Listeners<[Report[] | Error]>();
  documents: Report[] = [];

  constructor(private readonly phone: FakePhone) {}

  watchReports: ReportFeed['watchReports'] = (cities, nowMs, onReports, onError) => {
    let isActive = true;
    const deliverSnapshot = () => {
      if (!isActive || !this.phone.device.isOnline) return;
      onReports(this.documents.filter(({ city, expiresAt }) => cities.includes(city) && Date.parse(expiresAt) > nowMs));
    };
    const removeListener = this.subscribers.addListener((event) => {
      if (event instanceof Error) {
        removeSubscriber();
        return onError();
      }
      this.documents = event;
      deliverSnapshot();
    });
    function removeSubscriber() {
      isActive = false;
      removeListener();
    }
    void Promise.resolve().then(deliverSnapshot);
    return removeSubscriber;
  };

  /** Writes the report with `reportId`, or deletes it when `report` is null. */
  setDocument(reportId: string, report: Report | null) {
    this.documents = this.documents.filter(({ id }) => id !== reportId).concat(report ?? []);
    return this.subscribers.notifyListeners(this.documents);
  }
}
