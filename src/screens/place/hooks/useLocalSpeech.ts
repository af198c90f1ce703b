import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { showErrorToast } from '../../../components/common';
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
  const { speechSynthesizer } = usePlatform();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const { data: hasVoice } = useQuery({
    queryKey: ['hasVoice', language],
    meta: { isEphemeral: true },
    queryFn: language ? () => speechSynthesizer.hasVoice(language) : skipToken,
  });

  // Stops only its own utterance: a turn prompt may be playing when the screen closes.
  const isSpeakingRef = useRef(false);
  useEffect(
    () => () => {
      if (isSpeakingRef.current) {
        void speechSynthesizer.stop();
      }
    },
    [speechSynthesizer],
  );

  async function speakText(voiceLanguage: string): Promise<void> {
    isSpeakingRef.current = true;
    setIsSpeaking(true);
    await speechSynthesizer
      .speak(text, { language: voiceLanguage, rate: SPEECH_RATE })
      .catch(showErrorToast);
    isSpeakingRef.current = false;
    setIsSpeaking(false);
  }

  return {
    hasVoice,
    isSpeaking,
    toggleSpeech: () =>
      void (isSpeaking || !language
        ? speechSynthesizer.stop()
        : speakText(language)),
  };
}
