import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowClass } from '@/lib/hooks/use-window-class';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { ThemedSurface } from './ThemedSurface';
import { WriteErrorBanner } from './WriteErrorBanner';

const SLIDE_DISTANCE = 120;
const SLIDE_IN = { duration: 280, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes the full height and leaves scrolling and padding to `children`, for a virtualized list. */
  hasList?: boolean;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on phones and a centered dialog on tablets. It is open while it is mounted. */
export function Sheet({ title, onClose, hasList = false, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A notification tap can navigate away while the sheet is open.
  const isScreenFocused = useIsFocused();
  const { isTablet } = useWindowClass();
  const translateY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => translateY.set(withTiming(0, SLIDE_IN)), [translateY]);

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemedSurface>
        <Pressable aria-hidden tabIndex={-1} className="absolute inset-0 bg-scrim" onPress={onClose} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { marginTop: insets.top + 32 }, isTablet && styles.centeredContainer]}
        >
          <Animated.View style={[styles.panel, hasList && styles.listPanel, slideStyle]}>
            <View
              className={mergeClasses('shrink grow overflow-hidden rounded-t-2xl bg-card', isTablet && 'rounded-2xl')}
              style={{ paddingBottom: isTablet ? 0 : insets.bottom }}
            >
              <View className="flex-row items-center border-b border-line py-1 pl-12 pr-1">
                <Text role="heading" aria-level={2} variant="large" weight="bold" className="flex-1 text-center">
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
              <WriteErrorBanner />
              {hasList ? (
                children
              ) : (
                <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-4">
                  {children}
                </ScrollView>
              )}
              {footer && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </ThemedSurface>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredContainer: { justifyContent: 'center', marginBottom: 32 },
  panel: { width: '100%', maxWidth: 520, flexShrink: 1 },
  listPanel: { flexGrow: 1, maxHeight: 760 },
});
