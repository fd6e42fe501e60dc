import { colours } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Headword from '../Headword';
import AnswerGrid from './AnswerGrid';
import GameBoard from './GameBoard';

const OPTIONS = ['Match', 'No Match'];
const indexOf = (isMatch) => (isMatch ? 0 : 1);

export default function SnapView({ turn }) {
  const { item, answer, isCounted, rules, respond } = turn;
  return (
    <GameBoard
      turn={turn}
      question={
        <>
          <Card>
            <Headword testID="prompt" size="sentence">
              {item.german}
            </Headword>
          </Card>
          <Card>
            <AppText testID="english" size="title" centred colour={colours.night} maxScale={1.5}>
              {item.english}
            </AppText>
          </Card>
        </>
      }
      lesson={<AppText>It means “{rules.solution(item.subject).english}”</AppText>}
      controls={
        <AnswerGrid
          options={OPTIONS}
          correctIndex={indexOf(item.isMatch)}
          pickedIndex={answer && indexOf(answer.response)}
          isLocked={isCounted}
          onPick={(index) => respond(index === indexOf(true))}
        />
      }
    />
  );
}
