import { TRAFFIC_LEVELS } from '@darbak/core/traffic-level';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityCrowdWarning } from '@/hooks/map/use-city-crowd-warning';
import type { TrafficView } from '@/hooks/map/use-traffic';
import { formatOmittedCrowd } from '@/i18n/source-text';
import { listTrafficSources } from '@/lib/map/traffic-features';
import { StatusBadge } from '../ui/badge';
import { Banner } from '../ui/banner';
import { Divider, Row } from '../ui/layout';
import { Sheet, type SheetControl } from '../ui/sheet';
import { Text } from '../ui/text';
import { OutdatedBanner } from './outdated-banner';

const STATUSES = [...TRAFFIC_LEVELS, 'unknown'] as const;

export function LegendSheet({ traffic, ...sheet }: SheetControl & { traffic: TrafficView }): ReactNode {
  const { t } = useTranslation();
  const { data, ageMs, isFailing } = traffic;
  const warning = useCityCrowdWarning();
  return (
    <Sheet title={t('map.legend.title')} {...sheet}>
      {data && isFailing && <OutdatedBanner updatedAt={data.traffic.updatedAt} ageMs={ageMs} />}
      {warning && <Banner message={formatOmittedCrowd(warning)} />}
      {STATUSES.map((status) => (
        <Row key={status}>
          <Row minWidth={122}>
            <StatusBadge status={status} />
          </Row>
          <Text variant="muted">{t(`map.legend.${status}`)}</Text>
        </Row>
      ))}
      {data && <Divider />}
      {data &&
        listTrafficSources(data.traffic.sources).map((source) => (
          <View key={source}>
            <Text variant="label">{t(`map.sources.${source}`)}</Text>
            <Text variant="muted">{t(`map.sourceDetails.${source}`)}</Text>
          </View>
        ))}
      <Text variant="caption">{t('map.legend.hint')}</Text>
    </Sheet>
  );
}
