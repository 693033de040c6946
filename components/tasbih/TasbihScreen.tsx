import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PortraitLock } from '@/components/shell/PortraitLock';
import { StackScreen } from '@/components/shell/Screen';
import { useContentStyle } from '@/components/shell/use-content-style';
import { QueryView } from '@/components/ui/QueryView';
import { useServices } from '@/lib/hooks/use-services';
import { useTasbihState } from '@/lib/hooks/use-tasbih';

import { CounterActions } from './CounterActions';
import { CounterPicker } from './CounterPicker';
import { TapTarget } from './TapTarget';
import { TargetPicker } from './TargetPicker';

export function TasbihScreen() {
  const { t } = useTranslation();
  const { wakeLock } = useServices();
  const contentStyle = useContentStyle();
  const stateQuery = useTasbihState();
  useFocusEffect(useCallback(() => wakeLock.acquire(), [wakeLock]));

  return (
    <StackScreen title={t('navigation.tasbih')}>
      {/* The ring does not fit a phone in landscape. */}
      <PortraitLock />
      {/* On iOS, a bounce would cancel a tap whose finger slides a little. */}
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
        <QueryView query={stateQuery}>
          {(state) => (
            <View className="gap-3">
              <CounterPicker state={state} />
              <TargetPicker target={state.active.target} />
              <TapTarget counter={state.active} />
              <CounterActions counter={state.active} />
            </View>
          )}
        </QueryView>
      </ScrollView>
    </StackScreen>
  );
}
