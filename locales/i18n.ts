// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LANGUAGE } from '../utils/languages';
import { english } from './en/namespaces';
import { spanish } from './es/namespaces';
import { portuguese } from './pt-BR/namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: english, 'pt-BR': portuguese, es: spanish },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, never markup, so escaping would show entities to the agent.
  interpolation: { escapeValue: false },
});
