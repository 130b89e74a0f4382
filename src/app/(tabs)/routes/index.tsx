export { RoutesScreen as default } from '@/components/routes/routes-screen';
