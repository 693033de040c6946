import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The accessible name, also shown as the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton icon="close-circle" tone="muted" label={t('common.clearSearch')} onPress={() => onChange('')} />
  );
  return (
    <TextField
      isLabelHidden
      label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      error={value.length >= MAX_QUERY_LENGTH ? t('common.queryLimit', { limit: MAX_QUERY_LENGTH }) : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value !== '' && clearButton}
    />
  );
}
