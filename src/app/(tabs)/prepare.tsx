export { PrepareScreen as default } from '@/components/prepare/prepare-screen';
