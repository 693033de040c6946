import { Pressable, type PressableProps, type Role } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';

export interface TouchableProps extends PressableProps {
  role: Role;
}

/** The base of every control: a 44-point minimum target with pressed and disabled feedback. */
export function Touchable({ className, ...props }: TouchableProps) {
  return (
    <Pressable
      className={mergeClasses('min-h-11 min-w-11 active:opacity-70', props.disabled && 'opacity-40', className)}
      {...props}
    />
  );
}
