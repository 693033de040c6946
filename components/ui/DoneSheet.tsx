import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet with nothing to submit: its Done button only closes it. */
export function DoneSheet(props: Omit<SheetProps, 'footer'>) {
  const { t } = useTranslation();
  return <Sheet footer={<Button label={t('common.done')} onPress={props.onClose} />} {...props} />;
}
