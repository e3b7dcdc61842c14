import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { residentTranslations } from '@/translations/resident';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: residentTranslations } },
  // There is one namespace, so no key needs to be searched for a prefix.
  nsSeparator: false,
  initAsync: false,
  showSupportNotice: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
