import { Image, StyleSheet } from 'react-native';
import { findQuestion, pictures } from '../../content/quizzes';
import { useRoom } from '../../device/accessibility';
import AppText from '../AppText';
import Card from '../Card';
import Headword from '../Headword';
import MixedText from '../MixedText';
import GameBoard from './GameBoard';
import ItemChoices from './ItemChoices';

function Picture({ question: { imageAsset, imageLabel, prompt } }) {
  const side = useRoom().isShort ? 130 : 180;
  return (
    <Card style={styles.picture}>
      <Image
        testID="picture"
        accessible
        accessibilityLabel={imageLabel}
        source={{ uri: pictures[imageAsset] }}
        style={{ width: side, height: side }}
      />
      <AppText testID="prompt" bold centred>
        {prompt}
      </AppText>
    </Card>
  );
}

function Sentence({ question: { prompt, translation } }) {
  return (
    <Card>
      <Headword testID="prompt" size="sentence">
        {prompt}
      </Headword>
      <AppText centred>{translation}</AppText>
    </Card>
  );
}

export default function QuizView({ turn }) {
  const question = findQuestion(turn.item.subject.questionId);
  const Prompt = question.imageAsset ? Picture : Sentence;
  return (
    <GameBoard
      turn={turn}
      question={<Prompt question={question} />}
      lesson={<MixedText maxScale={1.8}>{question.explanation}</MixedText>}
      controls={<ItemChoices german turn={turn} />}
    />
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center' } });
