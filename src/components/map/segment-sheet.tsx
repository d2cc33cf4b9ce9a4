import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SegmentDetails } from '@/lib/map/traffic-features';
import { Badge, StatusBadge } from '../ui/badge';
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

export function SegmentSheet({ segment, isUnknown, onClose }: SegmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const unit = t('common.speedUnit');
  return (
    <Sheet isOpen={segment !== null} title={segment?.name || t('map.unnamedRoad')} onClose={onClose}>
      {segment && (
        <>
          <Row flexWrap="wrap">
            <StatusBadge status={isUnknown ? 'unknown' : segment.level} />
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
          {!isUnknown && <Text variant="muted">{t(`map.sourceDetails.${segment.source}`)}</Text>}
        </>
      )}
    </Sheet>
  );
}
