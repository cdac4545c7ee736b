import type { Page } from '@partner/domain/contract/fields';
import type { MethodBody, PayoutMethod } from '@partner/domain/contract/payouts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';

const PATH = '/payout-methods';

/** The default comes first. */
export function usePayoutMethods() {
  const { api } = useServices();
  return useQuery({ queryKey: [PATH], queryFn: async () => (await api.get<Page<PayoutMethod>>(PATH)).items });
}

export function usePayoutMethodActions() {
  const { api } = useServices();
  const queries = useQueryClient();
  const onSuccess = () => queries.invalidateQueries({ queryKey: [PATH] });
  return {
    save: useMutation({
      mutationFn: ({ id, ...body }: Partial<MethodBody> & { id?: string }) =>
        id ? api.put<PayoutMethod>(`${PATH}/${id}`, body) : api.post<PayoutMethod>(PATH, body),
      onSuccess,
    }),
    remove: useMutation({ mutationFn: (id: string) => api.delete(`${PATH}/${id}`), onSuccess }),
  };
}
