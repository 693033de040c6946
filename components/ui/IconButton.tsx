import { mergeClasses } from '@/lib/theme/merge-classes';
import type { ColorRole } from '@/lib/theme/palette';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'role' | 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  tone?: ColorRole;
  isOutlined?: boolean;
}

export function IconButton({ icon, label, tone = 'ink', isOutlined, className, ...props }: IconButtonProps) {
  return (
    <Touchable
      role="button"
      aria-label={label}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-lg',
        isOutlined && 'border border-line bg-card',
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}
