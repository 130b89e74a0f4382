import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';

import { TabStack } from './tab-stack';

const { ground } = THEME_COLORS.light;

test.each([
  { version: '18.6', expectedColor: ground },
  { version: '26.0', expectedColor: Platform.OS === 'ios' ? 'transparent' : ground },
])(
  'the header background is $expectedColor on OS version $version',
  ({ version, expectedColor }) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    renderRouter({ _layout: () => <TabStack title="Routes" />, index: () => null });

    expect(screen.UNSAFE_getByProps({ largeTitle: true }).props.backgroundColor).toBe(
      expectedColor,
    );
  },
);
