export { EventDetailScreen as default } from '@/components/events/event-detail-screen';
