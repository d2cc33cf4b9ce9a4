import { decodePolyline } from '@darbak/core/polyline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '@/hooks/device/use-now';
import { formatOmittedCrowd } from '@/i18n/source-text';
import type { SegmentDetails } from '@/lib/map/traffic-features';
import { estimateCrowdWarning, type CrowdWarning } from '@/lib/prayer/holy-mosques';
import { RouteStatusBadge } from '../route/route-status-badge';
import { Badge } from '../ui/badge';
import { Figure } from '../ui/figure';
import { Row } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { SegmentReports } from './segment-reports';

interface SegmentSheetProps {
  segment: SegmentDetails | null;
  isUnknown: boolean;
  onClose: () => void;
}

function DirectionBadge({ bearingDeg }: { bearingDeg: number }): ReactNode {
  const { t } = useTranslation();
  const directions = t('map.directions', { returnObjects: true });
  const direction = directions[Math.round((bearingDeg / 360) * directions.length) % directions.length];
  return <Badge label={t('map.heading', { direction })} tone="neutral" />;
}

/** Only a measured speed includes the crowds at a holy mosque or a Hajj site. */
function findSegmentCrowd({ polyline, source }: SegmentDetails, nowMs: number): CrowdWarning | null {
  const points = decodePolyline(polyline);
  const trip = { origin: points[0], destination: points[points.length - 1], polyline };
  return source === 'live' ? null : estimateCrowdWarning(trip, nowMs, 0);
}

function SegmentFacts({ segment, isUnknown }: { segment: SegmentDetails; isUnknown: boolean }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const warning = isUnknown ? null : findSegmentCrowd(segment, nowMs);
  const unit = t('common.speedUnit');
  return (
    <>
      <Row flexWrap="wrap">
        <RouteStatusBadge status={isUnknown ? 'unknown' : segment.level} warning={warning} />
        <DirectionBadge bearingDeg={segment.bearingDeg} />
        <Badge label={t(isUnknown ? 'common.outdated' : `map.sources.${segment.source}`)} />
      </Row>
      <SegmentReports segment={segment} />
      <Row>
        <Figure
          label={t(segment.source === 'live' ? 'map.currentSpeed' : 'map.expectedSpeed')}
          value={isUnknown || segment.closed ? '–' : segment.currentSpeed}
          unit={unit}
        />
        <Figure label={t('map.freeFlowSpeed')} value={segment.freeFlowSpeed} unit={unit} />
      </Row>
      {!isUnknown && (
        <Text variant="muted">{warning ? formatOmittedCrowd(warning) : t(`map.sourceDetails.${segment.source}`)}</Text>
      )}
    </>
  );
}

export function SegmentSheet({ segment, isUnknown, onClose }: SegmentSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={segment !== null} title={segment?.name || t('map.unnamedRoad')} onClose={onClose}>
      {segment && <SegmentFacts segment={segment} isUnknown={isUnknown} />}
    </Sheet>
  );
}
