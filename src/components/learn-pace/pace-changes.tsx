import { View } from 'react-native';

import { type Pace, PACE_PARAMETERS, type PaceFit } from '@/domain/calibration/fit-pace';
import { useUnits } from '@/hooks/units/use-units';
import { formatPaceParameter, REFERENCE_GRADE_PERCENT } from '@/utils/calibration/pace-text';

import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';

const PARAMETER_ROWS = {
  flatSpeedKmh: { icon: 'bike', title: 'Flat speed', subtitle: 'Without wind' },
  climbingEffort: {
    icon: 'ascent',
    title: 'Climbing effort',
    subtitle: `Power on a ${REFERENCE_GRADE_PERCENT}% climb`,
  },
  descentLimitKmh: { icon: 'speed', title: 'Descent limit', subtitle: 'Where you start braking' },
} as const;

export function PaceChanges({ originalPace, fit }: { originalPace: Pace; fit: PaceFit }) {
  const units = useUnits();
  return (
    <ListGroup>
      {PACE_PARAMETERS.map((parameter) => {
        const row = PARAMETER_ROWS[parameter];
        const value = formatPaceParameter(fit.pace, parameter, units);
        const originalValue = formatPaceParameter(originalPace, parameter, units);
        return (
          <ListRow
            key={parameter}
            {...row}
            subtitle={
              fit.fittedParameters.includes(parameter) ? row.subtitle : 'Needs a hillier ride'
            }
            trailing={
              <View className="items-end">
                <Text variant="subheading">{value}</Text>
                <Text variant="small" color="muted">
                  {value === originalValue ? 'unchanged' : `was ${originalValue}`}
                </Text>
              </View>
            }
          />
        );
      })}
    </ListGroup>
  );
}
