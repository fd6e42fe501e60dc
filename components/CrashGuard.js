import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen, { ScrollingBody } from './Screen';

function WayHome() {
  const navigation = useNavigation();
  return (
    <Screen title="German Verb Practice" exit={null}>
      <ScrollingBody>
        <EmptyState icon="warning" message="This screen could not be shown. Your progress is safe.">
          <Button label="Home" onPress={() => navigation.reset({ routes: [{ name: 'Home' }] })} />
        </EmptyState>
      </ScrollingBody>
    </Screen>
  );
}

export default function CrashGuard({ children }) {
  return <ErrorBoundary FallbackComponent={WayHome}>{children}</ErrorBoundary>;
}
