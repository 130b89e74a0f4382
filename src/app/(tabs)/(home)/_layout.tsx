import { TabStack } from '@/components/navigation/tab-stack';

export default function HomeLayout() {
  return <TabStack title="Ridevane" />;
}
