import { orderBy, uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNowMs } from '@/hooks/device/use-now';
import { useActiveReports } from '@/hooks/reports/use-active-reports';
import { formatAge, joinFacts } from '@/i18n/format';
import { listSegmentReports } from '@/lib/map/segment-reports';
import type { SegmentDetails } from '@/lib/map/traffic-features';
import { REPORT_APPEARANCE } from '../reports/report-appearance';
import { Row } from '../ui/layout';
import { RowContent } from '../ui/list';

/** Shows the newest report of each type. An unconfirmed closure leaves the road's colour alone, so only this tells of it. */
export function SegmentReports({ segment }: { segment: SegmentDetails }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useServerNowMs();
  const reports = orderBy(listSegmentReports(useActiveReports(), segment), ['createdAt'], ['desc']);

  return uniqBy(reports, ({ type }) => type).map(({ type, confirmCount, createdAt }) => {
    const isUnconfirmedClosure = type === 'closure' && confirmCount === 0 && !segment.closed;
    return (
      <Row key={type} borderWidth={1} borderColor="$border" borderRadius="$card" paddingHorizontal={12}>
        <RowContent
          {...REPORT_APPEARANCE[type]}
          title={
            isUnconfirmedClosure ? t('map.unconfirmedClosure') : t('map.report', { type: t(`reports.types.${type}`) })
          }
          subtitle={joinFacts(t('map.nearSegment'), formatAge(createdAt, nowMs))}
        />
      </Row>
    );
  });
}
