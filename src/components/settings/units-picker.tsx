import { View } from 'react-native';

import { resolveUnits } from '@/domain/units/region';
import { useRegion } from '@/hooks/units/use-region';

import { useSaveSettings } from './use-save-settings';
import { ListGroup } from '../ui/list-group';
import { SegmentedControl } from '../ui/segmented-control';
import { SwitchRow } from '../ui/switch-row';

const DISTANCE_OPTIONS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'mi' },
] as const;

const TEMPERATURE_OPTIONS = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
] as const;

/** Picking a unit turns the automatic choice off. */
export function UnitsPicker() {
  const { settings, saveSettings } = useSaveSettings();
  const units = resolveUnits(settings.units, useRegion());
  return (
    <ListGroup>
      <SwitchRow
        icon="ruler"
        title="Use my region’s units"
        value={settings.units === 'auto'}
        onChange={(isAuto) => saveSettings({ units: isAuto ? 'auto' : units })}
      />
      <View className="flex-row flex-wrap gap-3 px-4 pb-4 pt-3">
        <View className="min-w-[45%] grow">
          <SegmentedControl
            label="Distance"
            options={DISTANCE_OPTIONS}
            value={units.distance}
            onChange={(distance) => saveSettings({ units: { ...units, distance } })}
          />
        </View>
        <View className="min-w-[45%] grow">
          <SegmentedControl
            label="Temperature"
            options={TEMPERATURE_OPTIONS}
            value={units.temperature}
            onChange={(temperature) => saveSettings({ units: { ...units, temperature } })}
          />
        </View>
      </View>
    </ListGroup>
  );
}
