import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { requestNotifications, useDevice } from '@/store/device/use-device';
import { updatePreferences, usePreferences } from '@/store/settings/use-preferences';
import { Banner } from './ui/banner';
import { BellOff } from './ui/icons';

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionHint(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const permission = useDevice((state) => state.notificationPermission);
  if (permission === 'granted' || permission === null) return null;

  const action =
    permission === 'blocked'
      ? { label: t('common.openSettings'), onPress: services.device.openAppSettings }
      : { label: t('common.allow'), onPress: () => requestNotifications(services) };
  return <Banner icon={BellOff} message={t('common.notificationPermissionNeeded')} action={action} />;
}

/** Says why alerts that the user expects will not come: a setting or the system's permission. */
export function AlertBlockers({ preference }: { preference: 'notifyFavourites' | 'notifySmartAlerts' }): ReactNode {
  const { t } = useTranslation();
  if (usePreferences((state) => state[preference])) return <NotificationPermissionHint />;
  const action = { label: t('common.turnOn'), onPress: () => updatePreferences({ [preference]: true }) };
  return <Banner icon={BellOff} message={t('common.alertsOff')} action={action} />;
}
