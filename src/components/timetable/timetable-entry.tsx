import { View } from 'react-native';

import type { Units } from '@/domain/units/units';
import type { TimetableRow } from '@/domain/verdict/timetable';
import type { Verdict } from '@/domain/verdict/verdict';
import { useUnits } from '@/hooks/units/use-units';
import { formatStopDuration } from '@/utils/route-detail/stop-text';
import { formatDistanceMarker } from '@/utils/units/format-measurement';

import { TimetableEventLine } from './timetable-event-line';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

function getTitle({ kind, atM }: TimetableRow, units: Units): string {
  if (kind === 'start') return 'Start';
  return `${kind === 'stop' ? 'Stop' : 'Finish'} at ${formatDistanceMarker(atM, units)}`;
}

interface TimetableEntryProps {
  row: TimetableRow;
  verdict: Verdict;
  onEdit: (plannedStopId: string) => void;
}

export function TimetableEntry({ row, verdict, onEdit }: TimetableEntryProps) {
  const title = getTitle(row, useUnits());
  const { kind, arrival, departure, stop } = row;
  const plannedStopId = stop?.plannedStopId ?? null;
  const isRecordedStop = stop !== null && plannedStopId === null;
  return (
    <View className="gap-1.5 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <Icon name={isRecordedStop ? 'replay' : kind} />
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="subheading">{title}</Text>
          {stop && !stop.isDepartureMissed && (
            <Text variant="small" color="muted">
              {formatStopDuration(stop)}
              {isRecordedStop && ', as recorded'}
            </Text>
          )}
        </View>
        {plannedStopId !== null && (
          <View className="-m-2.5">
            <IconButton
              icon="edit"
              color="link"
              label={`Edit ${title.toLowerCase()}`}
              onPress={() => onEdit(plannedStopId)}
            />
          </View>
        )}
      </View>
      {arrival && <TimetableEventLine verb="Arrive" event={arrival} verdict={verdict} />}
      {stop?.isDepartureMissed ? (
        <Text variant="small" color="danger" className="pl-7">
          You get here after the time you planned to leave, so you ride straight on.
        </Text>
      ) : (
        departure && <TimetableEventLine verb="Leave" event={departure} verdict={verdict} />
      )}
    </View>
  );
}
