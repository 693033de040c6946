import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GpsButton } from '@/components/pickers/GpsButton';
import { PlaceSheet } from '@/components/pickers/PlaceSheet';
import { usePlaceDirectory } from '@/components/pickers/use-place-directory';
import { Logo } from '@/components/shell/Logo';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { useAppDispatch, useAppSelector } from '@/lib/hooks/use-store';
import { requestNotificationPermission } from '@/lib/store/alarms/permissions';

import { OnboardingStep } from './OnboardingStep';

function PlaceStep() {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Starts copying the content database while the user reads this screen.
  usePlaceDirectory();
  const openPicker = () => setIsPickerOpen(true);
  return (
    <OnboardingStep
      illustration={<Logo size={128} />}
      title={t('common.appName')}
      subtitle={t('onboarding.tagline')}
      message={t('onboarding.whyLocation')}
    >
      <GpsButton onFailed={openPicker} />
      <Button variant="secondary" icon="list-outline" label={t('onboarding.choosePlace')} onPress={openPicker} />
      {isPickerOpen && <PlaceSheet onClose={() => setIsPickerOpen(false)} />}
    </OnboardingStep>
  );
}

function NotificationStep({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const illustration = <IconBadge icon="notifications-outline" iconSize={60} className="h-32 w-32" />;
  return (
    <OnboardingStep
      illustration={illustration}
      title={t('navigation.alarms')}
      subtitle={t('onboarding.notificationsTitle')}
      message={t('onboarding.notificationsMessage')}
    >
      <Button label={t('onboarding.allow')} onPress={() => dispatch(requestNotificationPermission()).then(onFinish)} />
      <Button variant="secondary" label={t('onboarding.skip')} onPress={onFinish} />
    </OnboardingStep>
  );
}

export function OnboardingScreen() {
  const hasPlace = useAppSelector((state) => state.places.current !== null);
  const canNotify = useAppSelector((state) => state.delivery.permissions?.canNotify);
  const [isFinished, setIsFinished] = useState(false);

  if (!hasPlace) return <PlaceStep />;
  if (isFinished || canNotify) return <Redirect href="/" />;
  return <NotificationStep onFinish={() => setIsFinished(true)} />;
}
