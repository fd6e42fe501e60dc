import { QueryClient } from '@tanstack/react-query';
import { topics } from '../content/verbs';

import { summarise } from '../progress/summary';
import { createOutbox } from './outbox';
import { createProgressActions } from './progressActions';

// react-query's defaults are for servers: they would stop saving when a browser goes offline.
const READ_ONCE_FROM_DEVICE = {
  networkMode: 'always',
  retry: false,
  retryOnMount: false,
  staleTime: Infinity,
  gcTime: Infinity,
  refetchOnWindowFocus: false,
  structuralSharing: false,
};

async function loadProgress(repository) {
  const settings = await repository.getSettings();
  // A topic that this release lacks could not be unticked, and would leave no verbs to play.
  const selectedTopicIds = settings.selectedTopicIds.filter((id) =>
    topics.some((topic) => topic.id === id),
  );
  return {
    settings: { ...settings, selectedTopicIds },
    wordBank: await repository.getWordBank(),
    quizResults: await repository.listQuizResults(),
    summary: summarise(await repository.listAttempts()),
  };
}

/** The progress that screens show: read once, then kept current by each change. */
export function createProgressCache(repository, onSaveFailure) {
  const client = new QueryClient({ defaultOptions: { queries: READ_ONCE_FROM_DEVICE } });
  const outbox = createOutbox();
  const query = {
    queryKey: ['progress'],
    // Unsaved changes go first, so that one Retry both saves and loads.
    queryFn: () => outbox.flush().then(() => loadProgress(repository)),
  };
  client.prefetchQuery(query);

  const current = () => client.getQueryData(query.queryKey);

  function commit(update, write) {
    client.setQueryData(query.queryKey, (progress) => ({ ...progress, ...update(progress) }));
    outbox.add(write);

    outbox.flush().catch(onSaveFailure);
  }

  /** Resolves to whether the progress could be loaded. */
  async function reload() {
    // A first load that is still running would be joined, and it is past its flush.
    await client.cancelQueries({ queryKey: query.queryKey });
    await client.refetchQueries({ queryKey: query.queryKey });
    onSaveFailure(null);
    return client.getQueryState(query.queryKey).status === 'success';
  }

  const actions = {
    ...createProgressActions(repository, { commit, current }),
    reload,
    setAside(keys) {
      outbox.addFirst(() => repository.setAside(keys));
      return reload();
    },
    reset() {
      outbox.discardAll();
      outbox.add(() => repository.resetAll());
      // The discarded writes may have held a change of settings, which outlasts a reset.
      const settings = current()?.settings;
      if (settings) outbox.add(() => repository.saveSettings(settings));
      return reload();
    },
  };
  return { client, query, actions };
}
