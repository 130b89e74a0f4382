export { LearnPaceScreen as default } from '@/components/learn-pace/learn-pace-screen';
