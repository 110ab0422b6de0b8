import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchGuarantee, setGuaranteeFiled, type Guarantee } from '@/services/guaranteeService';
import { useAction, type Action } from './useAction';

export function useGuarantee(dispatchId: string): UseQueryResult<Guarantee> {
  return useQuery({
    queryKey: ['dispatches', dispatchId, 'guarantee'],
    queryFn: ({ signal }) => fetchGuarantee(dispatchId, signal),
  });
}

export function useSetGuaranteeFiled(dispatchId: string): Action<boolean> {
  return useAction((isFiled: boolean) => setGuaranteeFiled(dispatchId, isFiled));
}
