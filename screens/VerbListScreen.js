import debounce from 'lodash.debounce';
import { memo, useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText, { Span } from '../components/AppText';
import Badges from '../components/Badges';
import Button from '../components/Button';
import Chip from '../components/Chip';
import EmptyState from '../components/EmptyState';
import ListRow from '../components/ListRow';
import RowList from '../components/RowList';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import { toggled } from '../components/toggled';
import { tenseName } from '../content/grammar';
import { searchVerbs } from '../content/search';
import { badgesOf, isInTopics, topics } from '../content/verbs';
import { colours, space } from '../theme';

const DEBOUNCE_MS = 150;

const MatchRow = memo(function MatchRow({ verb, form, tense }) {
  return (
    <ListRow testID="verb-row" verbId={verb.id}>
      <AppText german size="body" bold maxScale={1.7}>
        {verb.infinitive}
      </AppText>
      <AppText>{verb.english}</AppText>
      {form && (
        <AppText colour={colours.rust} maxScale={1.8}>
          <Span german bold>
            {form}
          </Span>
          {tense && ` · ${tenseName(tense)}`}
        </AppText>
      )}
      <Badges labels={badgesOf(verb)} />
    </ListRow>
  );
});

const renderMatch = ({ item }) => <MatchRow verb={item.verb} form={item.form} tense={item.tense} />;

function TopicChips({ topicIds, onChange }) {
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.chips}>
      <Chip
        role="checkbox"
        label="All topics"
        isOn={topicIds.length === 0}
        onPress={() => onChange([])}
      />
      {topics.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          isOn={topicIds.includes(id)}
          onPress={() => onChange(toggled(topicIds, id))}
        />
      ))}
    </ScrollView>
  );
}

export default function VerbListScreen() {
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  const [topicIds, setTopicIds] = useState([]);
  const searchSoon = useMemo(() => debounce(setQuery, DEBOUNCE_MS), []);
  useEffect(() => searchSoon.cancel, [searchSoon]);
  const matches = useMemo(
    () => searchVerbs(query).filter(({ verb }) => isInTopics(verb, topicIds)),
    [query, topicIds],
  );

  function type(text) {
    setTyped(text);
    searchSoon(text);
  }

  function clearFilters() {
    type('');
    searchSoon.flush();
    setTopicIds([]);
  }

  return (
    <Screen title="Verb List">
      <View style={styles.filters}>
        <SearchField value={typed} onChange={type} />
        <TopicChips topicIds={topicIds} onChange={setTopicIds} />
      </View>
      <RowList
        // A new list starts at its top, where the best match is.
        key={`${query} ${topicIds}`}
        data={matches}
        keyExtractor={({ verb }) => verb.id}
        renderItem={renderMatch}
        initialNumToRender={8}
        ListEmptyComponent={
          <EmptyState icon="search" message="No verbs match">
            <Button label="Clear filters" onPress={clearFilters} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: space.m, gap: space.s },
  chips: { paddingHorizontal: space.m, paddingBottom: space.xs, gap: 6 },
});
