import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';
import { useColors } from '@/lib/theme/theme-context';
import { FONT_FAMILIES } from '@/lib/theme/typography';

import { Icon, type IconName } from './Icon';
import { LiveText } from './LiveText';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  /** An icon button inside the field's trailing edge. */
  trailing?: ReactNode;
}

export function TextField({ label, isLabelHidden, error, icon, trailing, ...props }: TextFieldProps) {
  const colors = useColors();
  return (
    <View className="gap-1">
      {!isLabelHidden && <Text weight="semibold">{label}</Text>}
      <View className="justify-center">
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.brand}
          className={mergeClasses(
            'min-h-12 rounded-lg border bg-card px-3 py-2 text-large text-ink',
            error ? 'border-danger' : 'border-control',
            icon && 'pl-10',
            trailing && 'pr-11',
          )}
          style={{ fontFamily: FONT_FAMILIES.regular }}
          {...props}
        />
        {icon && (
          <View className="pointer-events-none absolute left-3">
            <Icon name={icon} tone="muted" />
          </View>
        )}
        {trailing && <View className="absolute right-0">{trailing}</View>}
      </View>
      {error ? (
        <LiveText role="alert" tone="danger">
          {error}
        </LiveText>
      ) : null}
    </View>
  );
}
