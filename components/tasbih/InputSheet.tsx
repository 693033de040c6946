import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LiveText } from '@/components/ui/LiveText';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';

interface InputSheetProps<Value> extends Pick<TextInputProps, 'inputMode' | 'placeholder'> {
  title: string;
  label: string;
  initialText: string;
  /** Returns null for invalid text, which shows `errorMessage`. */
  parseText: (text: string) => Value | null;
  errorMessage: string;
  onSubmit: (value: Value) => void;
  onClose: () => void;
}

/** A form with one field. Closing it with edited text asks first. */
export function InputSheet<Value>(props: InputSheetProps<Value>) {
  const { title, initialText, parseText, errorMessage, onSubmit, onClose, ...fieldProps } = props;
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const value = parseText(text);

  function changeText(newText: string): void {
    setText(newText);
    setIsConfirmingDiscard(false);
  }

  function submitValue(): void {
    setHasSubmitted(true);
    if (value === null) return;
    onSubmit(value);
    onClose();
  }

  function requestClose(): void {
    const hasUnsavedText = text.trim() !== '' && text !== initialText;
    if (hasUnsavedText) setIsConfirmingDiscard(true);
    else onClose();
  }

  const footer = isConfirmingDiscard ? (
    <>
      <LiveText role="alert" weight="semibold">
        {t('tasbih.discardQuestion')}
      </LiveText>
      <View className="flex-row flex-wrap gap-2">
        <Button variant="secondary" label={t('tasbih.discard')} onPress={onClose} className="grow" />
        <Button label={t('tasbih.keepEditing')} onPress={() => setIsConfirmingDiscard(false)} className="grow" />
      </View>
    </>
  ) : (
    <Button label={t('common.save')} onPress={submitValue} />
  );

  return (
    <Sheet title={title} onClose={requestClose} footer={footer}>
      <TextField
        autoFocus
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitValue}
        enterKeyHint="done"
        submitBehavior="submit"
        error={hasSubmitted && value === null ? errorMessage : undefined}
        {...fieldProps}
      />
    </Sheet>
  );
}
