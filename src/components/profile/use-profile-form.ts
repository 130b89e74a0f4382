import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import type { RiderProfile } from '@/domain/pacing/rider-profile';
import type { Units } from '@/domain/units/units';
import { useUnits } from '@/hooks/units/use-units';
import {
  createProfileFormSchema,
  getProfileFormValues,
  type ProfileFormValues,
} from '@/utils/profile/profile-form-schema';

export interface ProfileFieldProps {
  control: Control<ProfileFormValues, unknown, RiderProfile>;
  units: Units;
  isDisabled?: boolean;
}

export function useProfileForm(profile: RiderProfile) {
  // Typed numbers keep their unit even if the phone's region changes while the form is open.
  const [units] = useState(useUnits());
  const { control, handleSubmit } = useForm({
    defaultValues: getProfileFormValues(profile, units),
    resolver: zodResolver(createProfileFormSchema(profile, units)),
    mode: 'onTouched',
  });
  return { control, units, handleSubmit };
}
