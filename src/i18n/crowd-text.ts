import type { CrowdWarning } from '@/lib/prayer/holy-mosques';
import { t } from '.';

export function formatCrowdWarning({ mosque, period }: CrowdWarning): string {
  return t('prayer.crowdNotice', {
    mosque: t(`prayer.holyMosques.${mosque.city}`),
    period: t(`prayer.crowdPeriods.${period}`),
  });
}
