export { ScanScreen as default } from '@/components/join/scan-screen';
