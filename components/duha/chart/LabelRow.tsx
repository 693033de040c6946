import { type LabelBox, spreadLabels } from '@/components/ui/spread-labels';
import { Text, type TextProps } from '@/components/ui/Text';

interface LabelRowProps extends TextProps {
  /** In ascending order of `center`. */
  labels: (LabelBox & { text: string })[];
  top: number;
  rowWidth: number;
}

/** One line of absolutely positioned labels that never overlap or leave the row. */
export function LabelRow({ labels, top, rowWidth, style, ...textProps }: LabelRowProps) {
  const leftEdges = spreadLabels(labels, rowWidth);
  return labels.map(({ text, width }, index) => (
    <Text
      key={text}
      isFixedSize
      className="absolute text-center"
      style={[{ top, left: leftEdges[index], width }, style]}
      {...textProps}
    >
      {text}
    </Text>
  ));
}
