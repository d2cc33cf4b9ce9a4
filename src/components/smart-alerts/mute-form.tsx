import { getLocalDay } from '@darbak/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '@/hooks/device/use-now';
import type { DeparturePattern } from '@/lib/smart-alerts/smart-alert-types';
import { Button } from '../ui/button';

export function MuteForm({ onSave }: { onSave: (changes: Partial<DeparturePattern>) => void }): ReactNode {
  const { t } = useTranslation();
  const today = getLocalDay(useNowMs());
  return (
    <>
      <Button tone="accent" label={t('smartAlerts.muteToday')} onPress={() => onSave({ unmuteDay: today + 1 })} />
      <Button tone="accent" label={t('smartAlerts.muteWeek')} onPress={() => onSave({ unmuteDay: today + 7 })} />
      <Button tone="accent" label={t('smartAlerts.muteAlways')} onPress={() => onSave({ isMuted: true })} />
    </>
  );
}
