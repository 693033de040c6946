import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LanguageButton } from '@/components/shell/LanguageButton';
import { Text } from '@/components/ui/Text';
import { WriteErrorBanner } from '@/components/ui/WriteErrorBanner';

interface OnboardingStepProps {
  illustration: ReactNode;
  title: string;
  subtitle: string;
  message: string;
  /** The step's buttons. */
  children: ReactNode;
}

export function OnboardingStep({ illustration, title, subtitle, message, children }: OnboardingStepProps) {
  return (
    <SafeAreaView role="main" style={{ flex: 1 }}>
      <WriteErrorBanner />
      <ScrollView tabIndex={0} contentContainerClassName="grow items-center p-4">
        <View className="self-end">
          <LanguageButton />
        </View>
        <View className="grow items-center justify-center py-6">
          {illustration}
          <Text isFixedSize role="heading" aria-level={1} variant="display" weight="bold" tone="brand" className="mt-5">
            {title}
          </Text>
          <Text variant="heading" weight="semibold" className="text-center">
            {subtitle}
          </Text>
        </View>
        <Text tone="muted" className="max-w-[420px] text-center">
          {message}
        </Text>
      </ScrollView>
      <View className="w-full max-w-[452px] gap-3 self-center px-4 pb-6 pt-1">{children}</View>
    </SafeAreaView>
  );
}
