import { TabStack } from '@/components/navigation/tab-stack';

export default function SettingsLayout() {
  return <TabStack title="Settings" />;
}
