import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';

import en from './en';
import es from './es';

const translations = { en, es };

/** The first of the device's languages that the app speaks. */
export const language = getLocales().map(locale => locale.languageCode).find(code => code in translations) ?? 'en';

const i18n = new I18n(translations, { locale: language, defaultLocale: 'en', enableFallback: true });

export const t = (key, values) => i18n.t(key, values);
