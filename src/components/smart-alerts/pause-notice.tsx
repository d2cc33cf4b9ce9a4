import { getPublicHoliday } from '@darbak/core/calendar';
import { getLocalDay, getTimeMs, getWeekday } from '@darbak/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '@/hooks/device/use-now';
import { useServices } from '@/hooks/use-services';
import { formatDay } from '@/i18n/format';
import type { SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import { getPauseReason, getSkipReason } from '@/lib/smart-alerts/pauses';
import { resumePattern, useSmartAlerts, useVisitTracker } from '@/store/smart-alerts/use-smart-alerts';
import { Banner } from '../ui/banner';
import { BellOff } from '../ui/icons';

/** Says why the trip sends no alert today. */
export function PauseNotice({ trip }: { trip: SmartAlertTrip }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const nowMs = useNowMs();
  const visits = useSmartAlerts((state) => state.visits);
  const tracker = useVisitTracker();
  const { pattern } = trip;
  const today = getLocalDay(nowMs);

  const reason = getPauseReason(trip, { visits, tracker }, nowMs) ?? getSkipReason(pattern, today, tracker);
  if (reason) {
    const day = formatDay(getTimeMs(pattern.unmuteDay, 0), nowMs);
    const message = t(`smartAlerts.pauses.${reason === 'muted' && pattern.isLocal ? 'local' : reason}`, { day });
    const resume = { label: t('smartAlerts.resume'), onPress: () => resumePattern(services, pattern) };
    const canResume = reason !== 'outOfTown' && reason !== 'ramadan';
    return <Banner icon={BellOff} message={message} action={canResume ? resume : undefined} />;
  }

  const holiday = getPublicHoliday(today);
  if (!holiday || !pattern.skipsHolidays || !pattern.weekdays.includes(getWeekday(today))) return null;
  return (
    <Banner icon={BellOff} message={t('smartAlerts.holidayToday', { holiday: t(`smartAlerts.holidays.${holiday}`) })} />
  );
}
