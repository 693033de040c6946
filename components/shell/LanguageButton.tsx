import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSetting } from '@/lib/hooks/use-store';

/** Names the other language, in that language. */
export function LanguageButton() {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  return (
    <Button
      variant="secondary"
      icon="language-outline"
      label={t('common.otherLanguage')}
      onPress={() => setLanguage(language === 'bn' ? 'en' : 'bn')}
    />
  );
}
