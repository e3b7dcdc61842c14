export { NewsScreen as default } from '@/components/news/news-screen';
