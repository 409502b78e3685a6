const plugin = require('tailwindcss/plugin');

const palettes = require('./theme/colors.json');

/** Converts `#RRGGBB` values to `R G B` variables, the form that opacity modifiers require. */
function buildColorVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([token, hexColor]) => [
      `--${token}`,
      hexColor
        .match(/\w\w/g)
        .map((channel) => parseInt(channel, 16))
        .join(' '),
    ]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./AppRoot.tsx', './app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
      ),
    },
    // Each weight is a separate font family, so `font-semibold` must not also set a weight.
    fontWeight: {},
    extend: {
      fontFamily: {
        display: ['BricolageGrotesque-Bold'],
        regular: ['Inter-Regular'],
        medium: ['Inter-Medium'],
        semibold: ['Inter-SemiBold'],
      },
      fontSize: {
        title: ['30px', '36px'],
        amount: ['26px', '32px'],
        heading: ['22px', '28px'],
        headline: ['17px', '22px'],
        // No line height: iOS misaligns the text of a single-line TextInput that has one.
        control: '16px',
        body: ['15px', '20px'],
        caption: ['13px', '18px'],
        chip: ['12px', '16px'],
        tab: ['11px', '14px'],
      },
      borderRadius: { field: '12px', button: '14px', card: '16px', hero: '20px', sheet: '28px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': buildColorVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': buildColorVariables(palettes.dark) },
      }),
    ),
  ],
};
