import { useState, type ReactElement } from 'react';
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
    else setError('No text came from the clipboard. Copy a connection, or paste it into the box');
  };
  const read = (): void => (text.trim() ? onRead(text) : setError('Paste a connection first'));

  return (
    <SheetBody footer={<Button label="Continue" onPress={read} />}>
      <Hint>In DB Navigator or on bahn.de, open your connection, choose Share, and copy the text.</Hint>
      <Button label="Paste from clipboard" kind="secondary" onPress={paste} />
      <Field label="Connection" value={text} error={error} multiline numberOfLines={10} onChangeText={change} />
    </SheetBody>
  );
}
