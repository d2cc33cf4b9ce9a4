import { formatDuration } from '@darbak/core/duration-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDistance, formatVia } from '@/i18n/format';
import { useDevice } from '@/store/device/use-device';
import { adoptRoute } from '@/store/navigation/route-updater';
import { updateTrip, type ActiveTrip } from '@/store/navigation/use-navigation';
import { updatePreferences, usePreferences } from '@/store/settings/use-preferences';
import { REPORT_APPEARANCE } from '../reports/report-appearance';
import { ReportVoteQuestion } from '../reports/report-vote';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { SatelliteDish, WifiOff } from '../ui/icons';
import { Card, Row } from '../ui/layout';
import { Text } from '../ui/text';
import type { Action } from '../ui/touchable';

function QuestionCard({
  title,
  body,
  accept,
  decline,
}: {
  title: string;
  body: string;
  accept: Action;
  decline: Action;
}): ReactNode {
  return (
    <Card isFloating gap={6}>
      <Text variant="subtitle">{title}</Text>
      <Text variant="muted">{body}</Text>
      <Row>
        <Button flex={1} {...accept} />
        <Button tone="neutral" {...decline} />
      </Row>
    </Card>
  );
}

/** Asks at most one thing at a time, in a card that leaves the guidance visible. */
export function TripQuestion({ trip }: { trip: ActiveTrip }): ReactNode {
  const { t } = useTranslation();
  const hasAnsweredSharing = usePreferences((state) => state.sharesSpeeds !== null);
  const { detour, reportNotice } = trip;

  if (detour && !detour.isDeclined) {
    return (
      <QuestionCard
        title={t('route.fasterAvailable', { duration: formatDuration(detour.savingS, 'genitive') })}
        body={formatVia(detour.route.via)}
        accept={{
          label: t('navigation.takeDetour'),
          onPress: () => adoptRoute(trip, detour.route, detour.plannedAtMs),
        }}
        decline={{
          label: t('navigation.keepRoute'),
          onPress: () => updateTrip({ detour: { ...detour, isDeclined: true } }),
        }}
      />
    );
  }
  if (reportNotice?.isPassed) {
    return (
      <Card isFloating>
        <ReportVoteQuestion report={reportNotice.report} />
      </Card>
    );
  }
  if (hasAnsweredSharing) return null;
  return (
    <QuestionCard
      title={t('navigation.shareSpeedsTitle')}
      body={t('navigation.shareSpeedsBody')}
      accept={{
        label: t('navigation.shareSpeedsAccept'),
        onPress: () => updatePreferences({ sharesSpeeds: true }),
      }}
      decline={{
        label: t('navigation.shareSpeedsDecline'),
        onPress: () => updatePreferences({ sharesSpeeds: false }),
      }}
    />
  );
}

export function TripNotice({ trip: { reportNotice, state } }: { trip: ActiveTrip }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useDevice((device) => device.isOnline);
  if (reportNotice && !reportNotice.isPassed) {
    const { type } = reportNotice.report;
    const distance = formatDistance(Math.max(0, reportNotice.offsetM - state.offsetM));
    return (
      <Banner
        tone="surface"
        icon={REPORT_APPEARANCE[type].icon}
        message={t(`navigation.reportAhead.${type}`, { distance })}
      />
    );
  }
  if (state.isEstimated) {
    return <Banner tone="surface" icon={SatelliteDish} message={t('navigation.estimatedPosition')} />;
  }
  return (
    !isOnline &&
    state.status === 'onRoute' && <Banner tone="surface" icon={WifiOff} message={t('navigation.offline')} />
  );
}
