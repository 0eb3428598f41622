import type { Face, Person } from '@keepsake/core/people/api';
import type { SearchResult, SearchStatus, Suggestions } from '@keepsake/core/search/api';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getClient } from '../../state/engine';

/** The tab stays mounted, and must not search again at every backup while nobody looks at it. */
function useRead<T>(key: string[], read: () => Promise<T>): UseQueryResult<T> {
  return useQuery({ queryKey: ['search', ...key], queryFn: read, enabled: useIsFocused() });
}

export function useSearchStatus(): UseQueryResult<SearchStatus> {
  return useRead(['status'], () => getClient().search.status());
}

export function useResults(text: string): UseQueryResult<SearchResult> {
  return useRead(['results', text], () => getClient().search.query(text));
}

export function useSuggestions(): UseQueryResult<Suggestions> {
  return useRead(['suggestions'], () => getClient().search.suggestions());
}

export function usePeople(): UseQueryResult<Person[]> {
  return useRead(['people'], () => getClient().people.list());
}

export function useFaces(personId: string): UseQueryResult<Face[]> {
  return useRead(['faces', personId], () => getClient().people.faces(personId));
}
