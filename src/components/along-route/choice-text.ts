import { formatDuration } from '@darbak/core/duration-text';
import { t } from '@/i18n';
import { formatDistance } from '@/i18n/format';
import { getAddedMinutes, type StopChoice } from '@/lib/along-route/choices';

const MIN_SHOWN_DISTANCE_M = 50;

/** Returns the time that `choice` adds, how far ahead it is, and its label for a screen reader. */
export function describeChoice(
  choice: StopChoice,
  carOffsetM: number,
): Record<'detour' | 'distance' | 'label', string> {
  const distanceM = choice.offsetM - carOffsetM;
  const distance =
    distanceM < MIN_SHOWN_DISTANCE_M
      ? t('alongRoute.here')
      : t('alongRoute.ahead', { distance: formatDistance(distanceM) });
  const detour =
    getAddedMinutes(choice) === 0
      ? t('alongRoute.noDetour')
      : t('alongRoute.detour', { duration: formatDuration(choice.detourS, 'genitive') });
  return { detour, distance, label: t('alongRoute.addStop', { name: choice.place.name, detour, distance }) };
}
