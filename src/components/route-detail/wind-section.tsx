import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import type { RouteDetail } from '@/domain/route-detail/compute-route-detail';
import { useUnits } from '@/hooks/units/use-units';
import { preventUnitBreaks } from '@/utils/prevent-unit-breaks';
import { describeCrosswind, describeWindCost } from '@/utils/verdict/wind-text';

import { InlineMap } from '../map/inline-map';
import { LineLegendItem } from '../map/legend-item';
import { MapLegend } from '../map/map-legend';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import type { IconName } from '../ui/icon-symbols';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { useTheme } from '../ui/use-theme';
import { ChartCursorProvider } from '../wind-chart/chart-cursor';
import { ChartReadout } from '../wind-chart/chart-readout';
import { WindChart } from '../wind-chart/wind-chart';
import { WIND_RANGE_OPACITY, GUST_DASH } from '../wind-chart/wind-panel';

function WindNote({ icon, color, text }: { icon: IconName; color?: ColorName; text: string }) {
  return (
    <View className="flex-row items-center gap-3 border-t border-divider px-4 py-3">
      <Icon name={icon} size={22} color={color} />
      <Text className="flex-1">{preventUnitBreaks(text)}</Text>
    </View>
  );
}

/** The map and the chart share a card, so that the marker stays in view during a drag. */
export function WindSection({ detail }: { detail: RouteDetail }) {
  const { colors } = useTheme();
  const units = useUnits();
  const { verdict, windMap, chartSamples } = detail;
  const windCost = describeWindCost(verdict);
  return (
    <Section title="Wind along the route" footnote="Drag along the chart to read any point.">
      <Card>
        <ChartCursorProvider samples={chartSamples}>
          <InlineMap windMap={windMap} />
          <ChartReadout detail={detail} />
          <WindChart detail={detail} />
        </ChartCursorProvider>
        <MapLegend windMap={windMap}>
          <LineLegendItem
            label="Gust speed"
            stroke={colors.ink}
            strokeWidth={2}
            strokeDasharray={GUST_DASH}
          />
          {chartSamples.some(({ tailwindRangeMs }) => tailwindRangeMs) && (
            <LineLegendItem
              label="Likely range"
              stroke={colors.ink}
              strokeWidth={14}
              strokeOpacity={WIND_RANGE_OPACITY}
            />
          )}
        </MapLegend>
        {windCost !== null && <WindNote icon="clock" text={windCost} />}
        {verdict.worstCrosswind && (
          <WindNote
            icon="wind"
            color="crosswind"
            text={describeCrosswind(verdict.worstCrosswind, units)}
          />
        )}
      </Card>
    </Section>
  );
}
