import { type Colors, LOGO_COLORS, PALETTES } from '@/lib/theme/palette';

const { light, dark } = PALETTES;

/** The same in both color schemes. */
export const CHART_COLORS = {
  skyTint: dark.control,
  highlight: light['on-hero'],
  sunlight: light['on-hero-accent'],
  sun: light.sun,
  ground: LOGO_COLORS.background,
  groundLine: light['brand-line'],
  ishraq: light['success-line'],
  chasht: dark.success,
};

export interface SkyStyle {
  /** The opaque fill under the gradients. */
  baseColor: string;
  /** The opacity of `CHART_COLORS.skyTint` at each end of its vertical gradient. */
  tintOpacity: { top: number; horizon: number };
  /** The opacity of `CHART_COLORS.sunlight` at the horizon. */
  hazeOpacity: number;
  cloudOpacity: number;
  starOpacity: number;
  /** The colors that contrast with this sky. */
  palette: Colors;
}

/** `light` and `dark` are the daytime sky of each color scheme. `night` serves both. */
export const SKY_STYLES = {
  light: {
    baseColor: light.card,
    tintOpacity: { top: 0.58, horizon: 0 },
    hazeOpacity: 0.6,
    cloudOpacity: 0.7,
    starOpacity: 0,
    palette: light,
  },
  dark: {
    baseColor: dark.card,
    tintOpacity: { top: 0.15, horizon: 0.6 },
    hazeOpacity: 0.2,
    cloudOpacity: 0.14,
    starOpacity: 0,
    palette: dark,
  },
  night: {
    baseColor: dark.night,
    tintOpacity: { top: 0, horizon: 0.55 },
    hazeOpacity: 0,
    cloudOpacity: 0,
    starOpacity: 0.8,
    palette: dark,
  },
} satisfies Record<string, SkyStyle>;
