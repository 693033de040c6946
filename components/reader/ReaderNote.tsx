import { View } from 'react-native';

import { ReaderText } from './ReaderText';

/** A boxed note. Unlike `Notice`, it follows the reader's text size. */
export function ReaderNote({ text }: { text: string }) {
  return (
    <View role="note" className="rounded-xl border border-brand-line bg-brand-tint p-3">
      <ReaderText variant="large">{text}</ReaderText>
    </View>
  );
}
