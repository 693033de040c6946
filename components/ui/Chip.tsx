import { mergeClasses } from '@/lib/theme/merge-classes';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'role' | 'children'> {
  label: string;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, role = 'radio', className, ...props }: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      className={mergeClasses(
        'max-w-full items-center justify-center rounded-lg border px-3 py-1',
        isSelected ? 'border-brand bg-brand' : 'border-line bg-card',
        className,
      )}
      {...props}
    >
      <Text weight="semibold" tone={isSelected ? 'on-brand' : 'ink'} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
