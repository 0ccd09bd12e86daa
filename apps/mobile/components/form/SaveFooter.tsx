import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import type { Saving, TimeQuestion } from '../../hooks/adding/useTripForms';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { describeConflict } from './wording';

const DOUBLE_TAP_TIME = 400;

/** The buttons under a form. A question about the time takes their place, so that the fields can still be corrected. */
export function SaveFooter({ saving, children }: { saving: Saving; children: ReactNode }): ReactElement {
  if (saving.question) return <Question question={saving.question} />;
  return (
    <>
      <ErrorText text={saving.problem} />
      <View style={styles.buttons}>{children}</View>
    </>
  );
}

function Question({ question }: { question: TimeQuestion }): ReactElement {
  // The answers appear where Save was, and the second tap of a double tap must not give one.
  const [answerable, setAnswerable] = useState<TimeQuestion | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setAnswerable(question), DOUBLE_TAP_TIME);
    return () => clearTimeout(timer);
  }, [question]);

  return (
    <>
      <ErrorText text={describeConflict(question.conflict)} color={colors.amber} />
      <View style={[styles.buttons, answerable !== question && styles.waiting]}>
        <Button
          label={t('trip.detail.keepMine')}
          kind="secondary"
          onPress={() => question.answer('own')}
          style={footerButton}
        />
        <Button
          label={t('trip.detail.useTimetable')}
          onPress={() => question.answer('timetable')}
          style={footerButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
  waiting: { pointerEvents: 'none' },
});

export const footerButton = styles.button;
