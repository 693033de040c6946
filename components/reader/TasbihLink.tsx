import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Dua, DuaPart } from '@/lib/domain/duas/dua';
import { needsTasbih } from '@/lib/domain/duas/repetition';
import { createDuaCounter } from '@/lib/domain/tasbih/dua-counter';
import { useSetting } from '@/lib/hooks/use-store';
import { useTasbihActions } from '@/lib/hooks/use-tasbih';

/** Opens the tasbih on a counter for `part`, with its repeat count as the target. Renders nothing for a low count. */
export function TasbihLink({ dua, part }: { dua: Dua; part: DuaPart }) {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  const { startDuaCount } = useTasbihActions();
  if (!needsTasbih(part)) return null;

  async function openTasbih(): Promise<void> {
    // If the counters cannot be read, the tasbih screen shows the error.
    await startDuaCount(createDuaCounter(dua, part, language)).catch(console.warn);
    router.navigate('/tasbih');
  }

  return (
    <Button
      icon="sync-circle-outline"
      label={t('reader.countInTasbih', { times: part.repeatCount })}
      onPress={openTasbih}
    />
  );
}
