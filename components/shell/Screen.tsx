import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlaceChip } from '@/components/pickers/PlaceChip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { WriteErrorBanner } from '@/components/ui/WriteErrorBanner';
import { CONTENT_WIDTHS } from '@/lib/theme/layout';

import { Logo } from './Logo';

interface ScreenProps {
  title: string;
  /** Header buttons. */
  actions?: ReactNode;
  children: ReactNode;
}

function ScreenFrame({ leading, title, actions, children }: ScreenProps & { leading: ReactNode }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      role="main"
      aria-hidden={!isFocused}
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className="items-center border-b border-line">
        <View
          className="min-h-14 w-full flex-row items-center gap-2 px-4 py-1"
          style={{ maxWidth: CONTENT_WIDTHS.wide }}
        >
          {leading}
          <Text isFixedSize role="heading" aria-level={1} variant="title" weight="bold" className="flex-1">
            {title}
          </Text>
          {actions}
        </View>
      </View>
      <WriteErrorBanner />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A tab's screen, under the brand header. The header shows the place unless `actions` replaces it. */
export function TabScreen({ actions = <PlaceChip />, ...props }: ScreenProps) {
  return <ScreenFrame leading={<Logo size={36} />} actions={actions} {...props} />;
}

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A screen pushed over the tabs, with a back button. */
export function StackScreen(props: ScreenProps) {
  const { t } = useTranslation();
  const backButton = <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} className="-ml-3 -mr-1" />;
  return <ScreenFrame leading={backButton} {...props} />;
}
