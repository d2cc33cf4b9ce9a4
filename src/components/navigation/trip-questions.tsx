import type { Report } from '@darbak/core/api/reports';
import { formatDuration } from '@darbak/core/duration-text';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatVia } from '@/i18n/format';
import { adoptRoute } from '@/store/navigation/route-updater';
import { declineDetour, dismissReportQuestion, type ActiveTrip } from '@/store/navigation/use-navigation';
import { updatePreferences, usePreferences } from '@/store/settings/use-preferences';
import { ReportVoteQuestion } from '../reports/report-vote';
import { Button, IconButton } from '../ui/button';
import { X } from '../ui/icons';
import { BottomPanel, Card, Row } from '../ui/layout';
import { Text } from '../ui/text';

type TripQuestion = { detour: NonNullable<ActiveTrip['detour']> } | { report: Report };

/** Returns the one question that the driver is asked now. */
export function findTripQuestion({ detour, reportNotice, dismissedReportIds }: ActiveTrip): TripQuestion | null {
  if (detour && !detour.isDeclined) return { detour };
  if (!reportNotice?.isPassed) return null;
  const { report } = reportNotice;
  return dismissedReportIds.includes(report.id) ? null : { report };
}

/** Takes the place of the progress panel, so that it covers none of the map. */
export function QuestionPanel({ trip, question }: { trip: ActiveTrip; question: TripQuestion }): ReactNode {
  const { t } = useTranslation();
  if ('report' in question) {
    return (
      <BottomPanel paddingTop={14} paddingHorizontal={16} gap={10}>
        <ReportVoteQuestion key={question.report.id} report={question.report} />
        <View position="absolute" top={6} left={6} right={6} alignItems="flex-end" pointerEvents="box-none">
          <IconButton
            icon={X}
            color="textMuted"
            label={t('common.close')}
            onPress={() => dismissReportQuestion(trip, question.report.id)}
          />
        </View>
      </BottomPanel>
    );
  }

  const { route, savingS, plannedAtMs } = question.detour;
  return (
    <BottomPanel paddingTop={14} paddingHorizontal={16}>
      <Text variant="subtitle">{t('route.fasterAvailable', { duration: formatDuration(savingS, 'genitive') })}</Text>
      <Text variant="muted" numberOfLines={1}>
        {formatVia(route.via)}
      </Text>
      <Row marginTop={8}>
        <Button flex={1} label={t('navigation.takeDetour')} onPress={() => adoptRoute(trip, route, plannedAtMs)} />
        <Button tone="neutral" label={t('navigation.keepRoute')} onPress={() => declineDetour(trip)} />
      </Row>
    </BottomPanel>
  );
}

/** Shown on arrival, when the driver has time to read it. */
export function SpeedSharingQuestion(): ReactNode {
  const { t } = useTranslation();
  const hasAnswered = usePreferences((state) => state.sharesSpeeds !== null);
  if (hasAnswered) return null;
  return (
    <Card backgroundColor="$page" gap={6}>
      <Text variant="label">{t('navigation.shareSpeedsTitle')}</Text>
      <Text variant="muted">{t('navigation.shareSpeedsBody')}</Text>
      <Row>
        <Button
          flex={1}
          tone="accent"
          label={t('navigation.shareSpeedsAccept')}
          onPress={() => updatePreferences({ sharesSpeeds: true })}
        />
        <Button
          flex={1}
          tone="surface"
          label={t('navigation.shareSpeedsDecline')}
          onPress={() => updatePreferences({ sharesSpeeds: false })}
        />
      </Row>
    </Card>
  );
}
