import { StyleSheet, View } from 'react-native';
import { principalParts } from '../content/german';
import { badgesOf } from '../content/verbs';
import { useRoom } from '../device/accessibility';
import { useGermanVoice } from '../device/voice';
import { standingOf } from '../progress/scores';
import { isInBank } from '../progress/wordBank';
import { colours, row, space } from '../theme';
import AppText, { Span } from './AppText';
import Badges from './Badges';
import Card from './Card';
import Headword from './Headword';
import IconButton from './IconButton';
import { answersText, scoreText } from '../progress/wording';

function Standing({ verb, progress, onToggleBank }) {
  const standing = standingOf(progress.summary, verb.id);
  const isSaved = isInBank(progress.wordBank, verb.id);
  return (
    <>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? 'Remove from Word Bank' : 'Add to Word Bank'}
        onPress={() => onToggleBank(verb.id)}
      />
      <AppText testID="standing" size="caption" colour={colours.navy} style={styles.standing}>
        Score <Span bold>{scoreText(standing.score)}</Span> · {answersText(standing)}
      </AppText>
    </>
  );
}

/** A verb with its grammar and, where `progress` is given, the learner's standing with it. */
export default function VerbHeadCard({ verb, meaning, progress, onToggleBank, headwordTestID }) {
  const { isShort } = useRoom();
  const say = useGermanVoice();
  return (
    <Card style={[styles.card, isShort && styles.tight]}>
      <Headword testID={headwordTestID}>{verb.infinitive}</Headword>
      {meaning && (
        <AppText size="body" bold centred>
          {meaning}
        </AppText>
      )}
      <View accessible accessibilityLanguage="de" style={styles.parts}>
        {principalParts(verb).map((part, index) => (
          <AppText key={part} german bold centred colour={colours.rust} maxScale={1.7}>
            {index < 2 ? `${part} · ` : part}
          </AppText>
        ))}
      </View>
      <Badges centred labels={badgesOf(verb)} />
      <View style={styles.foot}>
        {progress && <Standing verb={verb} progress={progress} onToggleBank={onToggleBank} />}
        {say && (
          <IconButton
            icon="volume-high"
            label="Say the verb"
            onPress={() => say(verb.infinitive)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.l, paddingBottom: space.xs },
  tight: { paddingTop: space.xs, paddingBottom: 0, gap: 3 },
  parts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  foot: { ...row, gap: 0, justifyContent: 'flex-end', marginHorizontal: -space.s },
  standing: { flex: 1 },
});
