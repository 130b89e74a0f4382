export { NotFoundScreen as default } from '@/components/fallback/not-found-screen';
