import { useProgress } from '../storage/ProgressProvider';
import ProgressTrouble from './ProgressTrouble';
import { ScrollingBody } from './Screen';

/** The body of a screen that is of no use without progress. */
export default function WithProgress({ children }) {
  const { progress, failure, isReady } = useProgress();
  if (isReady) return children(progress);
  return (
    <ScrollingBody>
      <ProgressTrouble failure={failure} />
    </ScrollingBody>
  );
}
