const { createCssVariables, DESKTOP_MIN_WIDTH, THEME_COLORS, toKebabCase } = require('./src/constants/theme');

const colorNames = Object.keys(THEME_COLORS.light).map(toKebabCase);

module.exports = {
  content: ['./app/**/*.js', './src/**/*.js'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // The theme provider sets this class at run time, so no source file is certain to contain it.
  safelist: ['dark'],
  theme: {
    extend: {
      colors: Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
      screens: { desktop: `${DESKTOP_MIN_WIDTH}px` },
      maxWidth: { form: '640px', dialog: '600px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createCssVariables(THEME_COLORS.light),
        '.dark:root': createCssVariables(THEME_COLORS.dark),
      }),
  ],
};
