import type { Report } from '@darbak/core/api/reports';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNowMs } from '@/hooks/device/use-now';
import { useActiveReports } from '@/hooks/reports/use-active-reports';
import { useServices } from '@/hooks/use-services';
import { formatAge, joinFacts } from '@/i18n/format';
import { dequeueReport, useReportQueue } from '@/store/reports/use-report-queue';
import { findAuthorIdentity, withdrawReport } from '@/store/reports/use-reports';
import { showToast } from '@/store/ui/use-toast';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Clock, MessageSquareText } from '../ui/icons';
import { Row } from '../ui/layout';
import { RowContent } from '../ui/list';
import { Sheet } from '../ui/sheet';
import { FieldError } from '../ui/text-field';
import { REPORT_APPEARANCE } from './report-appearance';
import { ReportVoteQuestion } from './report-vote';

function ReportDetails({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isOwn = findAuthorIdentity(report) !== undefined;
  const age = formatAge(report.createdAt, useServerNowMs());
  const withdrawal = useMutation({
    mutationFn: () => withdrawReport(services, report),
    onSuccess: () => showToast(t('reports.withdrawn')),
  });
  return (
    <>
      <Row>
        <RowContent
          {...REPORT_APPEARANCE[report.type]}
          title={report.roadName ?? t('map.unnamedRoad')}
          subtitle={joinFacts(
            isOwn && t('reports.yours'),
            age,
            t('reports.confirmations', { count: report.confirmCount }),
          )}
        />
      </Row>
      {report.note !== null && <Banner icon={MessageSquareText} message={report.note} />}
      {isOwn ? (
        <Button
          label={t('reports.withdraw')}
          tone="danger"
          isBusy={withdrawal.isPending}
          onPress={() => withdrawal.mutate()}
        />
      ) : (
        <ReportVoteQuestion report={report} />
      )}
      {withdrawal.isError && <FieldError message={t('common.requestFailed')} />}
    </>
  );
}

export function ReportDetailsSheet({ reportId, onClose }: { reportId: string | null; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const report = useActiveReports().find(({ id }) => id === reportId);
  const queuedReport = useReportQueue((state) => state.queuedReports.find(({ id }) => id === reportId));
  const type = (report ?? queuedReport)?.type;
  return (
    <Sheet isOpen={type !== undefined} title={type && t(`reports.types.${type}`)} onClose={onClose}>
      {report && <ReportDetails report={report} />}
      {!report && queuedReport && (
        <>
          <Banner icon={Clock} message={joinFacts(t('reports.pending'), queuedReport.note)} />
          <Button label={t('reports.withdraw')} tone="danger" onPress={() => dequeueReport(queuedReport.id)} />
        </>
      )}
    </Sheet>
  );
}
