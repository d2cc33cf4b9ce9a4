import { spellDigits, spellDistance } from '@darbak/core/arabic-numbers';
import { isolateBidi, removeBidiControls } from '@darbak/core/text';
import { t } from '@/i18n';
import type { GuidedTrip } from '@/lib/navigation/guided-trip';
import type { Leg } from '@/lib/navigation/legs';
import { getGuidanceName, listSameAddressStops, type NumberedStop } from '@/lib/navigation/trip-stops';
import { MIN_NOTED_GAP_M } from '@/lib/route/previewed-trip';
import { serializeCalls } from '@/services/serialize-calls';
import type { Services } from '@/services/services';
import { updatePreferences, usePreferences } from '../settings/use-preferences';
import { showToast } from '../ui/use-toast';

/** A `turn` interrupts the current utterance, and a `notice` is queued after it. */
export const speakText = serializeCalls(
  async ({ speech }: Services, text: string, kind: 'turn' | 'notice'): Promise<void> => {
    if (!usePreferences.getState().isVoiceEnabled) return;
    if (kind === 'turn') await speech.stopSpeaking();
    await speech.speakText(spellDigits(removeBidiControls(text))).catch(console.warn);
  },
);

/** Shows `text` and speaks it. */
export function announceNotice(services: Services, text: string): void {
  showToast(text);
  void speakText(services, text, 'notice');
}

export function getApproachText({ instructions: [{ roadName }] }: Leg): string {
  return roadName ? t('navigation.headToNamedRoad', { roadName: isolateBidi(roadName) }) : t('navigation.headToRoad');
}

export function getRerouteFailureText(isOnline: boolean): string {
  return t(isOnline ? 'navigation.rerouteFailed' : 'navigation.rerouteOffline');
}

export function phraseStop(key: 'reached' | 'alsoHere' | 'passed', stop: NumberedStop): string {
  return t(`navigation.stops.${key}`, { title: getGuidanceName(stop) });
}

function listGapTexts({ destinationGapM }: Leg): string[] {
  return destinationGapM < MIN_NOTED_GAP_M ? [] : [t('navigation.gap', { distance: spellDistance(destinationGapM) })];
}

export function getStopArrivalText({ route, state: { stops } }: GuidedTrip): string {
  const otherTexts = listSameAddressStops(stops).map((stop) => phraseStop('alsoHere', stop));
  return [phraseStop('reached', stops[0]), ...otherTexts, ...listGapTexts(route)].join('. ');
}

export function getArrivalText({ isRound, route }: GuidedTrip): string {
  return isRound ? t('navigation.roundEnded') : [t('navigation.arrived'), ...listGapTexts(route)].join('. ');
}

/** `stops` is the new order, which includes `addedStops`. */
export function getStopsAddedText(addedStops: NumberedStop[], stops: NumberedStop[]): string {
  if (addedStops.length > 1) return t('navigation.stops.addedSeveral');
  const index = stops.indexOf(addedStops[0]);
  const title = getGuidanceName(addedStops[0]);
  if (index === 0) return t('navigation.stops.addedNext', { title });
  return t('navigation.stops.addedAfter', { title, previous: getGuidanceName(stops[index - 1]) });
}

export function setVoiceEnabled({ speech }: Services, isVoiceEnabled: boolean): void {
  updatePreferences({ isVoiceEnabled });
  if (!isVoiceEnabled) void speech.stopSpeaking();
}

export async function warnAboutMissingVoice({ speech }: Services): Promise<void> {
  const { isVoiceEnabled, hasSeenVoiceNotice } = usePreferences.getState();
  if (!isVoiceEnabled || hasSeenVoiceNotice || (await speech.hasArabicVoice())) return;
  updatePreferences({ hasSeenVoiceNotice: true });
  showToast(t('navigation.noArabicVoice'));
}
