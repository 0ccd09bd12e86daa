import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { Library, LibraryList } from './library-list';

const loadList = async (): Promise<LibraryList> => (await import('./libraries.generated.json')).default;

/** The libraries in the app with their licences, which are loaded only when asked for. */
export function Libraries(): ReactElement {
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['libraries'],
    queryFn: loadList,
    enabled: false,
    gcTime: 0,
  });
  if (!data) {
    return (
      <>
        <Button kind="secondary" label={t('about.licences')} isBusy={isFetching} onPress={() => refetch()} />
        <ErrorText text={isError ? t('about.licencesNotLoaded') : null} />
      </>
    );
  }
  return (
    <View>
      <AppText role="heading" size="small" bold color={colors.secondary}>
        {t('about.licences')}
      </AppText>
      {data.libraries.map(library => (
        <LibraryRow key={library.name + library.version} library={library} paragraphs={data.paragraphs} />
      ))}
    </View>
  );
}

function LibraryRow({ library, paragraphs }: { library: Library; paragraphs: string[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.row}>
        <View style={styles.texts}>
          <AppText>{library.name}</AppText>
          <Hint>{`${library.version} · ${library.licence}`}</Hint>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color={colors.secondary} />
      </Touchable>
      {isOpen && (
        <Hint selectable size="caption" style={styles.licence}>
          {library.text.map(place => paragraphs[place]).join('\n\n')}
        </Hint>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  texts: { flex: 1 },
  licence: { paddingBottom: space.lg },
});
