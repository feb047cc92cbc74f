import type { Config } from 'tailwindcss';
import { PALETTES, toCssName } from './src/constants/colors';
import { CONTENT_MAX_WIDTH, RADII, TOUCH_TARGET } from './src/constants/layout';

// The theme provider sets these variables, so one class serves the light and the dark palette.
const colors = Object.fromEntries(
  Object.keys(PALETTES.light)
    .map(toCssName)
    .map((name) => [name, `var(--color-${name})`]),
);

export default {
  content: { relative: true, files: ['./{app,src}/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its declaration file is not a module
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
      maxWidth: { content: `${CONTENT_MAX_WIDTH}px` },
      spacing: { touch: `${TOUCH_TARGET}px` },
    },
  },
} satisfies Config;
