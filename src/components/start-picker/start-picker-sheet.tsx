import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { View } from 'react-native';

import { getInstant, getLocalTime } from '@/domain/schedule/local-time';
import { getDefaultStart } from '@/domain/schedule/week-starts';
import { useRegion } from '@/hooks/units/use-region';
import { useNow } from '@/hooks/use-now';
import { formatForeignTimeZone } from '@/utils/format-time';

import { DayPicker } from './day-picker';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { TimeOfDayPicker } from '../ui/time-of-day-picker';

interface StartPickerSheetProps {
  /** The start that the sheet opens on. */
  startAt: number;
  timeZone: string;
  /** Followed by `onClose`. */
  onSelect: (startAt: number) => void;
  onClose: () => void;
}

export function StartPickerSheet({ startAt, timeZone, onSelect, onClose }: StartPickerSheetProps) {
  const now = useNow();
  const region = useRegion();
  const currentMinuteAt = startOfMinute(now).getTime();
  const [localTime, setLocalTime] = useState(() =>
    getLocalTime(startAt < currentMinuteAt ? getDefaultStart(now, timeZone) : startAt, timeZone),
  );
  const draftStartAt = getInstant(localTime, timeZone);
  const isPast = draftStartAt < currentMinuteAt;
  const timeZoneName = formatForeignTimeZone(timeZone, region.timeZone, draftStartAt);

  const selectStart = (selectedStartAt: number) => {
    onSelect(selectedStartAt);
    onClose();
  };
  return (
    <Sheet title="When do you start?" onClose={onClose}>
      <DayPicker
        selectedEpochDay={localTime.epochDay}
        timeZone={timeZone}
        now={now}
        onChange={(epochDay) => setLocalTime({ ...localTime, epochDay })}
      />
      <TimeOfDayPicker
        minuteOfDay={localTime.minuteOfDay}
        onChange={(minuteOfDay) => setLocalTime({ ...localTime, minuteOfDay })}
      />
      {timeZoneName !== null && (
        <Text variant="small" color="muted">
          Times are in {timeZoneName}, where the route starts.
        </Text>
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          label="Leave now"
          className="grow"
          onPress={() => selectStart(currentMinuteAt)}
        />
        <Button
          label={isPast ? 'Time has passed' : 'Set start'}
          isDisabled={isPast}
          className="grow-[3]"
          onPress={() => selectStart(draftStartAt)}
        />
      </View>
    </Sheet>
  );
}
