import type { ReactNode } from 'react';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { t } from '@/i18n';
import { formatClockTime } from '@/i18n/format';
import { getKindCriteria } from '@/lib/along-route/search-requests';
import { getPrayerStayMinutes, isFridayMosque, type TripAdhan } from '@/lib/prayer/trip-adhan';
import { ChoiceList } from '../along-route/choice-list';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

interface MosqueSheetProps {
  preview: FoundPreview;
  /** Null while the sheet is closed. */
  adhan: TripAdhan | null;
  onClose: () => void;
}

export function formatAdhan({ prayer, timeMs }: TripAdhan): { prayer: string; time: string } {
  return { prayer: t(`prayer.names.${prayer}`), time: formatClockTime(timeMs) };
}

export function MosqueSheet({ preview, adhan, onClose }: MosqueSheetProps): ReactNode {
  const isJumuah = adhan?.prayer === 'jumuah';
  return (
    <Sheet
      isOpen={adhan !== null}
      title={adhan ? t('prayer.mosquesTitle', formatAdhan(adhan)) : undefined}
      onClose={onClose}
    >
      {adhan?.mosqueRange && (
        <>
          <Text variant="muted">
            {t(isJumuah ? 'prayer.fridayMosquesBody' : 'prayer.mosquesBody', formatAdhan(adhan))}
          </Text>
          <ChoiceList
            preview={preview}
            range={adhan.mosqueRange}
            criteria={getKindCriteria('mosque')}
            isPreferred={isJumuah ? isFridayMosque : undefined}
            getStayMinutes={(choice) => getPrayerStayMinutes(preview.trip, adhan, choice)}
            onAdded={onClose}
          />
        </>
      )}
    </Sheet>
  );
}
