import { useState, type ReactElement } from 'react';
import { t } from '../../constants/language';
import { readClipboard } from '../../services/import/clipboard';
import { SheetBody } from '../sheet/SheetBody';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Hint } from '../ui/Hint';

interface PasteBoxProps {
  text: string;
  onChange(text: string): void;
  onRead(text: string): void;
}

export function PasteBox({ text, onChange, onRead }: PasteBoxProps): ReactElement {
  const [error, setError] = useState<string>();

  const change = (next: string): void => {
    setError(undefined);
    onChange(next);
  };
  const paste = async (): Promise<void> => {
    const copied = await readClipboard();
    if (copied.trim()) change(copied);
    else setError(t('form.emptyClipboard'));
  };
  const read = (): void => (text.trim() ? onRead(text) : setError(t('form.nothingPasted')));

  return (
    <SheetBody footer={<Button label={t('form.continue')} onPress={read} />}>
      <Hint>{t('form.howToCopy')}</Hint>
      <Button label={t('form.pasteFromClipboard')} kind="secondary" onPress={paste} />
      <Field
        label={t('form.connection')}
        value={text}
        error={error}
        multiline
        numberOfLines={10}
        onChangeText={change}
      />
    </SheetBody>
  );
}
