import type { EditorSong, Page } from '@stuti/types';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '@/components/usePagedQuery';
import type { CurationApi } from '@/services/api/curation-api';
import { invalidateQueries, QUERY_KEYS } from '@/services/query-keys';
import { useServices } from '@/services/services';

export function useCurationQuery<Data>(
  key: unknown[],
  fetchData: (api: CurationApi) => Promise<Data>,
): UseQueryResult<Data> {
  const { curation } = useServices().api;
  return useQuery({
    queryKey: [QUERY_KEYS.curation, ...key],
    queryFn: () => fetchData(curation),
    staleTime: 0,
  });
}

export function useCurationPages<Item>(
  key: unknown[],
  fetchPage: (api: CurationApi, page: number) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const { curation } = useServices().api;
  return usePagedQuery([QUERY_KEYS.curation, ...key], (page) => fetchPage(curation, page));
}

/** A refusal can mean that another editor has acted, so screens reload after a failure too. */
export function useCurationMutation<Result, Input = void>(
  sendChange: (api: CurationApi, input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, Input> {
  const { curation } = useServices().api;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendChange(curation, input),
    onSuccess: (result) => onSuccess?.(result),
    onSettled: () => invalidateQueries(queryClient, ['curation', 'catalog', 'song']),
  });
}

export function useEditorSong(songId: string): UseQueryResult<EditorSong> {
  return useCurationQuery(['song', songId], (api) => api.getSong(songId));
}
