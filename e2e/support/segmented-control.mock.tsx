import { Pressable, Text } from 'react-native';

/** The native control draws its labels outside React, where a test cannot press them. */
export default function SegmentedControlMock({ values, selectedIndex, enabled, onChange }) {
  return values.map((label, index) => (
    <Pressable
      key={label}
      role="radio"
      aria-checked={index === selectedIndex}
      disabled={!enabled}
      onPress={() => onChange({ nativeEvent: { selectedSegmentIndex: index } })}
    >
      <Text>{label}</Text>
    </Pressable>
  ));
}
