import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { View } from 'react-native';

import { formatDuration } from '@/utils/format-time';
import type { StopDraft } from '@/utils/route-detail/stop-draft';

import { Chip } from '../ui/chip';
import { SegmentedControl } from '../ui/segmented-control';
import { Stepper } from '../ui/stepper';
import { TimeOfDayPicker } from '../ui/time-of-day-picker';

const FINE_STEP_S = 5 * secondsInMinute;
const COARSE_STEP_S = 15 * secondsInMinute;
const DURATION_PRESETS = [
  { label: 'Refill', durationS: 10 * secondsInMinute },
  { label: 'Café', durationS: 30 * secondsInMinute },
  { label: 'Lunch', durationS: secondsInHour },
  { label: 'Sleep', durationS: 4 * secondsInHour },
];

function getStepS(durationS: number): number {
  return durationS >= 2 * secondsInHour ? COARSE_STEP_S : FINE_STEP_S;
}

interface StopDepartureFieldsProps {
  draft: StopDraft;
  onChange: (changes: Partial<StopDraft>) => void;
}

export function StopDepartureFields({ draft, onChange }: StopDepartureFieldsProps) {
  return (
    <>
      <SegmentedControl<StopDraft['departureKind']>
        label="How long"
        options={[
          { value: 'duration', label: 'For a while' },
          { value: 'clock-time', label: 'Until a time' },
        ]}
        value={draft.departureKind}
        onChange={(departureKind) => onChange({ departureKind })}
      />
      {draft.departureKind === 'clock-time' ? (
        <TimeOfDayPicker
          minuteOfDay={draft.minuteOfDay}
          onChange={(minuteOfDay) => onChange({ minuteOfDay })}
        />
      ) : (
        <>
          <View className="flex-row gap-1.5">
            {DURATION_PRESETS.map(({ label, durationS }) => (
              <Chip
                key={label}
                label={label}
                isSelected={durationS === draft.durationS}
                isEqualWidth
                onPress={() => onChange({ durationS })}
              />
            ))}
          </View>
          <Stepper
            label="Duration"
            value={draft.durationS}
            valueText={formatDuration(draft.durationS)}
            min={FINE_STEP_S}
            max={secondsInDay}
            step={getStepS(draft.durationS)}
            onChange={(durationS) => onChange({ durationS })}
          />
        </>
      )}
    </>
  );
}
