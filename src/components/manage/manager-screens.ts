// The manager area's only `import()` target, so that the web build makes one chunk that residents never download.
import { i18n } from '@/lib/i18n';
import { managerTranslations } from '@/translations/manager';

i18n.addResourceBundle('en', 'translation', managerTranslations);

export { withAccessGate } from './shell/access-gate';
export { ManagerLayout } from './shell/manager-layout';
