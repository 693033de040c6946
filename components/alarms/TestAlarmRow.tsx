import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SECOND_MS } from '@/lib/domain/time/instant';
import { useAppDispatch } from '@/lib/hooks/use-store';
import { fixDeliveryProblem } from '@/lib/store/alarms/permissions';
import { scheduleTestAlarm, TEST_ALARM_DELAY_SECONDS } from '@/lib/store/alarms/test-alarm';

export function TestAlarmRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const {
    mutate,
    reset,
    data: isScheduled,
    isError,
  } = useMutation({ mutationFn: () => dispatch(scheduleTestAlarm()) });

  useEffect(() => {
    if (!isScheduled) return;
    const timeoutId = setTimeout(reset, TEST_ALARM_DELAY_SECONDS * SECOND_MS);
    return () => clearTimeout(timeoutId);
  }, [isScheduled, reset]);

  return (
    <>
      <ListRow
        icon="volume-high-outline"
        title={t('alarms.test.action')}
        description={t('alarms.test.description')}
        onPress={() => mutate()}
      />
      {isScheduled && (
        <Notice message={t('alarms.test.scheduled', { seconds: TEST_ALARM_DELAY_SECONDS })} className="mx-4 mb-3" />
      )}
      {isScheduled === false && (
        <Notice severity="warning" message={t('alarms.test.denied')} className="mx-4 mb-3">
          <Button
            label={t('alarms.problems.notificationsDenied.action')}
            onPress={() => dispatch(fixDeliveryProblem('notificationsDenied')).then(reset)}
          />
        </Notice>
      )}
      {isError && <Notice severity="error" message={t('alarms.test.failed')} className="mx-4 mb-3" />}
    </>
  );
}
