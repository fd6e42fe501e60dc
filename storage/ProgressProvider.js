import { useIsFocused } from '@react-navigation/native';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { createContext, useContext, useMemo, useState } from 'react';
import { createProgressCache } from './progressCache';

const ProgressContext = createContext(null);

export default function ProgressProvider({ repository, children }) {
  const [saveFailure, setSaveFailure] = useState(null);
  const [cache] = useState(() => createProgressCache(repository, setSaveFailure));
  const value = useMemo(() => ({ ...cache, saveFailure }), [cache, saveFailure]);
  return (
    <QueryClientProvider client={cache.client}>
      <ProgressContext value={value}>{children}</ProgressContext>
    </QueryClientProvider>
  );
}

/** `progress` may be changed only while `isReady`. */
export function useProgress() {
  const { query, saveFailure } = useContext(ProgressContext);
  const isFocused = useIsFocused();
  // A covered screen catches up when it returns, and costs an answer nothing meanwhile.
  const { data, error, isFetching } = useQuery({ ...query, subscribed: isFocused });
  if (data && !isFocused) return { progress: data, failure: null, isReady: true };
  const failure = isFetching ? null : (error ?? saveFailure);
  return { progress: data, failure, isReady: Boolean(data) && !isFetching && !failure };
}

export const useProgressActions = () => useContext(ProgressContext).actions;
