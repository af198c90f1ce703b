import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useLanguage,
  useNameLanguage,
  useUnitSystem,
} from '../config/settings';
import { usePlatform } from '../platform';
import type { InstructionLocale } from './instructions';

export function useInstructionLocale(): InstructionLocale {
  const { t } = useTranslation('route');
  const language = useLanguage();
  const nameLanguage = useNameLanguage();
  const units = useUnitSystem();
  return useMemo(
    () => ({ t, language, nameLanguage, units }),
    [t, language, nameLanguage, units],
  );
}

/** Checked again when the app returns to the foreground, as after a voice was installed in the system settings. */
export function useIsVoiceMissing(): boolean {
  const { speechSynthesizer } = usePlatform();
  const language = useLanguage();
  const { data: hasVoice } = useQuery({
    queryKey: ['hasVoice', language],
    queryFn: () => speechSynthesizer.hasVoice(language),
    staleTime: 0,
    meta: { isEphemeral: true },
  });
  return hasVoice === false;
}
