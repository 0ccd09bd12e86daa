import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { useOverlays } from '../../context/overlays';
import { AppText } from './AppText';
import { Button } from './Button';

/** Asks before something is lost. It stands in for Alert.alert, which does nothing in a browser. */
export function QuestionDialog(): ReactElement | null {
  const question = useOverlays(state => state.question);
  if (!question) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={() => question.answer(false)}>
      <View style={styles.backdrop}>
        <View role="alertdialog" aria-label={question.title} style={styles.dialog}>
          <ScrollView style={styles.texts} contentContainerStyle={styles.textsContent}>
            <AppText role="heading" size="section" bold>
              {question.title}
            </AppText>
            <AppText color={colors.secondary}>{question.message}</AppText>
          </ScrollView>
          <Button label={question.cancelLabel} kind="secondary" onPress={() => question.answer(false)} />
          <Button label={question.confirmLabel} kind="destructive" onPress={() => question.answer(true)} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '100%',
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  texts: { flexGrow: 0 },
  textsContent: { gap: space.md },
});
