import { ActivityIndicator, StyleSheet } from 'react-native';
import { DamagedDataError, NewerFormatError, SlowStoreError } from '../storage/errors';
import { nameOfPart } from '../storage/format';
import { useProgressActions } from '../storage/ProgressProvider';
import { colours, space } from '../theme';
import Announcement from './Announcement';
import AppText from './AppText';
import Button from './Button';
import EmptyState from './EmptyState';

const HEADLINE = 'Progress could not be loaded';
const KEPT = 'Anything not yet saved is kept while the app stays open.';

function explain(failure) {
  if (failure instanceof DamagedDataError) {
    return (
      `Part of your saved ${nameOfPart(failure.keys[0])} cannot be read. You can carry on ` +
      'without that part: it is set aside, not deleted.'
    );
  }
  if (failure instanceof NewerFormatError) {
    return 'It was saved by a newer version of this app, and has not been changed. Update the app to open it.';
  }
  if (failure instanceof SlowStoreError)
    return `The device’s storage did not answer in time. ${KEPT}`;
  return `The device’s storage is full or not available. Free some space and retry. ${KEPT}`;
}

/** Stands in for progress that is not ready: still loading, or failed. */
export default function ProgressTrouble({ failure }) {
  const { reload, setAside } = useProgressActions();
  if (!failure) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading progress"
        color={colours.navy}
        style={styles.spinner}
      />
    );
  }
  return (
    <Announcement spoken={HEADLINE}>
      <EmptyState icon="warning" message={HEADLINE}>
        <AppText centred>{explain(failure)}</AppText>
        <Button label="Retry" onPress={reload} />
        {failure instanceof DamagedDataError && (
          <Button look="quiet" label="Carry on without it" onPress={() => setAside(failure.keys)} />
        )}
      </EmptyState>
    </Announcement>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
