import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/common';
import { getSpeechQueue } from '../../../guidance/SpeechQueue';
import { usePlatform } from '../../../platform';

/** Slower than normal, for a listener in a noisy street. */
const SPEECH_RATE = 0.9;

interface LocalSpeech {
  /** Undefined until the phone has answered. */
  hasVoice: boolean | undefined;
  isSpeaking: boolean;
  toggleSpeech(): void;
}

export function useLocalSpeech(
  text: string,
  language: string | null,
): LocalSpeech {
  const { t } = useTranslation();
  const { speechSynthesizer } = usePlatform();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const { data: hasVoice } = useQuery({
    queryKey: ['hasVoice', language],
    meta: { isEphemeral: true },
    queryFn: language ? () => speechSynthesizer.hasVoice(language) : skipToken,
  });

  const queue = getSpeechQueue(speechSynthesizer);
  useEffect(
    () => (isSpeaking ? () => queue.stop('story') : undefined),
    [queue, isSpeaking],
  );

  async function speakText(voiceLanguage: string): Promise<void> {
    setIsSpeaking(true);
    const outcome = await queue.speak('story', text, {
      language: voiceLanguage,
      rate: SPEECH_RATE,
    });
    setIsSpeaking(false);
    if (outcome === 'failed') {
      showToast(t('errors.internal_error'));
    }
  }

  return {
    hasVoice,
    isSpeaking,
    toggleSpeech: () =>
      isSpeaking || !language ? setIsSpeaking(false) : void speakText(language),
  };
}
