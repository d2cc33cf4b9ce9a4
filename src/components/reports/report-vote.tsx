import type { Report, ReportVote } from '@darbak/core/api/reports';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { useDevice } from '@/store/device/use-device';
import { useReports, voteOnReport } from '@/store/reports/use-reports';
import { showToast } from '@/store/ui/use-toast';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Check, X } from '../ui/icons';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { FieldError } from '../ui/text-field';

export function ReportVoteQuestion({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const hasVoted = useReports((state) => state.votedReportIds.includes(report.id));
  const isOnline = useDevice((state) => state.isOnline);
  const {
    mutate: sendVote,
    data: result,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (vote: ReportVote) => voteOnReport(services, report.id, vote),
    onSuccess: (newResult) => newResult === 'reportEnded' && showToast(t('reports.reportEnded')),
  });

  if (result === 'sharedAddress') return <Banner message={t('reports.sharedAddress')} />;
  if (hasVoted) return <Banner icon={Check} message={t('reports.voted')} />;
  return (
    <>
      <Text variant="subtitle">{t(`reports.stillThere.${report.type}`)}</Text>
      <Row>
        <Button
          flex={1}
          icon={Check}
          label={t('reports.confirm')}
          disabled={isPending}
          onPress={() => sendVote('confirm')}
        />
        <Button
          flex={1}
          icon={X}
          label={t('reports.dismiss')}
          tone="neutral"
          disabled={isPending}
          onPress={() => sendVote('dismiss')}
        />
      </Row>
      {isError && <FieldError message={t(isOnline ? 'reports.serverError' : 'common.offline')} />}
    </>
  );
}
