import { installApp } from '@test/support/test-services';

it('is audible on a locked phone', async () => {
  const { device, speech } = installApp();
  device.setForeground(false);
  await speech.speakText('انعطف يمينًا');
  expect(speech.spokenTexts).toEqual(['انعطف يمينًا']);
});

it('leaves the speakerphone off', async () => {
  const { speech } = installApp();
  await speech.speakText('انعطف يمينًا');
  expect(speech.isSpeakerphoneOn).toBe(false);
});

it('ducks music until the last queued utterance has finished', async () => {
  const { speech } = installApp();
  await speech.speakText('أولًا');
  await speech.speakText('ثانيًا');
  speech.finishUtterance();
  expect(speech.isMusicDucked).toBe(true);
  speech.finishUtterance();
  expect(speech.isMusicDucked).toBe(false);
});

it('restores music when an utterance is stopped', async () => {
  const { speech } = installApp();
  await speech.speakText('أولًا');
  await speech.stopSpeaking();
  expect(speech.isMusicDucked).toBe(false);
});

it.each([true, false])('returns %s from hasArabicVoice to match the installed voices', async (isInstalled) => {
  const { speech } = installApp();
  speech.isArabicVoiceInstalled = isInstalled;
  expect(await speech.hasArabicVoice()).toBe(isInstalled);
});
