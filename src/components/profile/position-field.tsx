import { useController } from 'react-hook-form';

import type { RidingPosition } from '@/domain/pacing/rider-profile';

import type { ProfileFieldProps } from './use-profile-form';
import { SegmentedControl } from '../ui/segmented-control';

const OPTIONS: { value: RidingPosition; label: string }[] = [
  { value: 'upright', label: 'Upright' },
  { value: 'hoods', label: 'Hoods' },
  { value: 'drops', label: 'Drops' },
  { value: 'aero', label: 'Aero' },
];

export function PositionField({ control, isDisabled }: ProfileFieldProps) {
  const { value, onChange } = useController({ control, name: 'position' }).field;
  return (
    <SegmentedControl
      label="Riding position"
      options={OPTIONS}
      value={value}
      isDisabled={isDisabled}
      onChange={onChange}
    />
  );
}
