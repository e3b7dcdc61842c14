import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { residentTranslations } from '@/translations/resident';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: residentTranslations } },
  // The default, but stating it stops i18next from testing every key for natural language.
  keySeparator: '.',
  initAsync: false,
  showSupportNotice: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
