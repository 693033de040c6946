import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';

import type { Topic } from './topics';

export function TopicList({ topics }: { topics: Topic[] }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {topics.map(({ id, license }) => (
        <View key={id} className="gap-1 px-4 py-3">
          <Text role="heading" aria-level={3} variant="large" weight="semibold" tone="brand">
            {t(`about.topics.${id}.title`)}
          </Text>
          <Text>{t(`about.topics.${id}.text`)}</Text>
          {license && <Pill label={t(`about.licenses.${license}`)} className="mt-1 self-start" />}
        </View>
      ))}
    </ListGroup>
  );
}
