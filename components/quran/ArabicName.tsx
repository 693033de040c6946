import { Text, type Tone } from '@/components/ui/Text';
import type { Surah } from '@/lib/domain/quran/surah';
import { FONT_FAMILIES } from '@/lib/theme/typography';

/** The names have no vowel marks, so they need less line height than verses. */
const SIZES = {
  regular: { fontSize: 20, lineHeight: 44 },
  large: { fontSize: 32, lineHeight: 70 },
};

interface ArabicNameProps {
  surah: Surah;
  size?: keyof typeof SIZES;
  tone?: Tone;
}

/** Decorative: it repeats the name beside it, so screen readers skip it and it ignores the text size. */
export function ArabicName({ surah, size = 'regular', tone = 'brand' }: ArabicNameProps) {
  return (
    <Text
      isFixedSize
      aria-hidden
      tone={tone}
      className="px-1"
      style={[SIZES[size], { fontFamily: FONT_FAMILIES.arabic }]}
    >
      {surah.arabicName}
    </Text>
  );
}
