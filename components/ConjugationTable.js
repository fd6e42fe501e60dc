import { StyleSheet, View } from 'react-native';
import { glossOf } from '../content/english';
import { formOf } from '../content/german';
import { PERSONS, personsOf, TENSE_NAMES } from '../content/grammar';
import { useRoom } from '../device/accessibility';
import { colours, row, space } from '../theme';
import AppText, { Span } from './AppText';
import Card from './Card';

const PERSON_LABELS = { er: 'er/sie/es', sie: 'sie/Sie' };

export default function ConjugationTable({ verb, tense }) {
  const { hasLargeText } = useRoom();
  const { english, german } = TENSE_NAMES[tense];
  return (
    <Card>
      <View>
        <AppText role="heading" aria-level={2} size="body" bold colour={colours.navy}>
          <Span german>{german}</Span>
          {english !== german && ` · ${english}`}
        </AppText>
        <AppText size="caption">{glossOf(verb, tense, personsOf(verb)[0])}</AppText>
      </View>
      <View role="table" aria-label={english}>
        {PERSONS.map((person) => (
          <View
            key={person}
            role="row"
            accessible
            accessibilityLanguage="de"
            style={[styles.line, !hasLargeText && row]}
          >
            <AppText
              german
              role="rowheader"
              colour={colours.strip}
              style={!hasLargeText && styles.person}
            >
              {PERSON_LABELS[person] ?? person}{' '}
            </AppText>
            <AppText german role="cell" bold maxScale={1.8} style={!hasLargeText && styles.form}>
              {formOf(verb, tense, person)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs + 2, borderTopWidth: 1, borderTopColor: colours.answer },
  person: { width: '30%' },
  form: { flex: 1 },
});
