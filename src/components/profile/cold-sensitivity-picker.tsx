import { View } from 'react-native';

import { ListGroup } from '../ui/list-group';
import { RadioRow } from '../ui/radio-row';
import { Text } from '../ui/text';

const OPTIONS = [
  { value: -2, label: 'I get cold easily' },
  { value: -1, label: 'I like an extra layer' },
  { value: 0, label: 'I dress like most riders' },
  { value: 1, label: 'I warm up quickly' },
  { value: 2, label: 'I run warm' },
];

interface ColdSensitivityPickerProps {
  value: number;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export function ColdSensitivityPicker({ value, onChange, isDisabled }: ColdSensitivityPickerProps) {
  return (
    <View role="radiogroup" aria-label="Feel for cold">
      <ListGroup>
        {OPTIONS.map((option) => (
          <RadioRow
            key={option.value}
            isSelected={option.value === value}
            isDisabled={isDisabled}
            onSelect={() => onChange(option.value)}
          >
            <Text variant="bodyStrong">{option.label}</Text>
          </RadioRow>
        ))}
      </ListGroup>
    </View>
  );
}
