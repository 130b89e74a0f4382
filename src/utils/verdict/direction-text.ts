import type { DirectionAdvantage } from '@/domain/verdict/compare-directions';
import type { FlagKind } from '@/domain/verdict/verdict';

const AVOIDED_HAZARDS: Record<FlagKind, string> = {
  thunder: 'the thunderstorms',
  gust: 'the strongest gusts',
  freeze: 'the freezing stretch',
};

export function describeDirectionAdvantage(advantage: DirectionAdvantage): string {
  switch (advantage.reason) {
    case 'avoids-flag':
      return `The other way round is forecast to miss ${AVOIDED_HAZARDS[advantage.flag]}.`;
    case 'higher-score':
      return `The other way round scores ${advantage.score}, which is ${advantage.scoreGain} points more.`;
    case 'tailwind-home':
      return 'The other way round finishes with the wind behind you.';
  }
}
