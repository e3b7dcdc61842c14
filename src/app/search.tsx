export { SearchScreen as default } from '@/components/join/search-screen';
