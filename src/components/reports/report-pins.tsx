import { isDisputed } from '@darbak/core/api/reports';
import { toLatLng, type LatLng } from '@darbak/core/geo';
import type { ReactNode } from 'react';
import { useActiveReports } from '@/hooks/reports/use-active-reports';
import { useReportQueue } from '@/store/reports/use-report-queue';
import { MarkerLayer } from '../map/marker-layer';

const FADED_OPACITY = 0.55;

interface ReportPinsProps {
  /** Without it, every report has a pin. */
  isShown?: (point: LatLng) => boolean;
  onPress?: (reportId: string) => void;
}

export function ReportPins({ isShown = () => true, onPress }: ReportPinsProps): ReactNode {
  const queuedReports = useReportQueue((state) => state.queuedReports);
  const markers = [...useActiveReports(), ...queuedReports].filter(isShown).map((report) => ({
    id: report.id,
    point: toLatLng(report),
    image: report.type,
    opacity: 'queuedAtMs' in report || isDisputed(report) ? FADED_OPACITY : 1,
  }));
  return <MarkerLayer id="reports" shape="pin" markers={markers} onPress={onPress} />;
}
