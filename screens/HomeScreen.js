import HomeSummary from '../components/HomeSummary';
import IconButton from '../components/IconButton';
import MenuTile from '../components/MenuTile';
import ProgressTrouble from '../components/ProgressTrouble';
import QuickStart from '../components/QuickStart';
import Screen, { ScrollingBody } from '../components/Screen';
import { counted } from '../progress/wording';
import { verbs } from '../content/verbs';
import { useRoom } from '../device/accessibility';
import { scoredStandings } from '../progress/scores';
import { knownEntries } from '../progress/wordBank';
import { useProgress } from '../storage/ProgressProvider';
import { colours } from '../theme';

export default function HomeScreen({ navigation }) {
  const { progress, failure, isReady } = useProgress();
  const { hasLargeText } = useRoom();
  const open = (screen) => () => navigation.navigate(screen);
  return (
    <Screen
      title="German Verb Practice"
      exit={null}
      actions={<IconButton round icon="settings" label="Settings" onPress={open('Settings')} />}
    >
      <ScrollingBody>
        {isReady ? (
          <>
            {!hasLargeText && <HomeSummary summary={progress.summary} />}
            <QuickStart progress={progress} />
            {/* Above it, large text would push the play button off the screen. */}
            {hasLargeText && <HomeSummary summary={progress.summary} />}
          </>
        ) : (
          <ProgressTrouble failure={failure} />
        )}
        <MenuTile
          icon="game-controller"
          title="Practice"
          detail="Five games, your tenses and topics"
          onPress={open('PracticeSetup')}
        />
        <MenuTile
          icon="book"
          title="Reference"
          detail={`${verbs.length} verbs in five tenses`}
          onPress={open('VerbList')}
        />
        <MenuTile
          icon="school"
          title="Grammar Quizzes"
          detail="Eight quizzes"
          onPress={open('QuizList')}
        />
        <MenuTile
          icon="trending-up"
          title="Performance"
          detail={isReady && `${counted(scoredStandings(progress.summary).length, 'verb')} scored`}
          ground={colours.teal}
          onPress={open('Performance')}
        />
        <MenuTile
          icon="bookmark"
          title="Word Bank"
          detail={isReady && `${counted(knownEntries(progress.wordBank).length, 'verb')} saved`}
          ground={colours.teal}
          onPress={open('WordBank')}
        />
      </ScrollingBody>
    </Screen>
  );
}
