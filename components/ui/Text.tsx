import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';
import { FONT_FAMILIES, TEXT_SIZES, type TextVariant } from '@/lib/theme/typography';

const VARIANT_CLASSES: Record<TextVariant, string> = {
  caption: 'text-caption',
  body: 'text-body',
  large: 'text-large',
  prose: 'text-prose',
  heading: 'text-heading',
  title: 'text-title',
  figure: 'text-figure',
  display: 'text-display',
  clock: 'text-clock',
};

const TONE_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brand',
  'on-brand': 'text-on-brand',
  accent: 'text-accent',
  success: 'text-success',
  danger: 'text-danger',
  'on-hero': 'text-on-hero',
  'on-hero-muted': 'text-on-hero-muted',
  'on-hero-accent': 'text-on-hero-accent',
};

export type Tone = keyof typeof TONE_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: 'regular' | 'semibold' | 'bold';
  tone?: Tone;
  /** Ignores the system font scale. Only for very large figures, and labels inside fixed geometry such as a chart. */
  isFixedSize?: boolean;
}

export function Text({
  variant = 'body',
  weight = 'regular',
  tone = 'ink',
  isFixedSize = false,
  className,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      allowFontScaling={!isFixedSize}
      className={mergeClasses('max-w-full', !isFixedSize && VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
      style={[{ fontFamily: FONT_FAMILIES[weight] }, isFixedSize && TEXT_SIZES[variant], style]}
      {...props}
    />
  );
}
