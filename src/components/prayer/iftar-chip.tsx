import { findNearestCity } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { getLocalDay } from '@darbak/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findIftarArrivalMs } from '@/lib/prayer/prayer-times';
import { Chip } from '../ui/chip';
import { MoonStar } from '../ui/icons';

interface IftarChipProps {
  destination: LatLng;
  /** The arrival time in the form. */
  timeMs: number;
  nowMs: number;
  onSelect: (timeMs: number) => void;
}

export function IftarChip({ destination, timeMs, nowMs, onSelect }: IftarChipProps): ReactNode {
  const { t } = useTranslation();
  const arrivalMs = findIftarArrivalMs(findNearestCity(destination), getLocalDay(timeMs), nowMs);
  if (arrivalMs === null) return null;
  return (
    <Chip
      tone="neutral"
      icon={MoonStar}
      label={t('prayer.beforeIftar')}
      isSelected={arrivalMs === timeMs}
      onPress={() => onSelect(arrivalMs)}
    />
  );
}
