import { CITIES, type CityId } from '@darbak/core/cities';
import { formatDuration } from '@darbak/core/duration-text';
import { floorToMinute, SECOND_MS } from '@darbak/core/time';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNowMs } from '@/hooks/device/use-now';
import { formatClockTime } from '@/i18n/format';
import { getNextAdhan } from '@/lib/prayer/prayer-times';
import { usePreferences } from '@/store/settings/use-preferences';
import { Mosque } from '../ui/icons';
import { Row } from '../ui/layout';
import { RowContent } from '../ui/list';
import { Text } from '../ui/text';

export function NextPrayer({ city }: { city: CityId }): ReactNode {
  const { t } = useTranslation();
  const showsPrayerTimes = usePreferences((state) => state.showsPrayerTimes);
  const nowMs = floorToMinute(useServerNowMs());
  if (!showsPrayerTimes) return null;

  const { prayer, timeMs } = getNextAdhan(city, nowMs);
  return (
    <View borderTopWidth={1} borderColor="$border" paddingTop={4}>
      <Row>
        <RowContent
          icon={Mosque}
          title={t('prayer.adhan', { prayer: t(`prayer.names.${prayer}`) })}
          subtitle={t('prayer.after', { duration: formatDuration((timeMs - nowMs) / SECOND_MS, 'genitive') })}
        />
        <Text variant="title">{formatClockTime(timeMs)}</Text>
      </Row>
      <Text variant="caption">{t('prayer.method', { city: CITIES[city].name })}</Text>
    </View>
  );
}
