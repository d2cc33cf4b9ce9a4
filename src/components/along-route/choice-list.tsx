import type { Place } from '@darbak/core/api/search';
import { View } from '@tamagui/core';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStopChoices } from '@/hooks/along-route/use-stop-choices';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import type { StopChoice } from '@/lib/along-route/choices';
import type { SearchCriteria, SearchRange } from '@/lib/along-route/search-requests';
import { createStop } from '@/lib/route/planned-stop';
import { addStopOnRoute } from '@/store/route/stop-actions';
import { SearchX } from '../ui/icons';
import { Text } from '../ui/text';
import { describeChoice } from './choice-text';
import { PlaceRow } from './place-row';
import { PendingSearchMessage, StatusMessage } from './status-message';

interface ChoiceListProps {
  preview: FoundPreview;
  range: SearchRange;
  criteria: SearchCriteria;
  /** Moves the places that satisfy it to the top of the list. */
  isPreferred?: (place: Place) => boolean;
  getStayMinutes?: (choice: StopChoice) => number;
  onAdded: () => void;
}

const MAX_ROW_COUNT = 10;

function ChoiceRow({ choice, onPress }: { choice: StopChoice; onPress: () => void }): ReactNode {
  const { detour, distance, label } = describeChoice(choice, 0);
  return (
    <PlaceRow place={choice.place} value={detour} caption={distance} accessibilityLabel={label} onPress={onPress} />
  );
}

/** Lists places along the previewed route. A tap makes one a stop on the leg that passes it. */
export function ChoiceList(props: ChoiceListProps): ReactNode {
  const { preview, range, criteria, isPreferred, getStayMinutes, onAdded } = props;
  const { t } = useTranslation();
  const { trip, waypointIndexes } = preview;
  const search = useStopChoices(trip, { route: trip.route, range, departAtMs: trip.departAtMs }, criteria);

  function addChoice(choice: StopChoice): void {
    const stop = createStop(choice.place, { stayMinutes: getStayMinutes?.(choice) ?? 0 });
    addStopOnRoute(stop, waypointIndexes[choice.legIndex]);
    onAdded();
  }

  if (search.status !== 'found') return <PendingSearchMessage search={search} />;
  if (search.choices.length === 0) return <StatusMessage icon={SearchX} message={t('alongRoute.statuses.empty')} />;
  const choices = sortBy(search.choices, [({ place }) => !isPreferred?.(place)]).slice(0, MAX_ROW_COUNT);
  return (
    <View>
      {choices.map((choice) => (
        <ChoiceRow key={choice.place.providerId} choice={choice} onPress={() => addChoice(choice)} />
      ))}
      <Text variant="caption" marginTop={10}>
        {t('alongRoute.caption')}
      </Text>
    </View>
  );
}
