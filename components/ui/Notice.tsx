import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';

import { Icon, type IconName } from './Icon';
import { LiveText } from './LiveText';

const SEVERITIES = {
  info: { className: 'border-brand-line bg-brand-tint', tone: 'brand', icon: 'information-circle-outline' },
  warning: { className: 'border-accent bg-accent-tint', tone: 'accent', icon: 'warning-outline' },
  error: { className: 'border-danger-line bg-danger-tint', tone: 'danger', icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  message: string;
  severity?: keyof typeof SEVERITIES;
  icon?: IconName;
  /** Buttons, shown under the message. */
  children?: ReactNode;
  className?: string;
  testID?: string;
}

export function Notice({ message, severity = 'info', icon, children, className, testID }: NoticeProps) {
  const appearance = SEVERITIES[severity];
  return (
    <View
      testID={testID}
      className={mergeClasses('flex-row gap-2.5 rounded-xl border p-3', appearance.className, className)}
    >
      <Icon name={icon ?? appearance.icon} tone={appearance.tone} />
      <View className="flex-1 gap-2">
        <LiveText role={severity === 'info' ? undefined : 'alert'}>{message}</LiveText>
        {children && <View className="flex-row flex-wrap gap-2">{children}</View>}
      </View>
    </View>
  );
}
