import type { Page } from '@partner/domain/contract/fields';
import type { Payout, WithdrawalBody } from '@partner/domain/contract/payouts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { usePages } from './usePages';
import { useServerEvent } from './useServerEvent';

const PATH = '/payouts';

function useLivePayouts(): void {
  const queries = useQueryClient();
  useServerEvent('payout:update', () => void queries.invalidateQueries({ queryKey: [PATH] }));
}

export function usePayouts() {
  useLivePayouts();
  return usePages<Page<Payout>>(PATH);
}

export function usePayout(id: string) {
  const { api } = useServices();
  useLivePayouts();
  return useQuery({
    queryKey: [PATH, id],
    queryFn: () => api.get<Payout>(`${PATH}/${encodeURIComponent(id)}`),
  });
}

export function useWithdrawal() {
  const { api } = useServices();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (body: WithdrawalBody) => api.post<Payout>(PATH, body),
    onSuccess: (payout) => queries.setQueryData([PATH, payout.id], payout),
    // Also after a failure: a request whose answer was lost may have been carried out.
    onSettled: () => void queries.invalidateQueries(),
  });
}
