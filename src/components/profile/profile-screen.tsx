import { router, Stack } from 'expo-router';
import { useEffect } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';

import { useIsOnline } from '@/hooks/network/use-is-online';
import { useSettings } from '@/hooks/settings/use-settings';

import { ColdSensitivityPicker } from './cold-sensitivity-picker';
import { NumberField } from './number-field';
import { PaceFields } from './pace-fields';
import { PositionField } from './position-field';
import { useProfileForm } from './use-profile-form';
import { IllustratedCard } from '../illustration/illustrated-card';
import { DiscardChangesPrompt } from '../navigation/discard-changes-prompt';
import { useSaveSettings } from '../settings/use-save-settings';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { playSuccessHaptic } from '../ui/haptics';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';

export function ProfileScreen() {
  const { control, units, handleSubmit } = useProfileForm(useSettings().profile);
  const { isDirty } = useFormState({ control });
  const position = useWatch({ control, name: 'position' });
  const { value: coldSensitivity, onChange: setColdSensitivity } = useController({
    control,
    name: 'coldSensitivity',
  }).field;
  const { saveSettings, isSaving, isSaved } = useSaveSettings();
  const isDisabled = !useIsOnline();
  const fieldProps = { control, units, isDisabled };

  // In an effect, so that the prompt below has stopped blocking navigation.
  useEffect(() => {
    if (!isSaved) return;
    playSuccessHaptic();
    router.back();
  }, [isSaved]);

  const saveProfile = handleSubmit((profile) => saveSettings({ profile }));
  const renderSaveButton = () => (
    <Button
      variant="plain"
      label="Save"
      maxFontSizeMultiplier={1.3}
      isBusy={isSaving || isSaved}
      isDisabled={isDisabled}
      onPress={() => void saveProfile()}
    />
  );

  return (
    <Screen>
      <Stack.Screen options={{ headerRight: renderSaveButton }} />
      {isDisabled && (
        <Banner
          tone="warning"
          icon="offline"
          title="You’re offline"
          message="You can edit your profile when you’re back online."
        />
      )}
      <IllustratedCard sky="clear" rider={{ position, coldSensitivity }}>
        <PositionField {...fieldProps} />
      </IllustratedCard>
      <Section title="Pace">
        <PaceFields {...fieldProps} />
      </Section>
      <Section title="Feel for cold" footnote="Changes the clothing advice, never the score.">
        <ColdSensitivityPicker
          value={coldSensitivity}
          isDisabled={isDisabled}
          onChange={setColdSensitivity}
        />
      </Section>
      <Section title="Fuel" footnote="Sets how much food the fuel plan tells you to carry.">
        <NumberField name="carbsTarget" label="Carbs target" {...fieldProps} />
      </Section>
      <DiscardChangesPrompt hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
}
