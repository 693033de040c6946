import { useColors } from '@/lib/theme/theme-context';

export function useStackOptions() {
  const colors = useColors();
  return { headerShown: false, contentStyle: { backgroundColor: colors.page } };
}
