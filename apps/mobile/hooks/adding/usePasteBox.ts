import { useState } from 'react';
import { t } from '../../constants/language';
import { readClipboard } from '../../services/import/clipboard';

export interface PastedText {
  text: string;
  onChange(text: string): void;
  onRead(text: string): void;
}

interface PasteBoxControl {
  error: string | undefined;
  change(text: string): void;
  paste(): Promise<void>;
  read(): void;
}

export function usePasteBox({ text, onChange, onRead }: PastedText): PasteBoxControl {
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

  return { error, change, paste, read };
}
