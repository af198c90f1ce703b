import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as ru from './ru';

export const INTERFACE_LANGUAGES = ['en', 'ru'] as const;
export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<InterfaceLanguage, string> = {
  en: 'English',
  ru: 'Русский',
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { ...en }, ru: { ...ru } },
  ns: Object.keys(en),
  defaultNS: 'common',
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

/** The first of the device's languages that the interface has, or English. */
export function selectInterfaceLanguage(
  languageTags: string[],
): InterfaceLanguage {
  const languages = languageTags.map(tag =>
    INTERFACE_LANGUAGES.find(language => language === tag.split('-')[0]),
  );
  return languages.find(Boolean) ?? 'en';
}
