import type { Report } from '@darbak/core/api/reports';
import { formatStopTitle } from '@darbak/core/arrival-text';
import { formatDuration } from '@darbak/core/duration-text';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FinishStop } from '@/hooks/navigation/use-stop-completion';
import { formatVia } from '@/i18n/format';
import { findParkedLaterStop } from '@/lib/navigation/stop-visit';
import { getStopKey, type NumberedStop } from '@/lib/navigation/trip-stops';
import { getStopName } from '@/lib/route/planned-stop';
import { adoptRoute } from '@/store/navigation/route-adoption';
import { declineDetour, dismissQuestion, type ActiveTrip } from '@/store/navigation/use-navigation';
import { ReportVoteQuestion } from '../reports/report-vote';
import { Button, IconButton } from '../ui/button';
import { Check, X } from '../ui/icons';
import { BottomPanel, Row } from '../ui/layout';
import { OverlayText } from './overlay-text';
import { CallButton } from './stop-details';

type Detour = NonNullable<ActiveTrip['detour']>;
type TripQuestion = { stop: NumberedStop } | { detour: Detour } | { report: Report };

interface QuestionPanelProps {
  trip: ActiveTrip;
  question: TripQuestion;
  onFinishStop: FinishStop;
}

/** Returns the one question that the driver is asked now. */
export function findTripQuestion({
  state,
  detour,
  reportNotice,
  dismissedQuestionIds,
}: ActiveTrip): TripQuestion | null {
  const stop = findParkedLaterStop(state);
  if (stop && !dismissedQuestionIds.includes(getStopKey(stop))) return { stop };
  if (detour && !detour.isDeclined) return { detour };
  if (!reportNotice?.isPassed) return null;
  const { report } = reportNotice;
  return dismissedQuestionIds.includes(report.id) ? null : { report };
}

function LaterStopQuestion({
  trip,
  stop,
  onFinishStop,
}: Omit<QuestionPanelProps, 'question'> & { stop: NumberedStop }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row gap={0}>
        <View flex={1} alignItems="flex-start">
          <OverlayText variant="subtitle">
            {t('navigation.stops.parkedAt', { title: formatStopTitle(stop.number) })}
          </OverlayText>
          <OverlayText numberOfLines={2} maxWidth="100%">
            {getStopName(stop)}
          </OverlayText>
        </View>
        <CallButton note={stop.note} />
      </Row>
      <Row>
        <Button
          flex={1}
          icon={Check}
          label={t('navigation.stops.finish.done')}
          onPress={() => onFinishStop('done', stop)}
        />
        <Button
          flex={1}
          tone="neutral"
          label={t('navigation.stops.notNow')}
          onPress={() => dismissQuestion(trip, getStopKey(stop))}
        />
      </Row>
    </>
  );
}

function DetourQuestion({
  trip,
  detour: { route, savingS, plannedAtMs },
}: {
  trip: ActiveTrip;
  detour: Detour;
}): ReactNode {
  const { t } = useTranslation();
  const duration = formatDuration(savingS * trip.durationRatio, 'genitive');
  return (
    <>
      <View>
        <OverlayText variant="subtitle">{t('route.fasterAvailable', { duration })}</OverlayText>
        <OverlayText variant="muted">{formatVia(route.via)}</OverlayText>
      </View>
      <Row>
        <Button flex={1} label={t('navigation.takeDetour')} onPress={() => adoptRoute(trip, route, plannedAtMs)} />
        <Button tone="neutral" label={t('navigation.keepRoute')} onPress={() => declineDetour(trip)} />
      </Row>
    </>
  );
}

function ReportQuestion({ trip, report }: { trip: ActiveTrip; report: Report }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ReportVoteQuestion key={report.id} report={report} />
      <View position="absolute" top={6} left={6} right={6} alignItems="flex-end" pointerEvents="box-none">
        <IconButton
          icon={X}
          color="textMuted"
          label={t('common.close')}
          onPress={() => dismissQuestion(trip, report.id)}
        />
      </View>
    </>
  );
}

/** Takes the place of the progress panel, so that it covers none of the map. */
export function QuestionPanel({ trip, question, onFinishStop }: QuestionPanelProps): ReactNode {
  return (
    <BottomPanel paddingTop={14} paddingHorizontal={16} gap={10}>
      {'stop' in question && <LaterStopQuestion trip={trip} stop={question.stop} onFinishStop={onFinishStop} />}
      {'detour' in question && <DetourQuestion trip={trip} detour={question.detour} />}
      {'report' in question && <ReportQuestion trip={trip} report={question.report} />}
    </BottomPanel>
  );
}
