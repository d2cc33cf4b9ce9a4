import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/i18n/format';
import { useDevice } from '@/store/device/use-device';
import { retryFailedQueries } from '@/store/map/polling';
import { Banner } from '../ui/banner';
import { WifiOff } from '../ui/icons';
import { formatUpdateTime } from './format-update-time';

export function OutdatedBanner({ updatedAt, ageMs }: { updatedAt: string; ageMs: number }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useDevice((state) => state.isOnline);
  return (
    <Banner
      icon={WifiOff}
      message={joinFacts(t('common.outdated'), formatUpdateTime(updatedAt, ageMs))}
      action={isOnline ? { label: t('common.retry'), onPress: retryFailedQueries } : undefined}
    />
  );
}
