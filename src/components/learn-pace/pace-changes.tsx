import { View } from 'react-native';

import { type Pace, PACE_PARAMETERS, type PaceFit } from '@/domain/calibration/fit-pace';
import { useUnits } from '@/hooks/units/use-units';
import { formatPaceParameter, REFERENCE_GRADE_PERCENT } from '@/utils/calibration/pace-text';

import { Icon } from '../ui/icon';
import { ListGroup } from '../ui/list-group';
import { Text } from '../ui/text';

const PARAMETER_ROWS = {
  flatSpeedKmh: { icon: 'bike', title: 'Flat speed', subtitle: 'Without wind' },
  climbingEffort: {
    icon: 'ascent',
    title: 'Climbing effort',
    subtitle: `Extra power on a ${REFERENCE_GRADE_PERCENT}% climb`,
  },
  descentLimitKmh: { icon: 'speed', title: 'Descent limit', subtitle: 'Where you start braking' },
} as const;

const LINE_CLASS_NAME = 'flex-row flex-wrap items-center justify-between gap-x-3';

export function PaceChanges({ originalPace, fit }: { originalPace: Pace; fit: PaceFit }) {
  const units = useUnits();
  return (
    <ListGroup>
      {PACE_PARAMETERS.map((parameter) => {
        const { icon, title, subtitle } = PARAMETER_ROWS[parameter];
        const value = formatPaceParameter(fit.pace, parameter, units);
        const originalValue = formatPaceParameter(originalPace, parameter, units);
        return (
          <View key={parameter} accessible className="flex-row items-center gap-3 px-4 py-2.5">
            <Icon name={icon} size={22} />
            <View className="flex-1">
              <View className={LINE_CLASS_NAME}>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="subheading">{value}</Text>
              </View>
              <View className={LINE_CLASS_NAME}>
                <Text variant="small" color="muted">
                  {fit.fittedParameters.includes(parameter) ? subtitle : 'Needs a hillier ride'}
                </Text>
                <Text variant="small" color="muted">
                  {value === originalValue ? 'unchanged' : `was ${originalValue}`}
                </Text>
              </View>
            </View>
          </View>
        );
      })}
    </ListGroup>
  );
}
