export { EarlierAlertsScreen as default } from '@/components/alerts/earlier-alerts-screen';
