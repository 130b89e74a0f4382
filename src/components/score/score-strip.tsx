import { View } from 'react-native';

import type { StartSummary, Verdict } from '@/domain/verdict/verdict';
import { getHeadline } from '@/utils/verdict/headline';

import { getWarningIcon } from './warning-icon';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useTheme } from '../ui/use-theme';

/** The top of a card: the score on its band's colour, with its headline. */
export function ScoreStrip({ summary }: { summary: Verdict | StartSummary }) {
  const { colors } = useTheme();
  const headline = getHeadline(summary);
  const warningIcon = getWarningIcon(summary);
  return (
    <View
      accessible
      aria-label={`Ride Score ${summary.score} out of 100, ${headline}`}
      className="min-h-[52px] flex-row flex-wrap items-center justify-between gap-x-3 border-b-keyline border-outline px-4 py-1"
      style={{ backgroundColor: colors[summary.band] }}
    >
      <View className="flex-row items-baseline gap-1">
        <Text variant="title" color="onInk" style={{ fontSize: 40, lineHeight: 46 }}>
          {summary.score}
        </Text>
        <Text variant="smallStrong" color="onInk">
          / 100
        </Text>
      </View>
      {warningIcon ? (
        <View className="my-1 max-w-full flex-row items-center gap-1.5 rounded-3xl bg-onInk px-3 py-1.5">
          <Icon name={warningIcon} color="fair" />
          <Text variant="subheading" color="fair" className="shrink">
            {headline}
          </Text>
        </View>
      ) : (
        <Text variant="heading" color="onInk">
          {headline}
        </Text>
      )}
    </View>
  );
}
