import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppDispatch, useAppSelector, useSetting } from '@/lib/hooks/use-store';
import { setGpsFailure } from '@/lib/store/places';

export function GpsFailureNotice({ isDismissible = false }: { isDismissible?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [language] = useSetting('language');
  const { current, gpsFailure } = useAppSelector((state) => state.places);
  if (!gpsFailure) return null;

  const outcome = current ? t('places.keptPlace', { place: current.name[language] }) : t('places.pickInstead');
  return (
    <Notice severity="warning" message={`${t(`places.gpsFailure.${gpsFailure}`)} ${outcome}`}>
      {isDismissible && (
        <Button variant="secondary" label={t('common.done')} onPress={() => dispatch(setGpsFailure(null))} />
      )}
    </Notice>
  );
}
