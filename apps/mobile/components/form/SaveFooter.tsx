import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import type { Saving } from '../../hooks/adding/useTripForms';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { describeConflict } from './wording';

/** The buttons under a form. A question about the time takes their place, so that the fields can still be corrected. */
export function SaveFooter({ saving, children }: { saving: Saving; children: ReactNode }): ReactElement {
  const { problem, question } = saving;
  if (!question) {
    return (
      <>
        <ErrorText text={problem} />
        <View style={styles.buttons}>{children}</View>
      </>
    );
  }
  return (
    <>
      <ErrorText text={describeConflict(question.conflict)} color={colors.amber} />
      <View style={styles.buttons}>
        <Button
          label={t('form.keepMine')}
          kind="secondary"
          onPress={() => question.answer('own')}
          style={footerButton}
        />
        <Button label={t('form.useTimetable')} onPress={() => question.answer('timetable')} style={footerButton} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});

export const footerButton = styles.button;
