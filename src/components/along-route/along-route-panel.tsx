import { MINUTE_MS } from '@darbak/core/time';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStopChoices } from '@/hooks/along-route/use-stop-choices';
import { useStopChange } from '@/hooks/navigation/use-stop-change';
import { getAddedMinutes, selectDrivingChoices, type StopChoice } from '@/lib/along-route/choices';
import { getDrivingRange, getKindCriteria, joinLegs, type AlongRouteKind } from '@/lib/along-route/search-requests';
import { addPlaceOnLeg } from '@/store/navigation/navigation-session';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { SearchX, TriangleAlert } from '../ui/icons';
import { BottomPanel, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { describeChoice } from './choice-text';
import { KindBar, type KindSelection } from './kind-bar';
import { PendingSearchMessage, RESULTS_MIN_HEIGHT, StatusMessage } from './status-message';

interface ChoiceCardProps {
  choice: StopChoice;
  carOffsetM: number;
  onPress: () => void;
}

interface AlongRoutePanelProps extends KindSelection {
  trip: ActiveTrip;
  selectedKind: AlongRouteKind;
}

/** The panel hides the arrival time, and repeats its request as the car moves. */
const AUTO_CLOSE_MS = 2 * MINUTE_MS;
/** Three cards share the width of the screen. */
const CARD_TEXT_PROPS = {
  textAlign: 'center',
  maxWidth: '100%',
  maxFontSizeMultiplier: 1.3,
  numberOfLines: 1,
} as const;

function ChoiceCard({ choice, carOffsetM, onPress }: ChoiceCardProps): ReactNode {
  const { t } = useTranslation();
  const { distance, label } = describeChoice(choice, carOffsetM);
  return (
    <Touchable
      aria-label={label}
      flex={1}
      flexBasis={0}
      flexDirection="column"
      justifyContent="center"
      gap={0}
      padding={6}
      borderRadius="$card"
      backgroundColor="$accentSoft"
      onPress={onPress}
    >
      <Text {...CARD_TEXT_PROPS} variant="heading" color="$accent">
        {t('alongRoute.addedMinutes', { minutes: getAddedMinutes(choice) })}
      </Text>
      <Text {...CARD_TEXT_PROPS} variant="label">
        {choice.legIndex === 0 ? distance : t('alongRoute.afterStop')}
      </Text>
      <Text {...CARD_TEXT_PROPS} variant="caption" color="$text">
        {choice.place.name}
      </Text>
    </Touchable>
  );
}

function DrivingChoices({ trip, selectedKind, onSelectKind }: AlongRoutePanelProps): ReactNode {
  const { t } = useTranslation();
  const { stops, offsetM } = trip.state;
  const route = joinLegs([trip.route, ...stops.slice(0, 1).map(({ onwardLeg }) => onwardLeg)]);
  const scope = { route, range: getDrivingRange(offsetM) };
  const search = useStopChoices({ ...trip, stops }, scope, getKindCriteria(selectedKind));
  const addition = useStopChange(async ({ place, legIndex }: StopChoice) => {
    await addPlaceOnLeg(place, legIndex);
    onSelectKind(null);
  });

  if (addition.isPending) return <StatusMessage message={t('alongRoute.adding')} />;
  if (addition.isError) {
    const action = { label: t('alongRoute.showChoices'), onPress: addition.reset };
    return <StatusMessage icon={TriangleAlert} message={t('alongRoute.addFailed')} action={action} />;
  }
  if (search.status !== 'found') return <PendingSearchMessage search={search} />;

  const choices = selectDrivingChoices(search.choices, offsetM);
  if (choices.length === 0) return <StatusMessage icon={SearchX} message={t('alongRoute.statuses.empty')} />;
  return (
    <Row minHeight={RESULTS_MIN_HEIGHT} alignItems="stretch" gap={6}>
      {choices.map((choice) => (
        <ChoiceCard
          key={choice.place.providerId}
          choice={choice}
          carOffsetM={offsetM}
          onPress={() => addition.mutate(choice)}
        />
      ))}
    </Row>
  );
}

/** Takes the place of the progress panel, so that it covers none of the map. */
export function AlongRoutePanel(props: AlongRoutePanelProps): ReactNode {
  const { trip, selectedKind, onSelectKind } = props;
  const closePanel = useEffectEvent(() => onSelectKind(null));
  useEffect(() => {
    const timer = setTimeout(() => closePanel(), AUTO_CLOSE_MS);
    return () => clearTimeout(timer);
  }, [selectedKind]);

  return (
    <BottomPanel paddingTop={14} paddingHorizontal={14} gap={8}>
      {/* The key discards the choices of a route that has been replaced. */}
      <DrivingChoices key={`${selectedKind}/${trip.route.polyline}`} {...props} />
      <KindBar selectedKind={selectedKind} onSelectKind={onSelectKind} />
    </BottomPanel>
  );
}
