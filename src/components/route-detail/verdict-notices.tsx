import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Verdict } from '@/domain/verdict/verdict';
import { useRegion } from '@/hooks/units/use-region';
import { useUnits } from '@/hooks/units/use-units';
import { preventUnitBreaks } from '@/utils/prevent-unit-breaks';
import { describeFlag } from '@/utils/verdict/flag-text';
import { describeUncertainty } from '@/utils/verdict/uncertainty-text';

import { Icon } from '../ui/icon';
import type { IconName } from '../ui/icon-symbols';
import { Text } from '../ui/text';

interface NoticeProps {
  icon: IconName;
  title: string;
  detail: string;
  isFlag?: boolean;
}

function Notice({ icon, title, detail, isFlag }: NoticeProps) {
  return (
    <View
      accessible
      role={isFlag ? 'alert' : undefined}
      className={clsx(
        'flex-row gap-2.5 border-t border-divider px-4 py-2',
        isFlag ? 'bg-dangerTint' : 'bg-warningTint',
      )}
    >
      <Icon name={icon} color={isFlag ? 'danger' : 'ink'} />
      <Text variant="small" className="flex-1">
        <Text variant="smallStrong">{title}</Text>. {preventUnitBreaks(detail)}
      </Text>
    </View>
  );
}

/** The safety flags, then what makes the forecast less dependable. */
export function VerdictNotices({ verdict }: { verdict: Verdict }) {
  const units = useUnits();
  const { uses24HourClock } = useRegion();
  const uncertainty = describeUncertainty(verdict, units);
  return (
    <>
      {verdict.flags.map((flag) => (
        <Notice
          key={flag.kind}
          isFlag
          icon={flag.kind}
          {...describeFlag(flag, verdict, units, uses24HourClock)}
        />
      ))}
      {uncertainty && <Notice icon="uncertainty" {...uncertainty} />}
      {verdict.isDepartureMissed && (
        <Notice
          icon="clock"
          title="Too late for your stop"
          detail="This forecast has you riding straight on."
        />
      )}
    </>
  );
}
