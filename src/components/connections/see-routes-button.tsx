import { router } from 'expo-router';

import type { PlatformSource } from '@/domain/library/library-record';
import { useRecordCounts } from '@/hooks/connections/use-record-counts';
import { useAccess } from '@/hooks/entitlement/use-access';

import { Button } from '../ui/button';

export function SeeRoutesButton({ source }: { source: PlatformSource }) {
  const { routeCount } = useRecordCounts(source);
  const isUnlocked = useAccess() === 'unlocked';
  if (routeCount === 0 || !isUnlocked) return null;
  return <Button label="See your routes" onPress={() => router.dismissTo('/routes')} />;
}
