const path = require('node:path');
const { colors, radii, sizes } = require('./src/theme/tokens');

const convertToPixels = values =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));

// Half steps of the 4 dp grid up to 480 dp, so that no class needs an arbitrary value.
const gridSpacing = Object.fromEntries(
  Array.from({ length: 241 }, (_, index) => [index / 2, index * 2]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    extend: {
      borderRadius: convertToPixels(radii),
      spacing: convertToPixels({ ...gridSpacing, ...sizes }),
    },
  },
};
