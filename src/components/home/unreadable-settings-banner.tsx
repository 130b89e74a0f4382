import { useUnreadableRecords } from '@/hooks/routes/use-unreadable-records';

import { Banner } from '../ui/banner';

export function UnreadableSettingsBanner() {
  const { count, hasUnreadableSettings, deletion } = useUnreadableRecords();
  if (!hasUnreadableSettings) return null;
  return (
    <Banner
      tone="warning"
      title="Couldn’t read your settings"
      message="They’re back to the defaults. Check your profile, pace and riding hours in Settings."
      // `deletion` also deletes unreadable routes, for which the Routes screen asks first.
      action={count === 0 ? { label: 'Dismiss', onPress: deletion.mutate } : undefined}
    />
  );
}
