export { RidingHoursScreen as default } from '@/components/riding-hours/riding-hours-screen';
