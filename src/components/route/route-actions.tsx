import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getStartBlocker, openNavigation } from '@/hooks/favourites/start-trip';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { useReminderTiming, useTripReminder } from '@/hooks/route/use-trip-reminder';
import { useServices } from '@/hooks/use-services';
import type { PreviewedTrip } from '@/lib/route/previewed-trip';
import type { TripTiming } from '@/lib/route/trip-draft';
import { isAtPlace } from '@/lib/route/trip-ends';
import { useDevice } from '@/store/device/use-device';
import { planFromPosition } from '@/store/route/use-trip-draft';
import { cancelReminder } from '@/store/smart-alerts/reminders';
import { NotificationPermissionHint } from '../alert-blockers';
import { SaveRouteButton } from '../favourites/save-route-button';
import { Button, IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { BellRing, LocateFixed, Navigation, X } from '../ui/icons';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

interface MainButtonProps {
  trip: PreviewedTrip;
  /** True while `trip.route` is that of another time. */
  isStale: boolean;
}

function StartButton({ trip, isStale }: MainButtonProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isBlocked = useDevice((device) => getStartBlocker(device, trip.destination) !== null);
  const isElsewhere = useDevice(({ position }) => position !== null && !isAtPlace(position, trip.origin.place));
  if (isElsewhere && !isBlocked) {
    return <Button flex={1} icon={LocateFixed} label={t('route.startFromHere')} onPress={planFromPosition} />;
  }
  return (
    <Button
      flex={1}
      icon={Navigation}
      label={t('route.start')}
      disabled={isBlocked || isStale}
      onPress={() => openNavigation(services, trip.route, trip.destination, trip)}
    />
  );
}

/** Only its edge cancels, so that a double tap on the button that it replaces keeps the reminder. */
function ReminderStatus({ reminderId }: { reminderId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row flex={1} gap={6} minHeight={50} paddingInlineStart={14} borderRadius="$pill" backgroundColor="$surfaceMuted">
      <Icon icon={BellRing} color="accent" />
      <Text aria-live="polite" variant="label" flex={1} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {t('route.reminder.added')}
      </Text>
      <IconButton
        icon={X}
        color="textMuted"
        label={t('route.reminder.cancel')}
        onPress={() => cancelReminder(reminderId)}
      />
    </Row>
  );
}

function ReminderActions(props: MainButtonProps & { timing: TripTiming; children: ReactNode }): ReactNode {
  const { trip, timing, isStale, children } = props;
  const { t } = useTranslation();
  const { reminderId, movesReminder, setReminder } = useTripReminder(trip, timing, isStale);
  const canNotify = useDevice((state) => state.notificationPermission === 'granted');
  const label = t(movesReminder ? 'route.reminder.move' : 'route.reminder.add');
  return (
    <>
      {reminderId !== undefined && !canNotify && <NotificationPermissionHint />}
      <Row>
        {reminderId === undefined ? (
          <Button
            flex={1}
            paddingHorizontal={8}
            icon={BellRing}
            label={label}
            disabled={isStale}
            onPress={setReminder}
          />
        ) : (
          <ReminderStatus reminderId={reminderId} />
        )}
        {children}
      </Row>
    </>
  );
}

export function RouteActions({ preview }: { preview: FoundPreview }): ReactNode {
  const { plan, trip } = preview;
  const reminderTiming = useReminderTiming(preview);
  // The key closes its sheet when a notification replaces the previewed trip.
  const saveButton = <SaveRouteButton key={trip.destination.providerId} {...trip} />;
  return reminderTiming ? (
    <ReminderActions trip={trip} timing={reminderTiming} isStale={plan.isRetiming}>
      {saveButton}
    </ReminderActions>
  ) : (
    <Row>
      <StartButton trip={trip} isStale={plan.isRetiming} />
      {saveButton}
    </Row>
  );
}
