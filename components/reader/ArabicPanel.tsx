import { View } from 'react-native';

import { ArabicText } from './ReaderText';

export function ArabicPanel({ text }: { text: string }) {
  return (
    <View className="rounded-xl bg-inset px-3 py-2">
      <ArabicText>{text}</ArabicText>
    </View>
  );
}
