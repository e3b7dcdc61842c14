export { NewsDetailScreen as default } from '@/components/news/news-detail-screen';
