const { FONT_FAMILIES, THEME_COLORS } = require('./src/constants/theme.ts');

// ThemeScope sets these variables from the phone's colour scheme, so no class needs a `dark:` twin.
const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map((name) => [name, `var(--${name})`]),
);

module.exports = {
  content: ['./src/**/*.tsx', './dev/preview/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: { card: '12px', control: '10px' },
      borderWidth: { keyline: '1.5px' },
    },
  },
};
