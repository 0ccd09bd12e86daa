import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors } from '../../constants/theme';
import { SheetBody } from '../sheet/SheetBody';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { cardStyle } from './card-style';

interface AddChoicesProps {
  onImport(): void;
  onPaste(): void;
  onEnter(): void;
}

export function AddChoices({ onImport, onPaste, onEnter }: AddChoicesProps): ReactElement {
  return (
    <SheetBody>
      <Choice
        icon="document-text-outline"
        label={t('form.importPdf')}
        hint={t('form.importPdfHint')}
        onPress={onImport}
      />
      <Choice icon="clipboard-outline" label={t('form.paste')} hint={t('form.pasteHint')} onPress={onPaste} />
      <Choice icon="create-outline" label={t('form.enter')} hint={t('form.enterHint')} onPress={onEnter} />
      <Hint>{t('form.privacy')}</Hint>
    </SheetBody>
  );
}

interface ChoiceProps {
  icon: IconName;
  label: string;
  hint: string;
  onPress(): void;
}

function Choice({ icon, label, hint, onPress }: ChoiceProps): ReactElement {
  return (
    <Touchable aria-label={label} accessibilityHint={hint} onPress={onPress} style={styles.choice}>
      <Icon name={icon} />
      <View style={styles.texts}>
        <AppText bold>{label}</AppText>
        <Hint>{hint}</Hint>
      </View>
      <Icon name="chevron-forward" color={colors.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { ...cardStyle, flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
