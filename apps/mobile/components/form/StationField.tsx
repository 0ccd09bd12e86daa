import type { StationText } from '@tjt/core/journey/draft';
import { searchStations } from '@tjt/core/stations/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { Hint } from '../ui/Hint';
import { Touchable } from '../ui/Touchable';

const SUGGESTIONS = 5;

interface StationFieldProps {
  label: string;
  station: StationText;
  error?: string;
  onChange(station: StationText): void;
}

/** A station search over the bundled list. A name that is not on the list can be kept as typed. */
export function StationField({ label, station, error, onChange }: StationFieldProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const isSearching = isTyping && station.name.trim() !== '';
  const suggestions = isSearching ? searchStations(station.name, SUGGESTIONS) : [];

  const type = (name: string): void => {
    setIsTyping(true);
    onChange({ eva: null, name });
  };
  const choose = ({ eva, name }: StationText): void => {
    setIsTyping(false);
    onChange({ eva, name });
  };

  return (
    <View>
      <Field
        label={label}
        value={station.name}
        error={error}
        placeholder={t('form.searchStations')}
        maxLength={100}
        onChangeText={type}
        onSubmitEditing={() => choose(suggestions[0] ?? station)}
      />
      {suggestions.map(suggestion => (
        <Touchable key={suggestion.eva} onPress={() => choose(suggestion)} style={styles.suggestion}>
          <AppText>{suggestion.name}</AppText>
        </Touchable>
      ))}
      {isSearching && suggestions.length === 0 && <Hint style={styles.none}>{t('form.unknownStation')}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  none: { paddingTop: space.xs },
});
