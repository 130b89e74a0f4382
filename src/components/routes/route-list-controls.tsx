import { compact } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';

import { getDefaultStart } from '@/domain/schedule/week-starts';
import { useRegion } from '@/hooks/units/use-region';
import { useUnits } from '@/hooks/units/use-units';
import { useNow } from '@/hooks/use-now';
import { formatDayAndTime } from '@/utils/format-time';
import { joinDetails } from '@/utils/join-details';
import { describeDistanceRange } from '@/utils/route-filter/route-filter';
import { SOURCE_LABELS } from '@/utils/source-labels';

import { RouteFilterSheet } from './route-filter-sheet';
import { DEFAULT_CRITERIA, type RouteListCriteria } from './route-list-criteria';
import { StartPickerSheet } from '../start-picker/start-picker-sheet';
import { Chip } from '../ui/chip';
import { TextField } from '../ui/text-field';

/** Search time grows with the length of the query. */
const MAX_QUERY_LENGTH = 60;

interface RouteListControlsProps {
  criteria: RouteListCriteria;
  onChange: (criteria: RouteListCriteria) => void;
}

export function RouteListControls({ criteria, onChange }: RouteListControlsProps) {
  const units = useUnits();
  const region = useRegion();
  const now = useNow();
  const [openSheet, setOpenSheet] = useState<'filter' | 'start' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const updateCriteria = (changes: Partial<RouteListCriteria>) =>
    onChange({ ...criteria, ...changes });

  const { query, filter, startAt } = criteria;
  const filterLabels = compact([
    ...filter.sources.map((source) => SOURCE_LABELS[source]),
    describeDistanceRange(filter, units),
  ]);
  const isFiltered = filterLabels.length > 0;
  const startLabel = startAt === null ? null : formatDayAndTime(startAt, region, now);

  return (
    <>
      <TextField
        isLabelHidden
        icon="search"
        label="Search routes"
        placeholder="Search routes"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        value={query}
        onChangeText={(text) => updateCriteria({ query: text })}
      />
      <View className="flex-row flex-wrap gap-2">
        <View className="max-w-full">
          <Chip
            icon="filter"
            label={isFiltered ? joinDetails(filterLabels) : 'Filter'}
            accessibilityLabel={['Filter', ...filterLabels].join(', ')}
            isSelected={isFiltered}
            onPress={() => setOpenSheet('filter')}
          />
        </View>
        <Chip
          icon="sort"
          label={startLabel ?? 'Rank by start'}
          accessibilityLabel={compact(['Rank by start', startLabel]).join(', ')}
          isSelected={startAt !== null}
          onPress={() => setOpenSheet('start')}
        />
        {(isFiltered || startAt !== null || query !== '') && (
          <Chip label="Clear" onPress={() => onChange(DEFAULT_CRITERIA)} />
        )}
      </View>
      {openSheet === 'filter' && (
        <RouteFilterSheet
          filter={filter}
          onApply={(newFilter) => updateCriteria({ filter: newFilter })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'start' && (
        <StartPickerSheet
          startAt={startAt ?? getDefaultStart(now, region.timeZone)}
          timeZone={region.timeZone}
          onSelect={(newStartAt) => updateCriteria({ startAt: newStartAt })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
