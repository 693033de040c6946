import { useTranslation } from 'react-i18next';

import { AlarmRow } from '@/components/alarm-editor/AlarmRow';
import { DeliveryNotice } from '@/components/alarm-editor/DeliveryNotice';
import { PauseNotice } from '@/components/alarm-editor/PauseNotice';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export function DuhaReminders() {
  const { t } = useTranslation();
  return (
    <Section title={t('duha.reminders.title')}>
      <DeliveryNotice />
      <PauseNotice />
      <ListGroup>
        <AlarmRow kind="ishraq" />
        <AlarmRow kind="chasht" />
        <AlarmRow kind="duhaEnd" />
      </ListGroup>
      <Text tone="muted">{t('duha.reminders.hint')}</Text>
    </Section>
  );
}
