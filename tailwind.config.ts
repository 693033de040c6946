import path from 'node:path';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';

import { PALETTES } from './lib/theme/palette';
import { TEXT_SIZES } from './lib/theme/typography';

const REM_PX = 16;

const colors = Object.keys(PALETTES.light).map((role) => [role, `var(--${role})`]);

// Text is in rem and spacing in px, so that a larger root font size scales text alone, as a phone's setting does.
const fontSizes = Object.entries(TEXT_SIZES).map(([variant, { fontSize, lineHeight }]) => [
  variant,
  [`${fontSize / REM_PX}rem`, `${lineHeight / REM_PX}rem`],
]);
const spacing = Object.entries(defaultTheme.spacing).map(([step, length]) => [
  step,
  length.endsWith('rem') ? `${parseFloat(length) * REM_PX}px` : length,
]);

export default {
  content: ['app', 'components'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's declaration file is not a module.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Phones have no CSS reset, so the browser preview gets none either.
  corePlugins: { preflight: false },
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(colors) },
    fontSize: Object.fromEntries(fontSizes),
    spacing: Object.fromEntries(spacing),
    borderRadius: { none: '0px', DEFAULT: '4px', lg: '8px', xl: '12px', '2xl': '16px', full: '9999px' },
  },
} satisfies Config;
