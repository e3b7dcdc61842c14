import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/** A query that refetches whenever its screen regains focus, and is idle while another screen covers it. */
export function useScreenQuery<Data>(queryKey: QueryKey, queryFn: () => Promise<Data>): UseQueryResult<Data> {
  return useQuery({ queryKey, queryFn, subscribed: useIsFocused() });
}
