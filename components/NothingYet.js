import infinitive from '../games/infinitive';
import { poolOf } from '../games/setup';
import EmptyState from './EmptyState';
import PractiseButton from './PractiseButton';

/** The empty state of a screen that playing will fill. */
export default function NothingYet({ icon, message, progress }) {
  return (
    <EmptyState icon={icon} message={message}>
      <PractiseButton
        label="Play a round"
        icon="play"
        game={infinitive.id}
        verbIds={poolOf(progress)}
        settings={progress.settings}
      />
    </EmptyState>
  );
}
