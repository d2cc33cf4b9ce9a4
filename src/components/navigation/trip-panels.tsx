import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { formatDistance } from '@/i18n/format';
import type { Leg } from '@/lib/navigation/legs';
import { MIN_NOTED_GAP_M } from '@/lib/route/previewed-trip';
import { NoticeLine } from '../route/notice-line';
import { Footprints } from '../ui/icons';
import { BottomPanel } from '../ui/layout';

export function GapNotice({ leg: { destinationGapM } }: { leg: Leg }): ReactNode {
  const { t } = useTranslation();
  if (destinationGapM < MIN_NOTED_GAP_M) return null;
  return <NoticeLine icon={Footprints} message={t('navigation.gap', { distance: formatDistance(destinationGapM) })} />;
}

/** Scrolls `children` above a fixed `footer`, and leaves enough of the map to show the car. */
export function TallPanel({ children, footer }: { children: ReactNode; footer: ReactNode }): ReactNode {
  return (
    <BottomPanel paddingTop={12} paddingHorizontal={16} gap={10} maxHeight="72%">
      <ScrollView contentContainerStyle={{ gap: 8 }}>{children}</ScrollView>
      {footer}
    </BottomPanel>
  );
}
