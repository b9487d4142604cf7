const palettes = require('./src/theme/palettes.json');

// ThemeProvider sets each variable to the channels of the current palette.
const colorTokens = Object.fromEntries(
  Object.keys(palettes.dark).map(token => [
    token,
    `rgb(var(--color-${token}) / <alpha-value>)`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { transparent: 'transparent', ...colorTokens },
    extend: {
      borderRadius: { card: '20px' },
      fontFamily: {
        body: ['Figtree', 'sans-serif'],
        display: ['"Bricolage Grotesque"', 'sans-serif'],
      },
    },
  },
};
