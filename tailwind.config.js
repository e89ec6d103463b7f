const palette = require('./src/theme/colors.json');
const typeScale = require('./src/theme/typeScale.json');

// The palette key primarySubtle becomes the class suffix primary-subtle.
// ThemeRoot sets the variables.
const paletteColors = Object.fromEntries(
  Object.keys(palette.light).map(name => [
    name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`),
    `var(--color-${name})`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: {...paletteColors, transparent: 'transparent', black: '#000000'},
    fontSize: typeScale,
    extend: {
      fontFamily: {
        inter: ['Inter-Regular'],
        'inter-medium': ['Inter-Medium'],
        'inter-semibold': ['Inter-SemiBold'],
        'inter-bold': ['Inter-Bold'],
        code: ['JetBrainsMono-Bold'],
      },
      borderRadius: {
        badge: '7px',
        control: '16px',
        card: '20px',
        sheet: '28px',
      },
    },
  },
};
