export { TabsLayout as default } from '@/components/navigation/tabs-layout';
