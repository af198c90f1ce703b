import Speech, { type VoiceProps } from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import type { SpeechSynthesizer } from '../../platform';

type Outcome = 'finished' | 'stopped' | 'failed';

/** `rate` is passed on to AVSpeechUtterance, whose normal speed is 0.5, or to TextToSpeech, whose normal speed is 1. */
function getNativeRate(rate: number): number {
  return Platform.OS === 'ios' ? 0.5 + (rate - 1) * 0.15 : rate;
}

function getBaseLanguage(languageTag: string): string {
  return languageTag.split(/[-_]/)[0].toLowerCase();
}

/** The library raises no error for a missing voice, and speaks with the default one instead. */
async function listVoices(language: string): Promise<VoiceProps[]> {
  const voices = await Speech.getAvailableVoices();
  return voices.filter(
    voice => getBaseLanguage(voice.language) === getBaseLanguage(language),
  );
}

export function createNativeSpeechSynthesizer(): SpeechSynthesizer {
  const pendingUtterances = new Map<string, (outcome: Outcome) => void>();
  // An event can arrive before `Speech.speak` has resolved with the utterance's id.
  let lastEvent: { id: string; outcome: Outcome } | null = null;

  function settleUtterance(id: string, outcome: Outcome): void {
    lastEvent = { id, outcome };
    pendingUtterances.get(id)?.(outcome);
    pendingUtterances.delete(id);
  }

  Speech.onFinish(({ id }) => settleUtterance(id, 'finished'));
  Speech.onStopped(({ id }) => settleUtterance(id, 'stopped'));
  Speech.onError(({ id }) => settleUtterance(id, 'failed'));

  return {
    hasVoice: async language => (await listVoices(language)).length > 0,
    async speak(text, { language, rate = 1 }) {
      const id = await Speech.speak(text, {
        language,
        rate: getNativeRate(rate),
        ducking: true,
        silentMode: 'ignore',
      });
      const outcome =
        lastEvent?.id === id
          ? lastEvent.outcome
          : await new Promise<Outcome>(resolve =>
              pendingUtterances.set(id, resolve),
            );
      if (outcome === 'failed') {
        throw new Error(`speech synthesis failed for language ${language}`);
      }
      return outcome;
    },
    async stop() {
      const stoppedIds = [...pendingUtterances.keys()];
      await Speech.stop();
      // Utterances that were still queued get no event.
      stoppedIds.forEach(id => settleUtterance(id, 'stopped'));
    },
  };
}
