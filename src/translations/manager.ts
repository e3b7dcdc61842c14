import manage from './en/manage.json';
import manageAlerts from './en/manage-alerts.json';
import manageContent from './en/manage-content.json';
import manageData from './en/manage-data.json';
import manageOutline from './en/manage-outline.json';

/** Added to i18next when the manager area loads, so residents do not download it. */
export const managerTranslations = { manage, manageAlerts, manageContent, manageData, manageOutline };
