const path = require('node:path');

const { FONT_FAMILIES, PALETTES, RADII } = require('./theme/tokens');

function mapEntries(object, getValue) {
  return Object.fromEntries(Object.entries(object).map((entry) => [entry[0], getValue(...entry)]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{app,components}/**/*.{ts,tsx}')],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  // Each Poppins weight is a font family, so font-bold selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(PALETTES.dark, (name) => `rgb(var(--color-${name}) / <alpha-value>)`),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: {
      display: ['40px', '52px'],
      title: ['28px', '38px'],
      metric: ['24px', '32px'],
      heading: ['20px', '28px'],
      section: ['17px', '24px'],
      row: ['15px', '22px'],
      body: ['14px', '21px'],
      secondary: ['13px', '19px'],
      caption: ['12px', '17px'],
    },
    extend: { borderRadius: mapEntries(RADII, (_name, radius) => `${radius}px`) },
  },
};
