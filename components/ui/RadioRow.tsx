import { mergeClasses } from '@/lib/theme/merge-classes';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'trailing' | 'className'> {
  isSelected: boolean;
}

export function RadioRow({ isSelected, ...props }: RadioRowProps) {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} />
  ) : (
    <Icon name={props.disabled ? 'ban-outline' : 'ellipse-outline'} size={24} tone="control" />
  );
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={indicator}
      // A disabled row stays opaque, because its description says why it is disabled.
      className={mergeClasses(isSelected ? 'bg-brand-tint' : 'bg-card', props.disabled && 'bg-inset opacity-100')}
      {...props}
    />
  );
}
