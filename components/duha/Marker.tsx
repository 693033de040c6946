import { View } from 'react-native';

const VARIANT_CLASSES = {
  forbidden: 'h-3 w-3 rounded bg-danger',
  voluntary: 'h-3 w-3 rounded-full bg-success',
  dahwaKubra: 'h-2.5 w-2.5 rotate-45 border-2 border-ink bg-card',
};

export type MarkerVariant = keyof typeof VARIANT_CLASSES;

/** A decorative symbol that matches one of the chart's. */
export function Marker({ variant }: { variant: MarkerVariant }) {
  return <View className={VARIANT_CLASSES[variant]} />;
}
