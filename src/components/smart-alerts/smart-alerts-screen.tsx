import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNextDeparture } from '@/hooks/smart-alerts/use-next-departure';
import { isReminder, listSmartAlertTrips } from '@/lib/smart-alerts/patterns';
import { listLearnedPlaces } from '@/lib/smart-alerts/places';
import { usePreferences } from '@/store/settings/use-preferences';
import { useSmartAlerts, useVisitTracker } from '@/store/smart-alerts/use-smart-alerts';
import { AlertBlockers, NotificationPermissionHint } from '../alert-blockers';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { EmptyState, LoadingState } from '../ui/empty-state';
import { Icon } from '../ui/icon';
import { BellRing, Lock, Plus, ShieldCheck } from '../ui/icons';
import { Row } from '../ui/layout';
import { Page } from '../ui/page';
import { Text } from '../ui/text';
import { ExactAlarmOffer } from './exact-alarm-offer';
import { LearningCard } from './learning-card';
import { NextAlertCard } from './next-alert-card';
import { PlaceList } from './place-list';
import { ReminderList } from './reminder-list';
import { TripList } from './trip-list';

function SmartAlerts(): ReactNode {
  const { t } = useTranslation();
  const history = useSmartAlerts();
  const isLearning = usePreferences((state) => state.smartAlerts);
  const nextDeparture = useNextDeparture();
  const allTrips = listSmartAlertTrips(history);
  const trips = allTrips.filter(({ pattern }) => !isReminder(pattern));
  const expectsAlerts = isLearning || trips.length > 0;
  return (
    <>
      {expectsAlerts ? (
        <AlertBlockers preference="notifySmartAlerts" />
      ) : (
        nextDeparture && <NotificationPermissionHint />
      )}
      {nextDeparture && <NextAlertCard departure={nextDeparture} />}
      {!nextDeparture && !expectsAlerts && (
        <EmptyState icon={BellRing} title={t('smartAlerts.introTitle')} body={t('smartAlerts.introBody')} />
      )}
      <LearningCard trips={trips} />
      <ReminderList trips={allTrips} />
      <TripList trips={trips} />
      <Button tone="accent" icon={Plus} label={t('smartAlerts.addTrip')} onPress={() => router.push('/add-trip')} />
      <PlaceList places={listLearnedPlaces(history.places)} />
      <Row alignItems="flex-start" padding={6}>
        <Icon icon={ShieldCheck} color="textMuted" size={18} />
        <Text variant="caption">{t('smartAlerts.privacy')}</Text>
      </Row>
      <ExactAlarmOffer />
    </>
  );
}

export function SmartAlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, refetch } = useQuery({
    queryKey: ['smart-alert-storage'],
    queryFn: () => Boolean(useSmartAlerts.getState() && useVisitTracker.getState()),
    networkMode: 'always',
  });
  return (
    <Page isTab title={t('smartAlerts.title')} titleAccessory={<Badge label={t('smartAlerts.beta')} />}>
      {status === 'pending' && <LoadingState label={t('common.loading')} />}
      {status === 'success' && <SmartAlerts />}
      {status === 'error' && (
        <EmptyState
          icon={Lock}
          title={t('smartAlerts.storageFailedTitle')}
          body={t('smartAlerts.storageFailedBody')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
    </Page>
  );
}
