import { createInstance } from 'i18next';
import en from '../constants/locales/en/index.js';
import tr from '../constants/locales/tr/index.js';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, tr: { translation: tr } },
    fallbackLng: false,
    initAsync: false,
    showSupportNotice: false,
    // React renders strings as text, and reports escape each string that they print.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
