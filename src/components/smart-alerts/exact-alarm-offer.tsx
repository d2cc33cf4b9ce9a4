import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { useDevice } from '@/store/device/use-device';
import { updatePreferences, usePreferences } from '@/store/settings/use-preferences';
import { useScheduledAlerts } from '@/store/smart-alerts/use-smart-alerts';
import { ConfirmSheet } from '../ui/confirm-sheet';

/**
 * Opens once on Android, at the first alert. Learning schedules its first alert in the background, so turning it on
 * counts too.
 */
export function ExactAlarmOffer(): ReactNode {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useServices().device;
  const isFocused = useIsFocused();
  const canNotify = useDevice((state) => state.notificationPermission === 'granted');
  const hasBackgroundAccess = useDevice((state) => state.locationAccess?.background === 'granted');
  const isLearning = usePreferences((state) => state.smartAlerts) && hasBackgroundAccess;
  const hasAlerts = useScheduledAlerts((state) => state.scheduledAlerts.length > 0);
  const hasSeenOffer = usePreferences((state) => state.hasSeenExactAlarmOffer);
  if (!openExactAlarmSettings) return null;
  return (
    <ConfirmSheet
      isOpen={isFocused && canNotify && !hasSeenOffer && (hasAlerts || isLearning)}
      title={t('smartAlerts.exactAlarmTitle')}
      body={t('smartAlerts.exactAlarmBody')}
      action={{ label: t('common.openSettings'), onPress: openExactAlarmSettings }}
      onClose={() => updatePreferences({ hasSeenExactAlarmOffer: true })}
    />
  );
}
