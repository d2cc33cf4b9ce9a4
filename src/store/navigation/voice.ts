import type { Route } from '@darbak/core/api/route';
import { t } from '@/i18n';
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

export function getApproachText({ instructions: [{ roadName }] }: Route): string {
  return roadName ? t('navigation.headToNamedRoad', { roadName }) : t('navigation.headToRoad');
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
