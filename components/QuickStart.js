import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { tenseName } from '../content/grammar';
import { topicNames } from '../content/verbs';
import infinitive from '../games/infinitive';
import { poolOf, roundLengthOf, verbSetup } from '../games/setup';
import { standingOf } from '../progress/scores';
import { colours, row, space, wrappingRow } from '../theme';
import AppText, { Span } from './AppText';
import Badge from './Badge';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import Tappable from './Tappable';
import { counted } from '../progress/wording';

/** One tap to a question, and the filters that it will use. */
export default function QuickStart({ progress }) {
  const navigation = useNavigation();
  const { settings, summary } = progress;
  const setup = verbSetup(infinitive.id, poolOf(progress), settings);
  const toReview = setup.verbIds.filter((id) => standingOf(summary, id).lastWasWrong).length;
  return (
    <>
      <Card>
        <View style={styles.title}>
          <AppText
            role="heading"
            aria-level={2}
            size="title"
            bold
            maxScale={1.6}
            colour={colours.navy}
          >
            {infinitive.title}
          </AppText>
          {toReview > 0 && <Badge>{toReview} to review</Badge>}
        </View>
        <AppText>{infinitive.blurb}</AppText>
        <Button
          testID="quick-start"
          icon="play"
          label={`Play ${counted(roundLengthOf(setup), 'verb')}`}
          onPress={() => navigation.navigate('Game', { setup })}
        />
      </Card>
      <Tappable style={styles.filters} onPress={() => navigation.navigate('PracticeSetup')}>
        <Icon name="options-outline" />
        <AppText colour={colours.navy} style={styles.filterText}>
          <Span bold>{settings.selectedTenses.map(tenseName).join(', ')}</Span>
          {' · '}
          {topicNames(settings.selectedTopicIds).join(', ') || 'All topics'}
        </AppText>
        <Icon name="chevron-forward" size={18} />
      </Tappable>
    </>
  );
}

const styles = StyleSheet.create({
  title: { ...wrappingRow, justifyContent: 'space-between' },
  filters: { ...row, paddingHorizontal: space.xs },
  filterText: { flex: 1 },
});
