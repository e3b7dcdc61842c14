export { EmergencyScreen as default } from '@/components/emergency/emergency-screen';
