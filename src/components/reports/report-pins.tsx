import { isDisputed } from '@darbak/core/api/reports';
import { toLatLng } from '@darbak/core/geo';
import type { ReactNode } from 'react';
import { useActiveReports } from '@/hooks/reports/use-active-reports';
import { useReportQueue } from '@/store/reports/use-report-queue';
import { MarkerLayer } from '../map/marker-layer';

const FADED_OPACITY = 0.55;

export function ReportPins({ onPress }: { onPress?: (reportId: string) => void }): ReactNode {
  const queuedReports = useReportQueue((state) => state.queuedReports);
  const markers = [...useActiveReports(), ...queuedReports].map((report) => ({
    id: report.id,
    point: toLatLng(report),
    image: report.type,
    opacity: 'queuedAtMs' in report || isDisputed(report) ? FADED_OPACITY : 1,
  }));
  return <MarkerLayer id="reports" shape="pin" markers={markers} onPress={onPress} />;
}
