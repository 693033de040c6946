import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppDispatch, useAppSelector } from '@/lib/hooks/use-store';
import { selectDeliveryProblem } from '@/lib/store/alarms/delivery';
import { fixDeliveryProblem } from '@/lib/store/alarms/permissions';

/** Says why alarms may not ring, with the button that fixes it. Renders nothing when they will. */
export function DeliveryNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectDeliveryProblem);
  if (!problem) return null;

  return (
    <Notice
      severity={problem === 'schedulingFailed' ? 'error' : 'warning'}
      message={t(`alarms.problems.${problem}.message`)}
    >
      <Button label={t(`alarms.problems.${problem}.action`)} onPress={() => dispatch(fixDeliveryProblem(problem))} />
    </Notice>
  );
}
