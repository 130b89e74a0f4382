import { zodResolver } from '@hookform/resolvers/zod';
import { xor } from 'es-toolkit';
import { Controller, useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { RECORD_SOURCES } from '@/domain/library/library-record';
import { useUnits } from '@/hooks/units/use-units';
import { EMPTY_ROUTE_FILTER, type RouteFilter } from '@/utils/route-filter/route-filter';
import {
  createRouteFilterFormSchema,
  getRouteFilterFormValues,
} from '@/utils/route-filter/route-filter-form';
import { SOURCE_LABELS } from '@/utils/source-labels';
import { getDistanceScale } from '@/utils/units/unit-scales';

import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';

const DISTANCE_FIELDS = [
  { name: 'min', label: 'Shortest' },
  { name: 'max', label: 'Longest' },
] as const;

interface RouteFilterSheetProps {
  filter: RouteFilter;
  /** Followed by `onClose`. */
  onApply: (filter: RouteFilter) => void;
  onClose: () => void;
}

export function RouteFilterSheet({ filter, onApply, onClose }: RouteFilterSheetProps) {
  const units = useUnits();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createRouteFilterFormSchema(units)),
    defaultValues: getRouteFilterFormValues(filter, units),
  });
  const { field: sources } = useController({ control, name: 'sources' });
  const applyFilter = (newFilter: RouteFilter) => {
    onApply(newFilter);
    onClose();
  };

  return (
    <Sheet title="Filter routes" onClose={onClose}>
      <View className="gap-1.5">
        <Text variant="label" color="muted">
          Source
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {RECORD_SOURCES.map((source) => (
            <Chip
              key={source}
              label={SOURCE_LABELS[source]}
              isSelected={sources.value.includes(source)}
              onPress={() => sources.onChange(xor(sources.value, [source]))}
            />
          ))}
        </View>
      </View>
      <View className="flex-row gap-3">
        {DISTANCE_FIELDS.map(({ name, label }) => (
          <View key={name} className="flex-1">
            <Controller
              control={control}
              name={name}
              render={({ field, fieldState }) => (
                <TextField
                  label={label}
                  placeholder="Any"
                  keyboardType="decimal-pad"
                  maxLength={6}
                  unit={getDistanceScale(units).symbol}
                  value={field.value}
                  onChangeText={field.onChange}
                  error={fieldState.error?.message}
                />
              )}
            />
          </View>
        ))}
      </View>
      <View className="flex-row gap-3">
        <Button variant="secondary" label="Reset" onPress={() => applyFilter(EMPTY_ROUTE_FILTER)} />
        <Button
          label="Show routes"
          className="flex-1"
          onPress={() => void handleSubmit(applyFilter)()}
        />
      </View>
    </Sheet>
  );
}
