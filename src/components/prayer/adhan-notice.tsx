import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { formatClockTime } from '@/i18n/format';
import { getKindCriteria } from '@/lib/along-route/search-requests';
import { findTripAdhan, isFridayMosque, type TripAdhan } from '@/lib/prayer/trip-adhan';
import { usePreferences } from '@/store/settings/use-preferences';
import { ChoiceList } from '../along-route/choice-list';
import { NoticeLine } from '../route/notice-line';
import { Mosque } from '../ui/icons';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

export function AdhanNotice({ preview }: { preview: FoundPreview }): ReactNode {
  const { t } = useTranslation();
  const showsPrayerTimes = usePreferences((state) => state.showsPrayerTimes);
  // The sheet keeps its own adhan, so that it stays open when that time passes.
  const [openAdhan, setOpenAdhan] = useState<TripAdhan | null>(null);
  const adhan = showsPrayerTimes ? findTripAdhan(preview.trip) : null;
  const isJumuah = openAdhan?.prayer === 'jumuah';
  const closeSheet = (): void => setOpenAdhan(null);

  function formatAdhan({ prayer, timeMs }: TripAdhan): { prayer: string; time: string } {
    return { prayer: t(`prayer.names.${prayer}`), time: formatClockTime(timeMs) };
  }

  return (
    <>
      {adhan && (
        <NoticeLine
          icon={Mosque}
          message={t('prayer.duringTrip', formatAdhan(adhan))}
          action={adhan.mosqueRange ? { label: t('prayer.findMosque'), onPress: () => setOpenAdhan(adhan) } : undefined}
        />
      )}
      <Sheet
        isOpen={openAdhan !== null}
        title={openAdhan ? t('prayer.mosquesTitle', formatAdhan(openAdhan)) : undefined}
        onClose={closeSheet}
      >
        {openAdhan?.mosqueRange && (
          <>
            <Text variant="muted">
              {t(isJumuah ? 'prayer.fridayMosquesBody' : 'prayer.mosquesBody', formatAdhan(openAdhan))}
            </Text>
            <ChoiceList
              preview={preview}
              range={openAdhan.mosqueRange}
              criteria={getKindCriteria('mosque')}
              isPreferred={isJumuah ? isFridayMosque : undefined}
              onAdded={closeSheet}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
