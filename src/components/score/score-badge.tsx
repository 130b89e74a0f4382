import { View } from 'react-native';

import type { StartSummary, Verdict } from '@/domain/verdict/verdict';

import { getWarningIcon } from './warning-icon';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useTheme } from '../ui/use-theme';

/** A score on its band's colour, with the icon of any overriding condition. */
export function ScoreBadge({ summary }: { summary: Verdict | StartSummary }) {
  const { colors } = useTheme();
  const warningIcon = getWarningIcon(summary);
  return (
    <View
      className="min-w-10 flex-row items-center justify-center gap-1 rounded-control border-keyline border-onInk px-2 py-0.5"
      style={{ backgroundColor: colors[summary.band] }}
    >
      {warningIcon && <Icon name={warningIcon} size={16} color="onInk" />}
      <Text variant="subheading" color="onInk">
        {summary.score}
      </Text>
    </View>
  );
}
