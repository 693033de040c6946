import { useTranslation } from 'react-i18next';

import { NAME_LENGTH_RANGE, parseCounterName, type TasbihCounter } from '@/lib/domain/tasbih/counter';
import { useTasbihActions } from '@/lib/hooks/use-tasbih';

import { InputSheet } from './InputSheet';

/** Saves the unnamed counter under a name, or renames a saved one. */
export function NameSheet({ counter, onClose }: { counter: TasbihCounter; onClose: () => void }) {
  const { t } = useTranslation();
  const { renameCounter } = useTasbihActions();
  return (
    <InputSheet
      title={t(counter.name === null ? 'tasbih.saveTitle' : 'tasbih.rename')}
      label={t('tasbih.nameLabel')}
      placeholder={t('tasbih.namePlaceholder')}
      initialText={counter.name ?? ''}
      parseText={parseCounterName}
      errorMessage={t('tasbih.nameError', NAME_LENGTH_RANGE)}
      onSubmit={(name) => renameCounter(counter.id, name)}
      onClose={onClose}
    />
  );
}
