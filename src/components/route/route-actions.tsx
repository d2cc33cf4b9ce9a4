import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getStartBlocker, openNavigation } from '@/hooks/favourites/start-trip';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { useTripReminder } from '@/hooks/route/use-trip-reminder';
import { useServices } from '@/hooks/use-services';
import type { PreviewedTrip } from '@/lib/route/previewed-trip';
import type { TripTiming } from '@/lib/route/trip-draft';
import { isAtPlace } from '@/lib/route/trip-ends';
import { isReminder } from '@/lib/smart-alerts/patterns';
import { ALERT_LEAD_MS } from '@/lib/smart-alerts/upcoming-departures';
import { requestLocation, useDevice } from '@/store/device/use-device';
import { planFromPosition } from '@/store/route/use-trip-draft';
import { cancelReminder } from '@/store/smart-alerts/reminders';
import { NotificationPermissionHint } from '../alert-blockers';
import { SaveRouteButton } from '../favourites/save-route-button';
import { Button } from '../ui/button';
import { BellOff, BellRing, LocateFixed, MapPinOff, Navigation } from '../ui/icons';
import { Row } from '../ui/layout';
import { NoticeLine } from './notice-line';

interface ActionsProps {
  trip: PreviewedTrip;
  /** True while `trip.route` is that of another time. */
  isStale: boolean;
  /** Shown beside the main button. */
  children: ReactNode;
}

function StartActions({ trip, isStale, children }: ActionsProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const blocker = useDevice((device) => getStartBlocker(device, trip.destination));
  const isElsewhere = useDevice(({ position }) => position !== null && !isAtPlace(position, trip.origin.place));
  const locationAction = { label: t('common.turnOn'), onPress: () => requestLocation(services) };
  return (
    <>
      {blocker && (
        <NoticeLine
          icon={MapPinOff}
          message={t(`route.${blocker}`)}
          action={blocker === 'needsLocation' ? locationAction : undefined}
        />
      )}
      <Row>
        {isElsewhere && !blocker ? (
          <Button flex={1} icon={LocateFixed} label={t('route.startFromHere')} onPress={planFromPosition} />
        ) : (
          <Button
            flex={1}
            icon={Navigation}
            label={t('route.start')}
            disabled={blocker !== null || isStale}
            onPress={() => openNavigation(services, trip.route, trip.destination, trip)}
          />
        )}
        {children}
      </Row>
    </>
  );
}

function ReminderActions({ trip, timing, isStale, children }: ActionsProps & { timing: TripTiming }): ReactNode {
  const { t } = useTranslation();
  const { reminderId, setReminder } = useTripReminder(trip, timing, isStale);
  const canNotify = useDevice((state) => state.notificationPermission === 'granted');

  if (reminderId === undefined) {
    return (
      <Row>
        <Button flex={1} icon={BellRing} label={t('route.reminder.add')} disabled={isStale} onPress={setReminder} />
        {children}
      </Row>
    );
  }
  return (
    <>
      {canNotify ? <NoticeLine icon={BellRing} message={t('route.reminder.added')} /> : <NotificationPermissionHint />}
      <Row>
        <Button
          flex={1}
          tone="neutral"
          icon={BellOff}
          label={t('route.reminder.cancel')}
          onPress={() => cancelReminder(reminderId)}
        />
        {children}
      </Row>
    </>
  );
}

/** A reminder replaces Start while the departure is over `ALERT_LEAD_MS` away, unless it is a regular trip's. */
export function RouteActions({ preview }: { preview: FoundPreview }): ReactNode {
  const { draft, plan, trip, nowMs, departure } = preview;
  const hasRegularAlert = departure !== undefined && !isReminder(departure.pattern);
  // The key closes its sheet when a notification replaces the previewed trip.
  const saveButton = <SaveRouteButton key={trip.destination.providerId} {...trip} />;
  return draft.timing && !hasRegularAlert && trip.departAtMs - nowMs > ALERT_LEAD_MS ? (
    <ReminderActions trip={trip} timing={draft.timing} isStale={plan.isRetiming}>
      {saveButton}
    </ReminderActions>
  ) : (
    <StartActions trip={trip} isStale={plan.isRetiming}>
      {saveButton}
    </StartActions>
  );
}
