// Hermes has no Intl.PluralRules, which i18next needs for Russian plurals.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Services } from '../services/createServices';
import { RESOURCES } from './resources';

const DEFAULT_LANGUAGE = 'en';

/** Follows the system language, also when it changes while the service is running. */
export const createI18n = ({ localize, overlay }: Services): I18n => {
  const findLanguage = (): string =>
    localize.getLocales().find(({ languageCode }) => languageCode in RESOURCES)
      ?.languageCode ?? DEFAULT_LANGUAGE;

  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: findLanguage(),
    fallbackLng: DEFAULT_LANGUAGE,
    // The asynchronous start uses setTimeout, which stops while the host is paused.
    initAsync: false,
    // React renders text as text.
    interpolation: { escapeValue: false },
  });

  overlay.subscribe(({ event }) => {
    if (event === 'locale_changed') {
      i18n.changeLanguage(findLanguage());
    }
  });
  return i18n;
};
