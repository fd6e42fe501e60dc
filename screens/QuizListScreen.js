import MenuTile from '../components/MenuTile';
import Screen, { ScrollingBody } from '../components/Screen';
import WithProgress from '../components/WithProgress';
import { quizzes } from '../content/quizzes';
import { quizSetup } from '../games/setup';
import { bestResult } from '../progress/quizScores';
import { colours } from '../theme';

const describeBest = (best) => (best ? `Best: ${best.score} / ${best.total}` : 'Not taken yet');

export default function QuizListScreen({ navigation }) {
  return (
    <Screen title="Grammar Quizzes">
      <WithProgress>
        {({ quizResults }) => (
          <ScrollingBody>
            {quizzes.map(({ id, title, kind }) => (
              <MenuTile
                key={id}
                title={title}
                detail={describeBest(bestResult(quizResults, id))}
                ground={kind === 'picture' ? colours.teal : colours.navy}
                onPress={() => navigation.navigate('Game', { setup: quizSetup(id) })}
              />
            ))}
          </ScrollingBody>
        )}
      </WithProgress>
    </Screen>
  );
}
