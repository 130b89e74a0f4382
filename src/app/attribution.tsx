export { AttributionScreen as default } from '@/components/attribution/attribution-screen';
