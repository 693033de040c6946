import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { DuaPart } from '@/lib/domain/duas/dua';
import { needsTasbih } from '@/lib/domain/duas/repetition';

/** Opens the tasbih with `part`'s repeat count as its target. Renders nothing for a low count. */
export function TasbihLink({ name, part }: { name: string; part: DuaPart }) {
  const { t } = useTranslation();
  if (!needsTasbih(part)) return null;
  return (
    <Button
      icon="sync-circle-outline"
      label={t('reader.countInTasbih', { times: part.repeatCount })}
      onPress={() => router.navigate({ pathname: '/tasbih', params: { target: part.repeatCount, name } })}
    />
  );
}
