import 'i18next';

import type { managerTranslations } from './manager';
import type { residentTranslations } from './resident';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof residentTranslations & typeof managerTranslations };
  }
}
