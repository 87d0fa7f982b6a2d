import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '@/i18n/createI18n';

/** Renders `children` in `language`. Providers nest, as for Inspection Mode's own language. */
export function TranslationProvider({ language, children }) {
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
