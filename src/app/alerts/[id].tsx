export { AlertScreen as default } from '@/components/alerts/alert-screen';
