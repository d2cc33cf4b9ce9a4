import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { formatClockTime } from '@/i18n/format';
import { dismissFailure, useReportQueue, type ReportFailure } from '@/store/reports/use-report-queue';
import { Banner } from '../ui/banner';
import { TriangleAlert } from '../ui/icons';

const NO_BREAK_SPACE = '\u00a0';

export function formatReportFailure({ reason, report }: ReportFailure): string {
  const name = report
    ? t(`reports.names.${report.type}`, { time: formatClockTime(report.observedAtMs).replace(' ', NO_BREAK_SPACE) })
    : t('reports.yours');
  const key = reason === 'not_author' ? 'reports.withdrawalFailure' : 'reports.sendFailure';
  return t(key, { name, reason: t(`reports.failures.${reason}`) });
}

/** Shows the oldest failure that the user has not dismissed. */
export function ReportFailureBanner(): ReactNode {
  const failure = useReportQueue((state) => state.failures.at(0));
  if (!failure) return null;
  return (
    <Banner
      tone="surface"
      icon={TriangleAlert}
      message={formatReportFailure(failure)}
      onDismiss={() => dismissFailure(failure.reportId)}
    />
  );
}
