import type { ReactElement } from 'react';
import { t } from '../../constants/language';
import { usePasteBox, type PastedText } from '../../hooks/adding/usePasteBox';
import { SheetBody } from '../sheet/SheetBody';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Hint } from '../ui/Hint';

export function PasteBox(props: PastedText): ReactElement {
  const { error, change, paste, read } = usePasteBox(props);
  return (
    <SheetBody footer={<Button label={t('form.continue')} onPress={read} />}>
      <Hint>{t('form.howToCopy')}</Hint>
      <Button label={t('form.pasteFromClipboard')} kind="secondary" onPress={paste} />
      <Field
        label={t('form.connection')}
        value={props.text}
        error={error}
        multiline
        numberOfLines={10}
        onChangeText={change}
      />
    </SheetBody>
  );
}
