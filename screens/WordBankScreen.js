import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import ChipChoice from '../components/ChipChoice';
import IconButton from '../components/IconButton';
import NothingYet from '../components/NothingYet';
import PractiseButton from '../components/PractiseButton';
import RowList from '../components/RowList';
import ScoredVerbRow from '../components/ScoredVerbRow';
import Screen, { Footer } from '../components/Screen';
import SwipeToRemove from '../components/SwipeToRemove';
import Toast from '../components/Toast';
import WithProgress from '../components/WithProgress';
import { counted } from '../progress/wording';
import { findVerb } from '../content/verbs';
import { sortedBank } from '../progress/wordBank';
import { useProgressActions } from '../storage/ProgressProvider';
import { colours, space, wrappingRow } from '../theme';

const ORDERS = [
  ['trickiest', 'Trickiest'],
  ['newest', 'Newest'],
  ['alphabetical', 'A–Z'],
];

function Bank({ progress }) {
  const { wordBank, summary, settings } = progress;
  const { removeFromBank, restoreToBank } = useProgressActions();
  const [order, setOrder] = useState('trickiest');
  const [toast, setToast] = useState(null);
  const rows = sortedBank(wordBank, summary, order);

  function renderRow({ item: { entry, standing } }) {
    const { infinitive } = findVerb(entry.verbId);
    function remove() {
      removeFromBank(entry.verbId);
      setToast({ message: `Removed ${infinitive}`, undo: () => restoreToBank(entry) });
    }
    return (
      <SwipeToRemove onRemove={remove}>
        {(isDragged) => (
          <ScoredVerbRow
            disabled={isDragged}
            standing={standing}
            action={
              <IconButton icon="trash-outline" label={`Remove ${infinitive}`} onPress={remove} />
            }
          />
        )}
      </SwipeToRemove>
    );
  }

  const header = (
    <View style={styles.header}>
      <AppText bold colour={colours.navy}>
        {counted(rows.length, 'verb')}
      </AppText>
      <ChipChoice
        label="Sort by"
        options={ORDERS}
        value={order}
        onChange={setOrder}
        style={styles.orders}
      />
    </View>
  );
  const empty = (
    <NothingYet
      icon="bookmark-outline"
      message="Verbs you meet in games appear here."
      progress={progress}
    />
  );

  return (
    <>
      {rows.length > 0 && header}
      <View style={styles.fill}>
        <RowList
          key={order}
          data={rows}
          keyExtractor={({ entry }) => entry.verbId}
          renderItem={renderRow}
          ListEmptyComponent={empty}
        />
        <Toast toast={toast} onChange={setToast} />
      </View>
      {rows.length > 0 && (
        <Footer>
          <PractiseButton
            label="Practise word bank"
            game="infinitive"
            verbIds={rows.map(({ entry }) => entry.verbId)}
            settings={settings}
          />
        </Footer>
      )}
    </>
  );
}

export default function WordBankScreen() {
  return (
    <Screen title="Word Bank">
      <WithProgress>{(progress) => <Bank progress={progress} />}</WithProgress>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...wrappingRow,
    justifyContent: 'space-between',
    paddingHorizontal: space.m,
    paddingTop: space.m,
  },
  orders: { maxWidth: '100%', gap: 6 },
});
