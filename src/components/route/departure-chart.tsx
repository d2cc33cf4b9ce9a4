import { MIN_DETOUR_SAVING_S, type ForecastEntry } from '@darbak/core/api/route';
import { formatDuration, toWholeMinutes } from '@darbak/core/duration-text';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClockTime } from '@/i18n/format';
import { Card, Row } from '../ui/layout';
import { Text } from '../ui/text';

const MAX_BAR_HEIGHT = 56;

export function DepartureChart({ forecast }: { forecast: ForecastEntry[] }): ReactNode {
  const { t } = useTranslation();
  const longestS = Math.max(...forecast.map(({ durationS }) => durationS));
  const getSavingS = ({ durationS }: ForecastEntry): number => forecast[0].durationS - durationS;
  const getTime = ({ departAt }: ForecastEntry): string => formatClockTime(Date.parse(departAt));
  const better = forecast.find((entry) => getSavingS(entry) >= MIN_DETOUR_SAVING_S);

  return (
    <Card backgroundColor="$surfaceMuted" gap={2}>
      <Text role="heading" variant="label">
        {t('route.forecastTitle')}
      </Text>
      <Text>
        {better
          ? t('route.waitSaves', { time: getTime(better), duration: formatDuration(getSavingS(better), 'genitive') })
          : t('route.leaveNow')}
      </Text>
      <Row alignItems="flex-end" gap={2} paddingVertical={6}>
        {forecast.map((entry, index) => (
          <View
            key={entry.departAt}
            role="img"
            tabIndex={0}
            aria-label={t('route.forecastBar', { time: getTime(entry), duration: formatDuration(entry.durationS) })}
            flex={1}
            alignItems="center"
          >
            <Text variant="badge">{toWholeMinutes(entry.durationS)}</Text>
            <View
              width="62%"
              height={(MAX_BAR_HEIGHT * entry.durationS) / longestS}
              borderRadius={7}
              backgroundColor="$accent"
              opacity={entry === (better ?? forecast[0]) ? 1 : 0.35}
            />
            <Text variant="caption" maxFontSizeMultiplier={1.1}>
              {index === 0 ? t('common.justNow') : getTime(entry).split(' ')[0]}
            </Text>
          </View>
        ))}
      </Row>
      <Text variant="caption">{t('route.forecastCaption')}</Text>
    </Card>
  );
}
