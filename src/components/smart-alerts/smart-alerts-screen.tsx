import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '@/hooks/device/use-now';
import { listSmartAlertTrips } from '@/lib/smart-alerts/patterns';
import { listUpcomingDepartures } from '@/lib/smart-alerts/upcoming-departures';
import { getKnownPosition } from '@/lib/smart-alerts/visit-tracker';
import { useSmartAlerts, useVisitTracker } from '@/store/smart-alerts/use-smart-alerts';
import { AlertBlockers } from '../alert-blockers';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { EmptyState, LoadingState } from '../ui/empty-state';
import { Icon } from '../ui/icon';
import { BellRing, Lock, Plus, ShieldCheck } from '../ui/icons';
import { Row } from '../ui/layout';
import { Page } from '../ui/page';
import { Text } from '../ui/text';
import { LearningCard } from './learning-card';
import { NextAlertCard } from './next-alert-card';
import { PlaceList } from './place-list';
import { TripList } from './trip-list';

function SmartAlerts(): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const history = useSmartAlerts();
  const position = useVisitTracker((tracker) => getKnownPosition(tracker, nowMs));
  const trips = listSmartAlertTrips(history);
  const nextDeparture = listUpcomingDepartures(trips, position, nowMs).at(0);
  return (
    <>
      {trips.length === 0 && (
        <EmptyState icon={BellRing} title={t('smartAlerts.introTitle')} body={t('smartAlerts.introBody')} />
      )}
      {nextDeparture && <NextAlertCard departure={nextDeparture} nowMs={nowMs} />}
      {trips.length > 0 && <AlertBlockers preference="notifySmartAlerts" />}
      <LearningCard hasTrips={trips.length > 0} />
      <TripList trips={trips} position={position} />
      <Button tone="accent" icon={Plus} label={t('smartAlerts.addTrip')} onPress={() => router.push('/add-trip')} />
      <PlaceList places={history.places.filter(({ isDeleted }) => !isDeleted)} />
      <Row alignItems="flex-start" padding={6}>
        <Icon icon={ShieldCheck} color="textMuted" size={18} />
        <Text variant="caption">{t('smartAlerts.privacy')}</Text>
      </Row>
    </>
  );
}

export function SmartAlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, refetch } = useQuery({
    queryKey: ['learning-storage'],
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
