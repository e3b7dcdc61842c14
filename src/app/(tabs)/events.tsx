export { LazyEventsScreen as default } from '@/components/events/lazy-events-screen';
