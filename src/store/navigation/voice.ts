import { spellDigits } from '@darbak/core/arabic-numbers';
import { formatStopTitle } from '@darbak/core/arrival-text';
import { t } from '@/i18n';
import type { Leg } from '@/lib/navigation/legs';
import { listSameAddressStops, type RemainingStop } from '@/lib/navigation/trip-stops';
import { serializeCalls } from '@/services/serialize-calls';
import type { Services } from '@/services/services';
import { updatePreferences, usePreferences } from '../settings/use-preferences';
import { showToast } from '../ui/use-toast';

/** A `turn` interrupts the current utterance, and a `notice` is queued after it. */
export const speakText = serializeCalls(
  async ({ speech }: Services, text: string, kind: 'turn' | 'notice'): Promise<void> => {
    if (!usePreferences.getState().isVoiceEnabled) return;
    if (kind === 'turn') await speech.stopSpeaking();
    await speech.speakText(text).catch(console.warn);
  },
);

export function getApproachText({ instructions: [{ roadName }] }: Leg): string {
  return roadName ? t('navigation.headToNamedRoad', { roadName }) : t('navigation.headToRoad');
}

function phraseStop(key: 'reached' | 'alsoHere' | 'passed', { number }: RemainingStop): string {
  return spellDigits(t(`navigation.stops.${key}`, { title: formatStopTitle(number) }));
}

export function getStopArrivalText(stops: RemainingStop[]): string {
  const otherTexts = listSameAddressStops(stops).map((stop) => phraseStop('alsoHere', stop));
  return [phraseStop('reached', stops[0]), ...otherTexts].join('. ');
}

export function getStopPassedText(stop: RemainingStop): string {
  return phraseStop('passed', stop);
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
