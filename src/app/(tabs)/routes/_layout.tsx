import { TabStack } from '@/components/navigation/tab-stack';

export default function RoutesLayout() {
  return <TabStack title="Routes" />;
}
