import { formatDuration, toWholeMinutes } from '@darbak/core/duration-text';
import { View } from '@tamagui/core';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDepartureBars, type DepartureBar } from '@/hooks/route/use-departure-bars';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { formatClockTime } from '@/i18n/format';
import { findBetterDeparture, isFlatForecast } from '@/lib/route/departure-chart';
import { getTotalDurationS } from '@/lib/route/trip-times';
import { setTripTiming } from '@/store/route/use-trip-draft';
import { LoadingState } from '../ui/empty-state';
import { Icon } from '../ui/icon';
import { ChevronDown } from '../ui/icons';
import { Card, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const MAX_BAR_HEIGHT = 56;

function Bar({ bar, longestS, isSelected }: { bar: DepartureBar; longestS: number; isSelected: boolean }): ReactNode {
  const { t } = useTranslation();
  const timeMs = Date.parse(bar.departAt);
  const time = bar.isNow ? t('common.justNow') : formatClockTime(timeMs);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('route.forecastBar', { time, duration: formatDuration(bar.durationS) })}
      flex={1}
      flexDirection="column"
      gap={0}
      minWidth={0}
      onPress={() => setTripTiming(bar.isNow ? undefined : { timeKind: 'depart', timeMs })}
    >
      <Text variant="badge" color={isSelected ? '$accent' : '$text'}>
        {toWholeMinutes(bar.durationS)}
      </Text>
      <View
        width="62%"
        height={(MAX_BAR_HEIGHT * bar.durationS) / longestS}
        borderRadius={7}
        backgroundColor="$accent"
        opacity={isSelected ? 1 : 0.35}
      />
      <Text variant={isSelected ? 'badge' : 'caption'} maxFontSizeMultiplier={1.1}>
        {time.split(' ')[0]}
      </Text>
    </Touchable>
  );
}

function Bars({ preview }: { preview: FoundPreview }): ReactNode {
  const { t } = useTranslation();
  const { trip, nowMs, correction } = preview;
  const bars = useDepartureBars(preview);
  const durationS = getTotalDurationS(trip.route, correction);
  if (bars === 'loading') return <LoadingState label={t('common.loading')} />;
  if (bars === 'failed') return <Text variant="muted">{t('route.forecastFailed')}</Text>;

  const longestS = Math.max(...bars.map((bar) => bar.durationS));
  const laterBars = bars.filter(({ departAt }) => Date.parse(departAt) > trip.departAtMs);
  const better = findBetterDeparture(laterBars, durationS);
  return (
    <>
      <Text>
        {better
          ? t('route.waitSaves', {
              time: formatClockTime(Date.parse(better.departAt)),
              duration: formatDuration(durationS - better.durationS, 'genitive'),
            })
          : t('route.noSaving')}
      </Text>
      <Row role="radiogroup" alignItems="flex-end" gap={0} paddingVertical={6} marginHorizontal={-8}>
        {bars.map((bar) => (
          <Bar
            key={bar.isNow ? 'now' : bar.departAt}
            bar={bar}
            longestS={longestS}
            isSelected={trip.departAtMs === (bar.isNow ? nowMs : Date.parse(bar.departAt))}
          />
        ))}
      </Row>
      <Text variant="caption">{t('route.forecastCaption')}</Text>
    </>
  );
}

/** For a departure now, it starts collapsed when the duration barely changes over the next three hours. */
export function DepartureChart({ preview }: { preview: FoundPreview }): ReactNode {
  const { t } = useTranslation();
  const isFlat = isFlatForecast(preview.trip.route.forecast);
  const [isOpenByUser, setIsOpen] = useState<boolean>();
  const isOpen = isOpenByUser ?? (!isFlat || preview.draft.timing !== undefined);
  return (
    <Card
      backgroundColor="$surfaceMuted"
      gap={0}
      paddingTop={2}
      paddingBottom={isOpen || isFlat ? 12 : 2}
      marginVertical={6}
    >
      <Touchable aria-expanded={isOpen} justifyContent="space-between" onPress={() => setIsOpen(!isOpen)}>
        <Text variant="label">{t('route.forecastTitle')}</Text>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} color="textMuted" size={18} />
      </Touchable>
      {isOpen ? <Bars preview={preview} /> : isFlat && <Text variant="caption">{t('route.noSaving')}</Text>}
    </Card>
  );
}
