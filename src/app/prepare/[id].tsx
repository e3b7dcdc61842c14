export { TopicScreen as default } from '@/components/prepare/topic-screen';
