import { router } from 'expo-router';
import { View } from 'react-native';

import type { Route } from '@/domain/library/route';
import type { RouteDetail } from '@/domain/route-detail/compute-route-detail';

import { DirectionSwitch } from './direction-switch';
import { ScoreBreakdown } from './score-breakdown';
import { WindSection } from './wind-section';
import { ClothingSection } from '../clothing/clothing-section';
import { FuelSection } from '../fuel/fuel-section';
import { TimetableSection } from '../timetable/timetable-section';
import { Button } from '../ui/button';
import { useHasLargeText } from '../ui/use-has-large-text';

export function DetailSections({ route, detail }: { route: Route; detail: RouteDetail }) {
  const params = { id: route.id, start: detail.verdict.startAt };
  const buttonClassName = useHasLargeText() ? 'grow' : 'flex-1';
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Button
          icon="heatmap"
          label="Heatmap"
          className={buttonClassName}
          onPress={() => router.navigate({ pathname: '/route/[id]/heatmap', params })}
        />
        <Button
          variant="secondary"
          icon="share"
          label="Share"
          className={buttonClassName}
          onPress={() => router.navigate({ pathname: '/route/[id]/share', params })}
        />
      </View>
      <DirectionSwitch route={route} advantage={detail.oppositeAdvantage} />
      <WindSection detail={detail} />
      <ScoreBreakdown verdict={detail.verdict} />
      <TimetableSection route={route} detail={detail} />
      <ClothingSection plan={detail.clothingPlan} />
      <FuelSection plan={detail.fuelPlan} />
    </>
  );
}
