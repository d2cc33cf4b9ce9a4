import type { Report } from '@darbak/core/api/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNowMs } from '@/hooks/device/use-now';
import { useActiveReports } from '@/hooks/reports/use-active-reports';
import { useServices } from '@/hooks/use-services';
import { formatAge, joinFacts } from '@/i18n/format';
import { withdrawReport } from '@/store/reports/report-delivery';
import { useReportQueue, type QueuedReport } from '@/store/reports/use-report-queue';
import { findAuthorIdentity } from '@/store/reports/use-reports';
import { showToast } from '@/store/ui/use-toast';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Clock, MessageSquareText } from '../ui/icons';
import { Row } from '../ui/layout';
import { RowContent } from '../ui/list';
import { Sheet } from '../ui/sheet';
import { REPORT_APPEARANCE } from './report-appearance';
import { ReportVoteQuestion } from './report-vote';

function ReportDetails({ report, isOwn }: { report: Report; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const { type, confirmCount, dismissCount, isOffRoad } = report;
  const needsConfirmation = type === 'closure' && confirmCount === 0 && !isOffRoad;
  const age = formatAge(report.createdAt, useServerNowMs());
  return (
    <>
      <Row>
        <RowContent
          {...REPORT_APPEARANCE[type]}
          title={report.roadName ?? t(isOffRoad ? 'reports.offRoad' : 'map.unnamedRoad')}
          subtitle={joinFacts(
            isOwn && t('reports.yours'),
            age,
            (confirmCount > 0 || dismissCount === 0) && t('reports.confirmations', { count: confirmCount }),
            dismissCount > 0 && t('reports.dismissals', { count: dismissCount }),
          )}
        />
      </Row>
      {report.note !== null && <Banner icon={MessageSquareText} message={report.note} />}
      {isOwn && needsConfirmation && <Banner message={t('reports.needsConfirmation')} />}
      {!isOwn && <ReportVoteQuestion report={report} />}
    </>
  );
}

export function ReportDetailsSheet({ reportId, onClose }: { reportId: string | null; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const publicReport = useActiveReports().find(({ id }) => id === reportId);
  const queuedReport = useReportQueue((state) => state.queuedReports.find(({ id }) => id === reportId));
  const report = publicReport ?? queuedReport;
  const isOwn = !publicReport || findAuthorIdentity(publicReport) !== undefined;

  async function withdrawOwnReport(ownReport: Report | QueuedReport): Promise<void> {
    onClose();
    const result = await withdrawReport(services, ownReport);
    if (result === 'sent') showToast(t('reports.withdrawn'));
    if (result === 'queued') showToast(t('reports.withdrawalQueued'));
  }

  return (
    <Sheet isOpen={report !== undefined} title={report && t(`reports.types.${report.type}`)} onClose={onClose}>
      {publicReport ? (
        <ReportDetails key={publicReport.id} report={publicReport} isOwn={isOwn} />
      ) : (
        <Banner
          icon={Clock}
          message={joinFacts(t(queuedReport?.limit ? 'reports.pendingLimit' : 'reports.pending'), queuedReport?.note)}
        />
      )}
      {report && isOwn && (
        <Button label={t('reports.withdraw')} tone="danger" onPress={() => withdrawOwnReport(report)} />
      )}
    </Sheet>
  );
}
