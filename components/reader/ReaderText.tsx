import { Text, type TextProps } from '@/components/ui/Text';
import { useSetting } from '@/lib/hooks/use-store';
import { ARABIC_TEXT_SIZE, FONT_FAMILIES, TEXT_SIZES } from '@/lib/theme/typography';

/** Limits the reader scale times the system font scale. Above it, single words are wider than a small phone. */
export const MAX_COMBINED_SCALE = 2.2;
/** In em. Stacked Quranic marks extend this far beyond the line box. */
const ARABIC_OVERFLOW = 0.2;

function useScaledSize({ fontSize, lineHeight }: { fontSize: number; lineHeight: number }) {
  const [percent] = useSetting('readerScalePercent');
  const scale = percent / 100;
  return {
    size: { fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale) },
    maxFontSizeMultiplier: MAX_COMBINED_SCALE / scale,
  };
}

/** Text at the size that the user chose for all readers. */
export function ReaderText({ variant = 'prose', ...props }: Omit<TextProps, 'style'>) {
  const { size, maxFontSizeMultiplier } = useScaledSize(TEXT_SIZES[variant]);
  return <Text maxFontSizeMultiplier={maxFontSizeMultiplier} style={size} {...props} />;
}

interface ArabicTextProps extends Omit<TextProps, 'variant' | 'weight' | 'style'> {
  isCentered?: boolean;
}

/** Sets the alignment and padding itself: Android left-aligns Arabic, and clips marks at the edges of the text. */
export function ArabicText({ isCentered = false, ...props }: ArabicTextProps) {
  const { size, maxFontSizeMultiplier } = useScaledSize(ARABIC_TEXT_SIZE);
  const arabicStyle = {
    ...size,
    fontFamily: FONT_FAMILIES.arabic,
    padding: Math.round(size.fontSize * ARABIC_OVERFLOW),
    textAlign: isCentered ? 'center' : 'right',
    writingDirection: 'rtl',
  } as const;
  return (
    <Text accessibilityLanguage="ar" maxFontSizeMultiplier={maxFontSizeMultiplier} style={arabicStyle} {...props} />
  );
}
