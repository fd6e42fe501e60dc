import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../content/search';
import { browserTextScale } from '../device/browser';
import { colours, fonts, fontSizes, raised, row, space, touchTarget } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';

const MAX_SCALE = 1.5;

export default function SearchField({ value, onChange }) {
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} />
      <TextInput
        role="searchbox"
        aria-label="Search verbs"
        placeholder="German or English"
        placeholderTextColor={colours.disabledInk}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...raised,
    ...row,
    marginHorizontal: space.m,
    paddingLeft: space.m,
    backgroundColor: colours.white,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: space.xs,
    color: colours.text,
    fontFamily: fonts.medium,
    fontSize: fontSizes.body * Math.min(browserTextScale, MAX_SCALE),
  },
});
