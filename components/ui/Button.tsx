import { ActivityIndicator } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';
import { useColors } from '@/lib/theme/theme-context';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-brand', tone: 'on-brand' },
  secondary: { className: 'border border-brand-line bg-card', tone: 'brand' },
  link: { className: 'px-2', tone: 'brand' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'role' | 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isLoading?: boolean;
}

export function Button({ label, icon, variant = 'primary', isLoading, onPress, className, ...props }: ButtonProps) {
  const colors = useColors();
  const { tone, className: variantClassName } = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      className={mergeClasses(
        'max-w-full flex-row items-center justify-center gap-2 rounded-lg px-4 py-2',
        variantClassName,
        className,
      )}
      {...props}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <Text weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
