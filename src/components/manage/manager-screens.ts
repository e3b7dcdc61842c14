// The manager screens' only `import()` target, so that the web build makes one chunk that residents never download.
import { i18n } from '@/lib/i18n';
import { managerTranslations } from '@/translations/manager';

i18n.addResourceBundle('en', 'translation', managerTranslations);

export { withAccessGate } from './shell/access-gate';
export { ManagerLayout } from './shell/manager-layout';
export { DashboardScreen } from './dashboard/dashboard-screen';
export { AccountScreen } from './accounts/account-screen';
export { InvitationScreen } from './accounts/invitation-screen';
export { ResetPasswordScreen } from './accounts/reset-password-screen';
export { OperatorCommunitiesScreen } from './operator/operator-communities-screen';
export { NewCommunityScreen } from './operator/new-community-screen';
export { OperatorAccountsScreen } from './operator/operator-accounts-screen';
export { OverviewScreen } from './dashboard/overview-screen';
export { ManageAlertsScreen } from './alerts/manage-alerts-screen';
export { ManageAlertScreen, NewAlertScreen } from './alerts/manage-alert-screen';
export { CommunitySettingsScreen } from './settings/community-settings-screen';
export { CommunityDetailsScreen } from './settings/community-details-screen';
export { MembersScreen } from './members/members-screen';
export { OutlineScreen } from './outline/outline-screen';
export { NewsListScreen } from './news/news-list-screen';
export { NewsFormScreen } from './news/news-form-screen';
export { EventListScreen } from './events/event-list-screen';
export { EventFormScreen } from './events/event-form-screen';
export { PlaceListScreen } from './places/place-list-screen';
export { PlaceFormScreen } from './places/place-form-screen';
export { ContactListScreen } from './contacts/contact-list-screen';
export { ContactFormScreen } from './contacts/contact-form-screen';
export { GuidanceListScreen } from './guidance/guidance-list-screen';
export { GuidanceFormScreen } from './guidance/guidance-form-screen';
export { DataScreen } from './data/data-screen';
