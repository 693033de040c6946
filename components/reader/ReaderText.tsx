import { Text, type TextProps } from '@/components/ui/Text';
import { useSetting } from '@/lib/hooks/use-store';
import { ARABIC_TEXT_SIZE, FONT_FAMILIES, TEXT_SIZES } from '@/lib/theme/typography';

function useScaledSize({ fontSize, lineHeight }: { fontSize: number; lineHeight: number }) {
  const [percent] = useSetting('readerScalePercent');
  return { fontSize: Math.round((fontSize * percent) / 100), lineHeight: Math.round((lineHeight * percent) / 100) };
}

/** Text at the size that the user chose for all readers. */
export function ReaderText({ variant = 'prose', style, ...props }: TextProps) {
  return <Text style={[useScaledSize(TEXT_SIZES[variant]), style]} {...props} />;
}

interface ArabicTextProps extends Omit<TextProps, 'variant' | 'weight' | 'style'> {
  isCentered?: boolean;
}

/** Sets the alignment and side padding itself: Android left-aligns Arabic, and clips marks at the start of a line. */
export function ArabicText({ isCentered = false, ...props }: ArabicTextProps) {
  const arabicStyle = {
    ...useScaledSize(ARABIC_TEXT_SIZE),
    fontFamily: FONT_FAMILIES.arabic,
    paddingHorizontal: 4,
    textAlign: isCentered ? 'center' : 'right',
    writingDirection: 'rtl',
  } as const;
  return <Text accessibilityLanguage="ar" style={arabicStyle} {...props} />;
}
