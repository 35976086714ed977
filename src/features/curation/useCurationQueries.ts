import type { EditorSong, Page } from '@stuti/types';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getNextPageNumber } from '@/components/paging';
import type { CurationApi } from '@/services/api/curation-api';
import { useServices } from '@/services/services';

export const CURATION_QUERY_KEY = 'curation';
const AFFECTED_QUERY_KEYS = [CURATION_QUERY_KEY, 'catalog', 'song'];

export function useCurationQuery<Data>(
  key: unknown[],
  fetchData: (api: CurationApi) => Promise<Data>,
): UseQueryResult<Data> {
  const { curation } = useServices().api;
  return useQuery({
    queryKey: [CURATION_QUERY_KEY, ...key],
    queryFn: () => fetchData(curation),
    staleTime: 0,
  });
}

export function useCurationPages<Item>(
  key: unknown[],
  fetchPage: (api: CurationApi, page: number) => Promise<Page<Item>>,
): UseInfiniteQueryResult<InfiniteData<Page<Item>>> {
  const { curation } = useServices().api;
  return useInfiniteQuery({
    queryKey: [CURATION_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => fetchPage(curation, pageParam),
    initialPageParam: 1,
    getNextPageParam: getNextPageNumber,
    staleTime: 0,
  });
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
    onSettled: () =>
      Promise.all(
        AFFECTED_QUERY_KEYS.map((key) => queryClient.invalidateQueries({ queryKey: [key] })),
      ),
  });
}

export function useEditorSong(songId: string): UseQueryResult<EditorSong> {
  return useCurationQuery(['song', songId], (api) => api.getSong(songId));
}
