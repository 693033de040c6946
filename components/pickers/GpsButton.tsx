import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAppDispatch } from '@/lib/hooks/use-store';
import { chooseGpsPlace } from '@/lib/store/gps';

interface GpsButtonProps {
  label?: string;
  variant?: 'primary' | 'secondary';
  onLocated?: () => void;
  onFailed?: () => void;
}

export function GpsButton({ label, variant, onLocated, onFailed }: GpsButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { mutate, isPending } = useMutation({ mutationFn: () => dispatch(chooseGpsPlace()) });
  return (
    <Button
      variant={variant}
      icon="locate-outline"
      label={isPending ? t('places.locating') : (label ?? t('places.useGps'))}
      isLoading={isPending}
      onPress={() => mutate(undefined, { onSettled: (isLocated) => (isLocated ? onLocated?.() : onFailed?.()) })}
    />
  );
}
