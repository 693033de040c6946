import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Partial<Omit<TouchableProps, 'children'>> {
  icon?: IconName;
  title: string;
  /** The current value of a setting, shown under the title. */
  value?: string;
  description?: string;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
}

const CHEVRON = <Icon name="chevron-forward" size={18} tone="muted" />;

export function ListRow({ icon, title, value, description, trailing = CHEVRON, className, ...props }: ListRowProps) {
  return (
    <Touchable
      role="button"
      className={mergeClasses('flex-row items-center gap-3 px-4 py-3 active:bg-pressed', className)}
      {...props}
    >
      {icon && <Icon name={icon} size={22} />}
      <View className="flex-1">
        <Text variant="large" weight="semibold">
          {title}
        </Text>
        {value ? (
          <Text weight="semibold" tone="brand">
            {value}
          </Text>
        ) : null}
        {description ? <Text tone="muted">{description}</Text> : null}
      </View>
      {trailing}
    </Touchable>
  );
}
